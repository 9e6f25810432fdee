import { formatDay } from '@companion/core';
import DateTimePicker from '@react-native-community/datetimepicker';
import { format, parseISO } from 'date-fns';
import { use, useState } from 'react';
import { Platform } from 'react-native';

import { ModeContext } from '@/theme';

import { ChooserInput } from './Input';

export interface DateInputProps {
  label: string;
  /** `YYYY-MM-DD`, or empty. */
  value: string;
  onChange: (day: string) => void;
}

/**
 * iOS draws its calendar in the form. It reports a turn of the month's wheel as a choice, and a tap
 * on the marked day as nothing, so it stays open and an empty field takes today on opening.
 */
const INLINE = Platform.OS === 'ios';

export function DateInput({ label, value, onChange }: DateInputProps) {
  const [picking, setPicking] = useState(false);
  const [today] = useState(() => new Date());
  const mode = use(ModeContext);
  const choose = (date: Date): void => onChange(format(date, 'yyyy-MM-dd'));
  function toggle(): void {
    if (INLINE && !value) choose(today);
    setPicking(!picking);
  }
  return (
    <>
      <ChooserInput
        label={label}
        icon="calendar-outline"
        value={value && formatDay(value)}
        placeholder="Choose a day"
        onPress={toggle}
      />
      {picking && (
        <DateTimePicker
          value={value ? parseISO(value) : today}
          display={INLINE ? 'inline' : 'default'}
          themeVariant={mode}
          onDismiss={() => setPicking(false)}
          onValueChange={(_, date) => {
            setPicking(INLINE);
            choose(date);
          }}
        />
      )}
    </>
  );
}
