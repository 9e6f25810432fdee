import { Pressable, View, type ViewProps } from 'react-native';

import { useColours } from '@/theme';

interface Props extends ViewProps {
  onPress?: () => void;
  selected?: boolean;
}

export function Card({ onPress, selected, style, ...rest }: Props) {
  const colours = useColours();
  const look = {
    padding: 16,
    gap: 8,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: selected ? colours.action : colours.border,
    backgroundColor: selected ? colours.actionFill : colours.card,
  };
  if (!onPress) return <View style={[look, style]} {...rest} />;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [look, style, pressed && { opacity: 0.75 }]}
      {...rest}
    />
  );
}

export function Row({ style, ...rest }: ViewProps) {
  return (
    <View
      style={[
        { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 12 },
        style,
      ]}
      {...rest}
    />
  );
}
