import { formatDay } from '@companion/core';
import DateTimePicker from '@react-native-community/datetimepicker';
import { format, parseISO } from 'date-fns';
import { useState } from 'react';

import { Button } from '../Button';
import { Labelled } from './Field';

export interface DateFieldProps {
  label: string;
  /** `YYYY-MM-DD`, or empty. */
  value: string;
  onChange: (day: string) => void;
}

export function DateField({ label, value, onChange }: DateFieldProps) {
  const [picking, setPicking] = useState(false);
  const [today] = useState(() => new Date());
  return (
    <Labelled label={label}>
      <Button
        outlined
        label={value ? formatDay(value) : 'Choose a day'}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <DateTimePicker
          value={value ? parseISO(value) : today}
          onDismiss={() => setPicking(false)}
          onValueChange={(_, date) => {
            setPicking(false);
            onChange(format(date, 'yyyy-MM-dd'));
          }}
        />
      )}
    </Labelled>
  );
}
