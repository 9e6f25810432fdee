import { CameraView, useCameraPermissions, type BarcodeType } from 'expo-camera';
import { useEffect, useRef, useState, type PropsWithChildren } from 'react';
import { Linking, Platform, View } from 'react-native';

import { prepareDecoder } from '@/services/barcodes';

import { Button, IconButton } from '../Button';
import { Empty } from '../feedback/Empty';
import { Spinner } from '../feedback/Loaded';
import { Sheet } from '../layout/Sheet';
import { Hint } from '../Text';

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

export type Scan = (code: string, type: string) => void;

export const CameraSettings = () =>
  Platform.OS === 'web' ? (
    <Hint style={{ textAlign: 'center' }}>
      Allow the camera in the browser&apos;s settings for this site, beside its address.
    </Hint>
  ) : (
    <Button look="outlined" label="Open settings" onPress={() => Linking.openSettings()} />
  );

function Viewfinder({ onScan }: { onScan: Scan }) {
  const [permission] = useCameraPermissions({ request: true, get: false });
  const [state, setState] = useState<'preparing' | 'ready' | 'broken'>('preparing');
  const last = useRef({ code: '', at: 0 });
  useEffect(() => {
    prepareDecoder().then(
      () => setState('ready'),
      () => setState('broken'),
    );
  }, []);

  if (!permission || state === 'preparing') return <Spinner label="Starting the camera" />;
  if (!permission.granted || state === 'broken') {
    return (
      <View style={{ flex: 1, padding: 16 }}>
        <Empty
          icon="camera-outline"
          message="The camera is not available. Type the code instead."
        />
        <CameraSettings />
      </View>
    );
  }
  return (
    <CameraView
      style={{ flex: 1 }}
      barcodeScannerSettings={{ barcodeTypes: BARCODES }}
      onMountError={() => setState('broken')}
      onBarcodeScanned={({ raw, data, type }) => {
        const seen = { code: raw ?? data, at: Date.now() };
        const repeat = seen.code === last.current.code && seen.at - last.current.at < REPEAT_MS;
        last.current = seen;
        if (!repeat) onScan(seen.code, type);
      }}
    />
  );
}

/** Opens the camera. It closes after one code, unless it has children to show beneath it. */
export function ScanButton({ onScan, children }: PropsWithChildren<{ onScan: Scan }>) {
  const [open, setOpen] = useState(false);
  const scanned: Scan = (code, type) => {
    if (!children) setOpen(false);
    onScan(code, type);
  };
  return (
    <>
      <IconButton
        outlined
        icon="barcode-outline"
        label="Scan a barcode"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title="Scan a barcode" onClose={() => setOpen(false)}>
          <Viewfinder onScan={scanned} />
          {children && (
            <View style={{ padding: 16, gap: 8 }}>
              {children}
              <Button label="Done" onPress={() => setOpen(false)} />
            </View>
          )}
        </Sheet>
      )}
    </>
  );
}
