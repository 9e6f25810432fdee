import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { MOST_ZOOM, type PdfViewProps } from './outcome';
import { IconButton } from '../Button';
import { Row } from '../layout/Card';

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
  const [zoom, setZoom] = useState(1);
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

  function zoomTo(next: number): void {
    if (!root.current) return;
    const { scrollLeft, scrollTop, style } = root.current;
    style.setProperty('--zoom', String(next));
    root.current.scrollTo((scrollLeft * next) / zoom, (scrollTop * next) / zoom);
    setZoom(next);
  }
  return (
    <>
      <div
        ref={root}
        role="document"
        aria-label={title}
        tabIndex={0}
        style={{ position: 'absolute', inset: 0, overflowY: 'scroll' }}
      />
      <Row style={{ position: 'absolute', right: 24, bottom: 24, gap: 8 }}>
        {zoom > 1 && (
          <IconButton outlined icon="remove" label="Zoom out" onPress={() => zoomTo(zoom - 1)} />
        )}
        <IconButton
          outlined
          icon="add"
          label="Zoom in"
          disabled={zoom === MOST_ZOOM}
          onPress={() => zoomTo(zoom + 1)}
        />
      </Row>
    </>
  );
}
