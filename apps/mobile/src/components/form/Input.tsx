import { Pressable, TextInput, View, type TextInputProps } from 'react-native';

import { themedStyles, useColours, type Colours } from '@/theme';

import { IconButton } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Row } from '../layout/Card';
import { Text } from '../Text';

import type { PropsWithChildren, Ref } from 'react';

export const inputLook = ({ fieldBorder, accent, card, text }: Colours) => ({
  minHeight: 48,
  minWidth: 0,
  paddingLeft: 12,
  paddingRight: 12,
  fontSize: 16,
  borderRadius: 12,
  borderWidth: 1,
  borderColor: fieldBorder,
  outlineColor: accent,
  backgroundColor: card,
  color: text,
});

const useStyles = themedStyles((colours) => ({
  input: inputLook(colours),
  prose: { minHeight: 96, paddingVertical: 12, textAlignVertical: 'top' },
  search: { paddingLeft: 40, paddingRight: 8 },
  clearable: { paddingRight: 44 },
}));

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

export function Input({ style, ...props }: InputProps) {
  const styles = useStyles();
  return (
    <TextInput
      autoCapitalize={props.multiline ? 'sentences' : 'none'}
      autoCorrect={!!props.multiline}
      placeholderTextColor={useColours().quiet}
      style={[styles.input, props.multiline && styles.prose, style]}
      {...props}
    />
  );
}

interface SearchProps extends InputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchInput({ label, ...input }: SearchProps) {
  const styles = useStyles();
  return (
    <View style={{ flexGrow: 1, flexShrink: 1, justifyContent: 'center' }}>
      <Input
        aria-label={label}
        placeholder={label}
        maxLength={100}
        enterKeyHint="search"
        style={[styles.search, !!input.value && styles.clearable]}
        {...input}
      />
      <View style={{ position: 'absolute', left: 12, pointerEvents: 'none' }}>
        <Icon name="search-outline" />
      </View>
      {!!input.value && (
        <View style={{ position: 'absolute', right: 2 }}>
          <IconButton
            icon="close"
            label="Clear the search"
            onPress={() => input.onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

interface ChooserProps {
  label: string;
  value?: string;
  placeholder: string;
  icon?: IconName;
  onPress: () => void;
}

/** Looks like a field, and opens a picker. */
export function ChooserInput({ label, value, placeholder, icon, onPress }: ChooserProps) {
  const { color: _colour, fontSize: _size, ...look } = inputLook(useColours());
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${value || placeholder}`}
      onPress={() => onPress()}
      style={({ pressed }) => [
        look,
        { flexDirection: 'row', alignItems: 'center', gap: 8, opacity: pressed ? 0.7 : 1 },
      ]}
    >
      <Text colour={value ? 'text' : 'quiet'} numberOfLines={1} style={{ flex: 1 }}>
        {value || placeholder}
      </Text>
      <Icon name={icon ?? 'chevron-down'} />
    </Pressable>
  );
}

interface LabelledProps extends PropsWithChildren {
  label: string;
  /** What follows from the value, at the label's right. */
  aside?: string | false;
  error?: string;
}

export function Labelled(props: LabelledProps) {
  return (
    <View style={{ gap: 4 }}>
      <Row style={{ gap: 8 }}>
        <Text size="small" colour="secondary" numberOfLines={props.aside ? 1 : undefined}>
          {props.label}
        </Text>
        {!!props.aside && (
          <Text size="small" style={{ fontWeight: '700', flexShrink: 0 }}>
            {props.aside}
          </Text>
        )}
      </Row>
      {props.children}
      {!!props.error && (
        <Text size="small" colour="bad" role="alert">
          {props.error}
        </Text>
      )}
    </View>
  );
}
