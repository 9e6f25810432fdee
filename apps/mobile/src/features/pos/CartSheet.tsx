import BottomSheet, { BottomSheetBackdrop, BottomSheetFlatList } from '@gorhom/bottom-sheet';

import { useColours } from '@/theme';

import type { PropsWithChildren } from 'react';

export const SheetList = BottomSheetFlatList;

export interface CartSheetProps extends PropsWithChildren {
  onClose: () => void;
}

export function CartSheet({ onClose, children }: CartSheetProps) {
  const { card, fieldBorder } = useColours();
  return (
    <BottomSheet
      snapPoints={['88%']}
      enableDynamicSizing={false}
      enablePanDownToClose
      accessible={false}
      onClose={onClose}
      backgroundStyle={{ backgroundColor: card }}
      handleIndicatorStyle={{ backgroundColor: fieldBorder }}
      backdropComponent={(props) => (
        <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />
      )}
    >
      {children}
    </BottomSheet>
  );
}
