import {
  PROFILE_FIELDS,
  profileApi,
  profileChangeDetails,
  profileField,
  type Employee,
  type ProfileChangeDetails,
  type ProfileField,
} from '@companion/core';
import { useWatch, type Control } from 'react-hook-form';

import { ChoiceField, Field } from '@/components/form/Field';
import { RequestSheet } from '@/components/form/FormSheet';
import { Card, Passage } from '@/components/layout/Card';
import { Hint } from '@/components/Text';

import type { InputProps } from '@/components/form/Input';

const KEYBOARDS: Partial<Record<ProfileField, InputProps>> = {
  phone: { inputMode: 'tel' },
  email: { inputMode: 'email', autoCapitalize: 'none' },
};

interface FieldsProps {
  control: Control<ProfileChangeDetails, unknown, ProfileChangeDetails>;
  employee: Employee;
}

function Fields({ control, employee }: FieldsProps) {
  const field = useWatch({ control, name: 'field' });
  return (
    <>
      <ChoiceField
        control={control}
        name="field"
        label="What to change"
        options={profileField.options}
        nameOf={(option) => PROFILE_FIELDS[option].label}
      />
      <Card>
        <Passage label="On record">{employee[field] ?? 'Not given'}</Passage>
      </Card>
      <Field
        control={control}
        name="newValue"
        label="New value"
        autoCapitalize="words"
        {...KEYBOARDS[field]}
      />
      <Hint>Your profile changes once this is approved.</Hint>
    </>
  );
}

export function RequestChange({ employee, onClose }: { employee: Employee; onClose: () => void }) {
  return (
    <RequestSheet
      title="Request change"
      action="Send request"
      done="Your request is sent."
      name="profile-change"
      schema={profileChangeDetails}
      defaults={{ field: 'phone', newValue: '' }}
      route={profileApi.requestChange}
      toInput={(body) => ({ body })}
      onClose={onClose}
    >
      {({ control }) => <Fields control={control} employee={employee} />}
    </RequestSheet>
  );
}
