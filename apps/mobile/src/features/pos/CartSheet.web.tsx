import { Modal, Pressable, View } from 'react-native';

import { useColours } from '@/theme';

import type { CartSheetProps } from './CartSheet';

export { FlatList as SheetList } from 'react-native';

export function CartSheet({ onClose, children }: CartSheetProps) {
  const { card, scrim } = useColours();
  const top = { borderTopLeftRadius: 16, borderTopRightRadius: 16, paddingTop: 8 };
  return (
    <Modal transparent aria-label="Cart" onRequestClose={onClose}>
      <View style={{ flex: 1, backgroundColor: scrim }}>
        <Pressable tabIndex={-1} style={{ flex: 1, outlineWidth: 0 }} onPress={onClose} />
        <View style={[top, { height: '80%', backgroundColor: card }]}>{children}</View>
      </View>
    </Modal>
  );
}
