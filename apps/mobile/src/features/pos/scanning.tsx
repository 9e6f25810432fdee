import {
  createContext,
  use,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import { Dialog } from '@/components/feedback/Dialog';
import { ItemCard } from '@/components/layout/ItemCard';
import { useWorkspace } from '@/providers/workspace';

import { useReport } from './messages';
import { Wedge } from './Wedge';

import type { Product } from '@companion/core';

type Scan = (code: string, type?: string) => void;

const ScanContext = createContext<Scan>(() => undefined);

const QuestionContext = createContext<ReactNode>(null);

/** Goes inside the camera's sheet, because iOS shows a second modal only from within the first. */
export const CameraQuestion = (): ReactNode => use(QuestionContext);

/** Adds the product with a code to the cart, or says why not. */
export const useScan = (): Scan => use(ScanContext);

/** Takes scans from the camera and from keyboard-style scanners. One made on a receipt starts the next sale. */
export function Scanning({ blocked, children }: PropsWithChildren<{ blocked: boolean }>) {
  const { catalogue, ringing, selling } = useWorkspace().till;
  const report = useReport();
  const [matches, setMatches] = useState<Product[]>();
  const [byCamera, setByCamera] = useState(false);

  function add(product: Product): void {
    setMatches(undefined);
    report(ringing.add(product));
  }
  const scan: Scan = (code, type) => {
    if (blocked) return report({ code: 'scan_while_paying' });
    if (selling.receipt) selling.dismissReceipt();
    const found = catalogue.byCode(code, type);
    setByCamera(!!type);
    if (found.length > 1) setMatches(found);
    else if (found[0]) add(found[0]);
    else report({ code: 'unknown_code', scanned: code.slice(0, 40) });
  };
  const question = matches && (
    <Dialog
      title="Which product is it?"
      message="More than one has this code."
      onCancel={() => setMatches(undefined)}
    >
      {matches.map((product) => (
        <ItemCard
          key={product.id}
          title={product.name}
          amount={product.price}
          onPress={() => add(product)}
        />
      ))}
    </Dialog>
  );
  return (
    <ScanContext value={scan}>
      <QuestionContext value={byCamera && question}>{children}</QuestionContext>
      <Wedge onScan={scan} />
      {!byCamera && question}
    </ScanContext>
  );
}

/** A scanner types a whole code, then Enter, with less than this between keys. */
const SCANNER_GAP_MS = 120;

/** Props for a payment field, which take back whatever a scanner types into it. */
export function useScanProof(value: string, setValue: (text: string) => void) {
  const { catalogue } = useWorkspace().till;
  const scan = useScan();
  const burst = useRef({ before: '', keys: 0, at: 0 });
  return {
    blurOnSubmit: false,
    onChangeText(text: string): void {
      const at = Date.now();
      const { before, keys } = burst.current;
      burst.current =
        at - burst.current.at < SCANNER_GAP_MS
          ? { before, keys: keys + 1, at }
          : { before: value, keys: 1, at };
      setValue(text);
    },
    onSubmitEditing(): void {
      const { before, keys, at } = burst.current;
      const quick = keys >= 4 && Date.now() - at <= SCANNER_GAP_MS;
      // A slow phone stretches the gaps, so a product's barcode is known by its digits too.
      const barcode = [13, 14, 12, 8]
        .map((length) => value.slice(-length))
        .find((tail) => tail.length >= 8 && catalogue.byCode(tail).length > 0);
      const code =
        quick && value.length - before.length >= (barcode?.length ?? 0)
          ? value.slice(before.length)
          : barcode;
      if (!code) return;
      setValue(value.slice(0, -code.length));
      scan(code);
    },
  };
}
