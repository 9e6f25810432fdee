import { useEffect, useEffectEvent } from 'react';

import type { WedgeProps } from './Wedge';

/** Nobody types at a button, so whatever comes without a long pause before Enter is a code. */
const PAUSE_MS = 1000;

/** Hears a scanner while no field has focus, and keeps its Enter from pressing the focused button. */
export function Wedge({ onScan }: WedgeProps) {
  const scanned = useEffectEvent(onScan);
  useEffect(() => {
    let [code, at] = ['', 0];
    function hear(event: KeyboardEvent): void {
      if (event.target instanceof HTMLInputElement || event.target instanceof HTMLTextAreaElement)
        return;
      if (event.timeStamp - at > PAUSE_MS || event.key === 'Tab') code = '';
      at = event.timeStamp;
      if (event.key.length === 1) code += event.key;
      if (event.key !== 'Enter' || code.trim().length < 3) return;
      event.preventDefault();
      event.stopPropagation();
      scanned(code);
      code = '';
    }
    addEventListener('keydown', hear, true);
    return () => removeEventListener('keydown', hear, true);
  }, []);
  return null;
}
