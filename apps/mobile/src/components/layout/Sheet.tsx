import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColours, useSizeClass } from '@/theme';

import { IconButton } from '../Button';
import { BackContext } from '../screen-context';
import { Overlay } from './Overlay';
import { Heading } from './Page';

import type { PropsWithChildren } from 'react';

export interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/**
 * A modal that is open while it is mounted: the whole screen on a phone, a panel on a tablet.
 * Its child is a `Page` or a `List` with no title.
 */
export function Sheet({ title, onClose, children }: SheetProps) {
  const colours = useColours();
  const { top, bottom } = useSafeAreaInsets();
  const phone = useSizeClass() === 'phone';
  return (
    <Overlay label={title} onClose={onClose}>
      <View
        style={{
          flex: 1,
          alignItems: 'center',
          justifyContent: 'center',
          paddingTop: top + (phone ? 0 : 24),
          paddingBottom: bottom + (phone ? 0 : 24),
          backgroundColor: phone ? colours.page : colours.scrim,
        }}
      >
        <View
          style={[
            { flex: 1, width: '100%', backgroundColor: colours.page, overflow: 'hidden' },
            !phone && { maxWidth: 560, maxHeight: 760, borderRadius: 16 },
            !phone && { borderWidth: 1, borderColor: colours.border },
          ]}
        >
          <BackContext value={undefined}>
            <View style={{ paddingLeft: 16, paddingRight: 4, paddingTop: 8 }}>
              <Heading
                title={title}
                aside={<IconButton icon="close" label="Close" onPress={onClose} />}
              />
            </View>
            {children}
          </BackContext>
        </View>
      </View>
    </Overlay>
  );
}
