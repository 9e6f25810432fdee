import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { Pressable, Switch, View } from 'react-native';

import { useColours } from '@/theme';

import { Icon, type IconName } from '../Icon';
import { Hint, Text } from '../Text';
import { Card, Rule } from './Card';

export function Section({ children }: { children: string }) {
  return (
    <Text
      role="heading"
      aria-level={2}
      size="label"
      colour="quiet"
      style={{ marginTop: 8, textTransform: 'uppercase', letterSpacing: 0.6 }}
    >
      {children}
    </Text>
  );
}

/** Rows on one card, under a small capital heading. With no rows, nothing is drawn. */
export function Group({ title, children }: PropsWithChildren<{ title?: string }>) {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <>
      {title && <Section>{title}</Section>}
      <Card style={{ padding: 0, gap: 0 }}>
        {rows.map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Rule />}
            {row}
          </Fragment>
        ))}
      </Card>
    </>
  );
}

interface RowProps {
  icon?: IconName;
  title: string;
  subtitle?: string;
  /** Makes the row a button, with a chevron. */
  onPress?: () => unknown;
  /** Drawn at its right. */
  children?: ReactNode;
}

const ROW = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: 12,
  minHeight: 56,
  paddingHorizontal: 16,
  paddingVertical: 10,
} as const;

export function GroupRow({ icon, title, subtitle, onPress, children }: RowProps) {
  const colours = useColours();
  const contents = (
    <>
      {icon && (
        <View style={{ padding: 8, borderRadius: 10, backgroundColor: colours.actionFill }}>
          <Icon name={icon} colour="accent" />
        </View>
      )}
      <View style={{ flex: 1, gap: 2 }}>
        <Text>{title}</Text>
        {!!subtitle && <Hint>{subtitle}</Hint>}
      </View>
      {children}
    </>
  );
  if (!onPress) return <View style={ROW}>{contents}</View>;
  return (
    <Pressable
      role="button"
      aria-label={title}
      onPress={() => onPress()}
      style={({ pressed }) => [ROW, pressed && { opacity: 0.6 }]}
    >
      {contents}
      <Icon name="chevron-forward" size={18} />
    </Pressable>
  );
}

interface SwitchProps extends Pick<RowProps, 'icon' | 'title' | 'subtitle'> {
  value: boolean;
  onChange: (on: boolean) => unknown;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...row }: SwitchProps) {
  const colours = useColours();
  return (
    <GroupRow {...row}>
      <Switch
        aria-label={row.title}
        value={value}
        disabled={disabled}
        hitSlop={12}
        onValueChange={(on) => void onChange(on)}
        trackColor={{ false: colours.fieldBorder, true: colours.accent }}
        {...WHITE_THUMB}
      />
    </GroupRow>
  );
}

// React Native for Web takes the thumb's colour when on from a prop of its own.
const WHITE_THUMB = { thumbColor: '#FFFFFF', activeThumbColor: '#FFFFFF' };
