import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useColours } from '@/theme';

import { Text } from '../Text';

export function Input(props: TextInputProps) {
  const colours = useColours();
  return (
    <TextInput
      autoCapitalize="none"
      autoCorrect={false}
      placeholderTextColor={colours.quiet}
      style={{
        minHeight: 48,
        paddingHorizontal: 12,
        fontSize: 16,
        borderRadius: 12,
        borderWidth: 1,
        borderColor: colours.border,
        backgroundColor: colours.card,
        color: colours.text,
      }}
      {...props}
    />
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
    <View style={{ gap: 4 }}>
      <Text size="small" colour="quiet">
        {label}
      </Text>
      <Input aria-label={label} value={field.value} onChangeText={field.onChange} {...input} />
      {fieldState.error && (
        <Text size="small" colour="bad" role="alert">
          {fieldState.error.message}
        </Text>
      )}
    </View>
  );
}
