import { use, type PropsWithChildren, type ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColours } from '@/theme';

import { IconButton } from '../Button';
import { BackContext } from '../screen-context';
import { Text } from '../Text';
import { Row } from './Card';
import { Scroller } from './Scroller';
import { usePull } from './use-pull';

export interface HeadingProps {
  title: string;
  /** The main action, or a status, at the title's right. */
  aside?: ReactNode;
}

export function Heading({ title, aside }: HeadingProps) {
  const back = use(BackContext);
  return (
    <Row style={{ minHeight: 44, gap: 8 }}>
      {back && (
        <View style={{ marginLeft: -12, marginRight: -8 }}>
          <IconButton icon="chevron-back" label="Back" onPress={back} />
        </View>
      )}
      <Text size="title" role="heading" style={{ flex: 1 }}>
        {title}
      </Text>
      {aside}
    </Row>
  );
}

interface Props extends PropsWithChildren, Partial<HeadingProps> {
  /** For a page with no header above it and no tabs below. */
  alone?: boolean;
  /** Pulling down calls it. */
  refresh?: () => Promise<unknown>;
}

/** A scrolling column of readable width. */
export function Page({ title, aside, alone, refresh, children }: Props) {
  const insets = useSafeAreaInsets();
  const pull = usePull(refresh);
  return (
    <Scroller
      style={{ flex: 1, backgroundColor: useColours().page }}
      keyboardShouldPersistTaps="handled"
      refreshControl={refresh && <RefreshControl {...pull} />}
      contentContainerStyle={{
        padding: 16,
        paddingTop: alone ? insets.top + 32 : 8,
        paddingBottom: (alone ? insets.bottom : 0) + 32,
        gap: 12,
        width: '100%',
        maxWidth: alone ? 480 : 680,
        alignSelf: 'center',
      }}
    >
      {!!title && <Heading title={title} aside={aside} />}
      {children}
    </Scroller>
  );
}
