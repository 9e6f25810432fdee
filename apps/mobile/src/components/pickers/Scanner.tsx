import { useEffect, useRef, useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { prepareDecoder } from '@/services/barcodes';

import { Button, IconButton } from '../Button';
import { Camera } from './Camera';
import { Empty } from '../feedback/Empty';
import { Spinner } from '../feedback/Loaded';
import { Sheet } from '../layout/Sheet';

import type { BarcodeType } from 'expo-camera';

const BARCODES: BarcodeType[] = [
  'ean13',
  'ean8',
  'upc_a',
  'upc_e',
  'code128',
  'code39',
  'itf14',
  'datamatrix',
  'qr',
];
/** A code counts again only after it has been out of view this long. */
const REPEAT_MS = 1500;
const INSTEAD = 'Type the code instead.';

export type Scan = (code: string, type: string) => void;

function Viewfinder({ onScan }: { onScan: Scan }) {
  const [decoder, setDecoder] = useState<'preparing' | 'ready' | 'missing'>('preparing');
  const seenAt = useRef(new Map<string, number>());
  // In a browser the camera keeps calling the handler that it was first given.
  const latest = useRef(onScan);
  useEffect(() => {
    latest.current = onScan;
  });
  useEffect(() => {
    prepareDecoder().then(
      () => setDecoder('ready'),
      () => setDecoder('missing'),
    );
  }, []);

  if (decoder === 'preparing') return <Spinner label="Starting the camera" />;
  if (decoder === 'missing')
    return <Empty icon="barcode-outline" message={`The scanner could not start. ${INSTEAD}`} />;
  return (
    <Camera
      instead={INSTEAD}
      style={{ flex: 1 }}
      barcodeScannerSettings={{ barcodeTypes: BARCODES }}
      onBarcodeScanned={({ raw, data, type }) => {
        const [code, now] = [raw ?? data, Date.now()];
        const repeat = now - (seenAt.current.get(code) ?? 0) < REPEAT_MS;
        seenAt.current.set(code, now);
        if (!repeat) latest.current(code, type);
      }}
    />
  );
}

/** Opens the camera. It closes after one code, unless it has children to show beneath it. */
export function ScanButton({ onScan, children }: PropsWithChildren<{ onScan: Scan }>) {
  const [open, setOpen] = useState(false);
  // One frame may hold several codes, and a frame may be decoded after the sheet has closed.
  const listening = useRef(false);
  function show(shown: boolean): void {
    listening.current = shown;
    setOpen(shown);
  }
  const scanned: Scan = (code, type) => {
    if (!listening.current) return;
    if (!children) show(false);
    onScan(code, type);
  };
  return (
    <>
      <IconButton
        outlined
        icon="barcode-outline"
        label="Scan a barcode"
        onPress={() => show(true)}
      />
      {open && (
        <Sheet title="Scan a barcode" onClose={() => show(false)}>
          <View style={{ flex: 1, marginTop: 8 }}>
            <Viewfinder onScan={scanned} />
          </View>
          {children && (
            <View style={{ padding: 16, gap: 8 }}>
              {children}
              <Button label="Done" onPress={() => show(false)} />
            </View>
          )}
        </Sheet>
      )}
    </>
  );
}
