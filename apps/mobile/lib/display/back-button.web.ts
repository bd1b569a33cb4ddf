/** Escape stands in for Android's back button, unless a dialog is open to take it. */
export function interceptBack(onBack: () => void): () => void {
  const onKey = (event: KeyboardEvent) => {
    if (event.key === 'Escape' && !document.querySelector('[aria-modal="true"]')) onBack();
  };
  document.addEventListener('keyup', onKey, { capture: true });
  return () => document.removeEventListener('keyup', onKey, { capture: true });
}
