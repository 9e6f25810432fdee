import { ActivityIndicator, Pressable, View } from 'react-native';

import { themedStyles, useColours } from '@/theme';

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

const useStyles = themedStyles(({ action, fieldBorder, card }) => ({
  holder: { gap: 4, maxWidth: '100%' },
  grow: { flexGrow: 1, flexBasis: 'auto' },
  target: {
    minWidth: 44,
    minHeight: 44,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
  compact: { flexDirection: 'row', gap: 8, paddingHorizontal: 12 },
  full: { flexDirection: 'row', gap: 8, paddingHorizontal: 20, minHeight: 48 },
  filled: { borderWidth: 1, borderColor: action, backgroundColor: action },
  outlined: { borderWidth: 1, borderColor: fieldBorder, backgroundColor: card },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
}));

export function Button({ label, onPress, icon, look = 'filled', ...state }: ButtonProps) {
  const { reason, busy, grow, compact } = state;
  const disabled = state.disabled || !!reason;
  const colours = useColours();
  const styles = useStyles();
  const filled = look === 'filled';
  const ink = filled ? 'onAction' : look === 'danger' ? 'bad' : 'action';
  return (
    <View style={[styles.holder, grow && styles.grow]}>
      <Pressable
        role="button"
        aria-label={label}
        aria-busy={busy}
        disabled={disabled || busy}
        onPress={() => onPress()}
        style={({ pressed }) => [
          styles.target,
          compact ? styles.compact : styles.full,
          look !== 'plain' && (filled ? styles.filled : styles.outlined),
          disabled ? styles.disabled : pressed && styles.pressed,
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
  const styles = useStyles();
  const colours = useColours();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        outlined && styles.outlined,
        disabled ? styles.disabled : pressed && styles.pressed,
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
