import { ActivityIndicator, Pressable, View, type ViewStyle } from 'react-native';

import { useColours } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  icon?: IconName;
  look?: 'filled' | 'outlined' | 'plain' | 'danger';
  /** Why it cannot be used now. It is then disabled, with this beneath it. */
  reason?: string | false;
  disabled?: boolean;
  busy?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
  /** For a heading or a card. */
  compact?: boolean;
}

const TOUCH: ViewStyle = { minWidth: 44, alignItems: 'center', justifyContent: 'center' };

export function Button({ label, onPress, icon, look = 'filled', ...state }: ButtonProps) {
  const { reason, busy, grow, compact } = state;
  const disabled = state.disabled || !!reason;
  const colours = useColours();
  const filled = look === 'filled';
  const ink = filled ? 'onAction' : look === 'danger' ? 'bad' : 'action';
  return (
    <View style={[{ gap: 4, maxWidth: '100%' }, grow && { flexGrow: 1, flexBasis: 'auto' }]}>
      <Pressable
        role="button"
        aria-label={label}
        aria-busy={busy}
        disabled={disabled || busy}
        onPress={() => onPress()}
        style={({ pressed }) => [
          TOUCH,
          {
            minHeight: compact ? 44 : 48,
            paddingHorizontal: compact ? 12 : 20,
            borderRadius: 12,
            gap: 8,
            flexDirection: 'row',
            opacity: disabled ? 0.45 : pressed ? 0.7 : 1,
          },
          look !== 'plain' && {
            borderWidth: 1,
            borderColor: filled ? colours.action : colours.fieldBorder,
            backgroundColor: filled ? colours.action : colours.card,
          },
        ]}
      >
        {busy ? (
          <ActivityIndicator aria-hidden color={colours[ink]} />
        ) : (
          icon && <Icon name={icon} colour={ink} />
        )}
        <Text size="strong" colour={ink} style={compact && { fontSize: 14 }}>
          {label}
        </Text>
      </Pressable>
      {!!reason && (
        <Text size="label" colour="quiet" style={{ textAlign: 'center' }}>
          {reason}
        </Text>
      )}
    </View>
  );
}

interface IconButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'disabled'> {
  icon: IconName;
  outlined?: boolean;
  /** A count drawn on its corner. The label should say it too. */
  badge?: number;
}

export function IconButton({ label, icon, onPress, disabled, outlined, badge }: IconButtonProps) {
  const colours = useColours();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        TOUCH,
        { minHeight: 44, borderRadius: 12, opacity: disabled ? 0.45 : pressed ? 0.6 : 1 },
        outlined && {
          borderWidth: 1,
          borderColor: colours.fieldBorder,
          backgroundColor: colours.card,
        },
      ]}
    >
      <Icon name={icon} size={22} colour={outlined ? 'action' : 'secondary'} />
      {!!badge && (
        <View
          style={{
            position: 'absolute',
            top: outlined ? -6 : 2,
            right: outlined ? -6 : 0,
            minWidth: 18,
            paddingHorizontal: 4,
            borderRadius: 9,
            alignItems: 'center',
            backgroundColor: colours.action,
          }}
        >
          <Text size="label" colour="onAction" style={{ lineHeight: 18 }} allowFontScaling={false}>
            {badge > 99 ? '99+' : badge}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
