import { Pressable, View, type ViewProps } from 'react-native';

import { RAISED, themedStyles } from '@/theme';

import { Hint, Text } from '../Text';

interface Props extends ViewProps {
  onPress?: () => void;
  selected?: boolean;
  raised?: boolean;
}

const useStyles = themedStyles(({ border, card, action, actionFill }) => ({
  card: {
    padding: 16,
    gap: 8,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: border,
    backgroundColor: card,
  },
  selected: { borderColor: action, backgroundColor: actionFill },
  raised: { borderColor: card, ...RAISED },
  pressed: { opacity: 0.7 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 12 },
  wrap: { flexWrap: 'wrap', gap: 8 },
  rule: { height: 1, backgroundColor: border },
}));

export function Card({ onPress, selected, raised, style, ...rest }: Props) {
  const styles = useStyles();
  const look = [styles.card, raised && styles.raised, selected && styles.selected, style];
  if (!onPress) return <View style={look} {...rest} />;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [look, pressed && styles.pressed]}
      {...rest}
    />
  );
}

/** With `wrap`, what does not fit goes onto the next line. */
export function Row({ style, wrap, ...rest }: ViewProps & { wrap?: boolean }) {
  const styles = useStyles();
  return <View style={[styles.row, wrap && styles.wrap, style]} {...rest} />;
}

export const Rule = () => <View style={useStyles().rule} />;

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
