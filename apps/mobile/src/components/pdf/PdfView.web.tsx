import { useEffect, useEffectEvent, useRef } from 'react';

import type { PdfViewProps } from './outcome';
import type * as Viewer from './viewer';

declare const pdfViewer: typeof Viewer;

let loading: Promise<unknown> | undefined;

const loadViewer = (): Promise<unknown> =>
  (loading ??= new Promise((onload, onerror) => {
    const script = document.createElement('script');
    document.head.append(Object.assign(script, { src: '/pdf/viewer.js', onload, onerror }));
  }).catch((error) => {
    loading = undefined;
    throw error;
  }));

export function PdfView({ title, bytes, report }: PdfViewProps) {
  const root = useRef<HTMLDivElement>(null);
  const tell = useEffectEvent(report);
  useEffect(() => {
    const shown = loadViewer()
      .then(
        () =>
          root.current && pdfViewer.show(root.current, bytes.slice(), (outcome) => tell(outcome)),
      )
      .catch(() => tell('unreadable'));
    return () => void shown.then((close) => close?.());
  }, [bytes]);
  return (
    <div
      ref={root}
      role="document"
      aria-label={title}
      tabIndex={0}
      style={{ position: 'absolute', inset: 0, overflowY: 'scroll' }}
    />
  );
}
