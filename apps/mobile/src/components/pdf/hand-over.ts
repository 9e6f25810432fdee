/** A multiple of three, so that the parts' base64 joins up without padding. */
const PART_BYTES = 24_576;

/** The scripts that, run in order in the WebView's page, pass it a PDF and show it. */
export function* handOver(bytes: Uint8Array): Generator<string> {
  yield 'window.parts = []; true';
  for (let at = 0; at < bytes.length; at += PART_BYTES)
    yield `parts.push("${btoa(String.fromCharCode(...bytes.subarray(at, at + PART_BYTES)))}"); true`;
  // In a WebView too old for pdf.js, `pdfViewer` does not exist.
  yield `try {
    const data = pdfViewer.fromBase64(parts.splice(0).join(''));
    pdfViewer.show(document.querySelector('main'), data, (outcome) => ReactNativeWebView.postMessage(outcome));
  } catch {
    ReactNativeWebView.postMessage('unreadable');
  } true`;
}
