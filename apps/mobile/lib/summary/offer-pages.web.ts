/** Opens the browser's print dialog, which can save a PDF. expo-print would print the app instead. */
export async function offerPages(html: string): Promise<void> {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true });
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
  frame.contentWindow?.print();
}
