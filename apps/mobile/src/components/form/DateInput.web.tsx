import { use } from 'react';

import { ModeContext, useColours } from '@/theme';

import { inputLook } from './Input';

import type { DateInputProps } from './DateInput';

export function DateInput({ label, value, onChange }: DateInputProps) {
  const look = { ...inputLook(useColours()), colorScheme: use(ModeContext) };
  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      onChange={({ target }) => onChange(target.value)}
      style={{ ...look, borderStyle: 'solid', boxSizing: 'border-box', fontFamily: 'system-ui' }}
    />
  );
}
