import { Pressable, View } from 'react-native';

import { Overlay } from '@/components/layout/Overlay';
import { useColours } from '@/theme';

import type { CartSheetProps } from './CartSheet';

export { FlatList as SheetList } from 'react-native';

export function CartSheet({ onClose, children }: CartSheetProps) {
  const { card, scrim } = useColours();
  const top = { borderTopLeftRadius: 16, borderTopRightRadius: 16, paddingTop: 8 };
  return (
    <Overlay label="Cart" onClose={onClose}>
      <View style={{ flex: 1, backgroundColor: scrim }}>
        <Pressable tabIndex={-1} style={{ flex: 1, outlineWidth: 0 }} onPress={onClose} />
        <View style={[top, { height: '80%', backgroundColor: card }]}>{children}</View>
      </View>
    </Overlay>
  );
}
