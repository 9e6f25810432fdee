import type { SharedFile } from './sharing';

let frame: HTMLIFrameElement | undefined;

export function clearSharedFiles(): void {
  frame?.remove();
}

export async function shareFile({ name, type, bytes }: SharedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes.slice()], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 10_000);
}

/** Opens the browser's print dialog, which saves as PDF too. The page sets its own paper size. */
export async function sharePdf(name: string, html: string): Promise<void> {
  clearSharedFiles();
  const printed = Object.assign(document.createElement('iframe'), { title: name, srcdoc: html });
  frame = printed;
  printed.sandbox.add('allow-same-origin', 'allow-modals');
  printed.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((loaded) => {
    printed.addEventListener('load', loaded);
    document.body.append(printed);
  });
  printed.contentWindow?.print();
}

/** Desktop browsers have no share sheet, so there the text is saved as a file. */
export async function shareText(name: string, text: string): Promise<void> {
  if (navigator.share) return navigator.share({ title: name, text }).catch(() => undefined);
  const bytes = new TextEncoder().encode(text);
  return shareFile({ name: `${name}.txt`, type: 'text/plain', bytes });
}
