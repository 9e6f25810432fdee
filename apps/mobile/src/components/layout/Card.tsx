import { Pressable, View, type ViewProps } from 'react-native';

import { RAISED, useColours } from '@/theme';

import { Hint, Text } from '../Text';

interface Props extends ViewProps {
  onPress?: () => void;
  selected?: boolean;
  raised?: boolean;
}

export function Card({ onPress, selected, raised, style, ...rest }: Props) {
  const colours = useColours();
  const look = {
    padding: 16,
    gap: 8,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: selected ? colours.action : raised ? colours.card : colours.border,
    backgroundColor: selected ? colours.actionFill : colours.card,
    ...(raised && RAISED),
  };
  if (!onPress) return <View style={[look, style]} {...rest} />;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [look, style, pressed && { opacity: 0.7 }]}
      {...rest}
    />
  );
}

/** With `wrap`, what does not fit goes onto the next line. */
export function Row({ style, wrap, ...rest }: ViewProps & { wrap?: boolean }) {
  return (
    <View
      style={[
        { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 12 },
        wrap && { flexWrap: 'wrap', gap: 8 },
        style,
      ]}
      {...rest}
    />
  );
}

export const Rule = () => <View style={{ height: 1, backgroundColor: useColours().border }} />;

/** A labelled value on a card. An empty one is left out. */
export function Fact({ label, children }: { label: string; children?: string | null }) {
  if (!children) return null;
  return (
    <Row style={{ alignItems: 'baseline' }}>
      <Hint style={{ flexShrink: 0, maxWidth: '50%' }}>{label}</Hint>
      <Text size="small" style={{ textAlign: 'right' }}>
        {children}
      </Text>
    </Row>
  );
}

/** Someone's own words on a card, under their label. An empty one is left out. */
export function Passage({ label, children }: { label: string; children?: string | null }) {
  if (!children) return null;
  return (
    <View style={{ gap: 2 }}>
      <Hint>{label}</Hint>
      <Text>{children}</Text>
    </View>
  );
}
