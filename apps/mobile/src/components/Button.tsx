import Ionicons from '@expo/vector-icons/Ionicons';
import { ActivityIndicator, Pressable } from 'react-native';

import { useColours } from '@/theme';

import { Text } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  label: string;
  onPress: () => unknown;
  /** Drawn in place of the label. */
  icon?: IconName;
  outlined?: boolean;
  disabled?: boolean;
  busy?: boolean;
}

export function Button({ label, onPress, icon, outlined, disabled, busy }: Props) {
  const colours = useColours();
  const ink = outlined ? 'action' : 'onAction';
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={({ pressed }) => ({
        minHeight: icon ? 44 : 48,
        minWidth: 44,
        paddingHorizontal: icon ? 0 : 24,
        borderRadius: 12,
        borderWidth: 1,
        gap: 8,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        borderColor: outlined ? colours.fieldBorder : colours.action,
        backgroundColor: outlined ? colours.card : colours.action,
        opacity: disabled ? 0.45 : pressed ? 0.75 : 1,
      })}
    >
      {busy && <ActivityIndicator color={colours[ink]} />}
      {icon ? (
        <Ionicons name={icon} size={20} color={colours[ink]} />
      ) : (
        <Text size="strong" colour={ink}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}
