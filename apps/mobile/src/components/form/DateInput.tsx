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

export function DateInput({ label, value, onChange }: DateInputProps) {
  const [picking, setPicking] = useState(false);
  const [today] = useState(() => new Date());
  const mode = use(ModeContext);
  return (
    <>
      <ChooserInput
        label={label}
        icon="calendar-outline"
        value={value && formatDay(value)}
        placeholder="Choose a day"
        onPress={() => setPicking(!picking)}
      />
      {picking && (
        <DateTimePicker
          value={value ? parseISO(value) : today}
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          themeVariant={mode}
          onDismiss={() => setPicking(false)}
          onValueChange={(_, date) => {
            setPicking(false);
            onChange(format(date, 'yyyy-MM-dd'));
          }}
        />
      )}
    </>
  );
}
