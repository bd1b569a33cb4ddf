const takers: (() => void)[] = [];

function onKey(event: KeyboardEvent) {
  if (event.key === 'Escape' && !document.querySelector('[aria-modal="true"]')) takers.at(-1)?.();
}

/** Escape stands in for Android's back button: the latest taker has it, unless a dialog is open. */
export function interceptBack(onBack: () => void): () => void {
  takers.push(onBack);
  document.addEventListener('keyup', onKey, { capture: true });
  return () => void takers.splice(takers.indexOf(onBack), 1);
}
