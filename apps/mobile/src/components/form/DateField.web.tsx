import { useColorScheme } from 'react-native';

import { Labelled, useInputLook } from './Field';

import type { DateFieldProps } from './DateField';

export function DateField({ label, value, onChange }: DateFieldProps) {
  const look = { ...useInputLook(), colorScheme: useColorScheme() ?? 'light' };
  return (
    <Labelled label={label}>
      <input
        type="date"
        aria-label={label}
        value={value}
        onChange={({ target }) => onChange(target.value)}
        style={{ ...look, borderStyle: 'solid', boxSizing: 'border-box', fontFamily: 'system-ui' }}
      />
    </Labelled>
  );
}
