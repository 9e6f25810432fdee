import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useColours } from '@/theme';

import { Text } from '../Text';

import type { PropsWithChildren } from 'react';

export function useInputLook() {
  const { fieldBorder, card, text } = useColours();
  return {
    minHeight: 48,
    paddingLeft: 12,
    paddingRight: 12,
    fontSize: 16,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: fieldBorder,
    backgroundColor: card,
    color: text,
  };
}

export function Input(props: TextInputProps) {
  return (
    <TextInput
      autoCapitalize="none"
      autoCorrect={false}
      placeholderTextColor={useColours().quiet}
      style={useInputLook()}
      {...props}
    />
  );
}

export function Labelled({
  label,
  error,
  children,
}: PropsWithChildren<{ label: string; error?: string }>) {
  return (
    <View style={{ gap: 4 }}>
      <Text size="small" colour="quiet">
        {label}
      </Text>
      {children}
      {!!error && (
        <Text size="small" colour="bad" role="alert">
          {error}
        </Text>
      )}
    </View>
  );
}

interface Props<Values extends FieldValues, Output> extends TextInputProps {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label: string;
}

export function Field<Values extends FieldValues, Output>({
  control,
  name,
  label,
  ...input
}: Props<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Labelled label={label} error={fieldState.error?.message}>
      <Input aria-label={label} value={field.value} onChangeText={field.onChange} {...input} />
    </Labelled>
  );
}
