// Runs in a web page: the phone's WebView, or the browser build. Metro never bundles it;
// scripts/pdf-viewer.cjs does, as the global `pdfViewer`.
import {
  getDocument,
  GlobalWorkerOptions,
  type PDFDocumentProxy,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

import { MOST_PAGES, MOST_ZOOM, type PdfViewProps } from './outcome';

/** Decoders for scanned pages, and the two standard fonts that no system has, in base64. */
declare const PDF_RESOURCES: Record<string, string | undefined>;

/** 12 MB a page. Only pages within a screen of the view are drawn. */
const MOST_PIXELS = 3_000_000;

// The WebView's page holds the worker's code itself, and pdf.js then asks for no address.
GlobalWorkerOptions.workerSrc = '/pdf/worker.js';

export function fromBase64(text: string): Uint8Array {
  const binary = atob(text);
  return new Uint8Array(binary.length).map((_, index) => binary.charCodeAt(index));
}

class BundledResources {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const resource = PDF_RESOURCES[filename];
    if (!resource) throw new Error(`${filename} is not bundled.`);
    return fromBase64(resource);
  }
}

/** `getTextContent` iterates over a stream, which Safari cannot do. */
async function wordsOf(page: PDFPageProxy): Promise<string> {
  const reader: ReadableStreamDefaultReader<{ items: { str: string; hasEOL: boolean }[] }> = page
    .streamTextContent()
    .getReader();
  let words = '';
  for (let part = await reader.read(); !part.done; part = await reader.read())
    for (const { str, hasEOL } of part.value.items) words += hasEOL ? `${str}\n` : str;
  return words;
}

function shapeOf(page: PDFPageProxy): string {
  const { width, height } = page.getViewport({ scale: 1 });
  return `${width} / ${height}`;
}

async function draw(page: PDFPageProxy, slot: HTMLElement): Promise<void> {
  const { width, height } = page.getViewport({ scale: 1 });
  // Leaves room to pinch, and to zoom a browser's page to its largest.
  const wanted = (slot.clientWidth * Math.max(devicePixelRatio * 2, MOST_ZOOM)) / width;
  const viewport = page.getViewport({
    scale: Math.min(wanted, Math.sqrt(MOST_PIXELS / (width * height))),
  });
  const canvas = document.createElement('canvas');
  Object.assign(canvas, { width: viewport.width, height: viewport.height });
  canvas.style.cssText = 'position: absolute; width: 100%; height: 100%; object-fit: contain';
  await page.render({ canvas, viewport }).promise;
  // A screen reader reads what a canvas contains.
  canvas.textContent = await wordsOf(page);
  page.cleanup();
  slot.style.aspectRatio = shapeOf(page);
  slot.append(canvas);
}

function erase(slot: Element): void {
  const canvas = slot.querySelector('canvas');
  // Safari keeps a removed canvas's memory unless it is emptied.
  if (canvas) canvas.width = 0;
  canvas?.remove();
}

function slotsFor({ numPages }: PDFDocumentProxy, shape: string): HTMLElement[] {
  return Array.from({ length: numPages }, (_, index) => {
    const slot = document.createElement('div');
    slot.setAttribute('role', 'group');
    slot.setAttribute('aria-label', `Page ${index + 1} of ${numPages}`);
    // The least height bounds how many pages can be near the view at once.
    slot.style.cssText = `position: relative; width: calc(100% * var(--zoom, 1) - 16px); min-height: 160px; margin: 8px; aspect-ratio: ${shape}; background: white`;
    return slot;
  });
}

/** Draws one page at a time as it nears the view, and erases it as it leaves. */
function drawNearby(
  pdf: PDFDocumentProxy,
  root: HTMLElement,
  slots: HTMLElement[],
  fail: () => void,
) {
  const near = new Set<Element>();
  let queue = Promise.resolve();
  async function update(target: Element): Promise<void> {
    const index = slots.findIndex((slot) => slot === target);
    const slot = slots[index];
    if (!slot || !near.has(slot)) erase(target);
    else if (!slot.firstChild) await draw(await pdf.getPage(index + 1), slot);
  }
  const watcher = new IntersectionObserver(
    (entries) => {
      for (const { target, isIntersecting } of entries) {
        if (isIntersecting) near.add(target);
        else if (!near.delete(target)) continue;
        queue = queue.then(() => update(target)).catch(fail);
      }
    },
    { root, rootMargin: '100% 0px' },
  );
  for (const slot of slots) watcher.observe(slot);
  return watcher;
}

/**
 * Fills a scrolling element with the PDF's pages, until the result is called. Only pictures are
 * made: the document's links, forms and scripts do nothing. It takes over `data`. The element's
 * `--zoom` property enlarges the pages.
 */
export function show(
  root: HTMLElement,
  data: Uint8Array,
  report: PdfViewProps['report'],
): () => void {
  const task = getDocument({ data, isEvalSupported: false, BinaryDataFactory: BundledResources });
  let watcher: IntersectionObserver | undefined;
  function fail(error?: Error): void {
    if (!task.destroyed) report(error?.name === 'PasswordException' ? 'locked' : 'unreadable');
  }
  async function open(): Promise<void> {
    const pdf = await task.promise;
    if (pdf.numPages > MOST_PAGES) return report('long');
    const slots = slotsFor(pdf, shapeOf(await pdf.getPage(1)));
    if (task.destroyed) return;
    root.replaceChildren(...slots);
    watcher = drawNearby(pdf, root, slots, fail);
    report('opened');
  }
  open().catch(fail);
  return () => {
    watcher?.disconnect();
    for (const slot of root.children) erase(slot);
    void task.destroy();
  };
}
