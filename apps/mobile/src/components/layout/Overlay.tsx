import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import { Modal } from 'react-native';

/** Lets an overlay tell the one beneath it to hide from screen readers, which the browser build does not do. */
const CoverContext = createContext<((covered: boolean) => void) | undefined>(undefined);

interface Props extends PropsWithChildren {
  label: string;
  /** Called for Escape, and for Android's back key. */
  onClose: () => void;
}

/** Lies over the whole screen while it is mounted. */
export function Overlay({ label, onClose, children }: Props) {
  const [covered, setCovered] = useState(false);
  const cover = use(CoverContext);
  useEffect(() => {
    cover?.(true);
    return () => cover?.(false);
  }, [cover]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={covered}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <CoverContext value={setCovered}>{children}</CoverContext>
    </Modal>
  );
}
