/** Prints from a frame of its own, since a browser would otherwise print the screen. */
export async function printHtml(html: string) {
  const frame = document.createElement('iframe');
  frame.hidden = true;
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
  frame.contentWindow?.print();
}
