import { router, useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { useColours, useSizeClass } from '@/theme';

import { Empty } from '../feedback/Empty';
import { BackContext } from '../screen-context';
import { useBackKey } from './use-back-key';

export interface Choice {
  chosen?: string;
  choose: (id?: string) => void;
  /** The props that make a list's card open its record. */
  opens: (id: string) => { selected: boolean; onPress: () => void };
}

/** The open record is the address's `id`, so that a link can lead to it and a reload keeps it. */
export function useChoice(): Choice {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const choose = (next?: string): void => router.setParams({ id: next });
  return {
    chosen: id || undefined,
    choose,
    opens: (next) => ({ selected: next === id, onPress: () => choose(next) }),
  };
}

/** The form for a new record is open while the address has `new`, so that Home can lead to it. */
export function useCreating(): [boolean, (creating: boolean) => void] {
  const params = useLocalSearchParams<{ new?: string }>();
  return [!!params.new, (creating) => router.setParams({ new: creating ? 'yes' : undefined })];
}

interface Props {
  list: ReactNode;
  detail: (id: string) => ReactNode;
  /** Shown beside the list until something is chosen. */
  hint: string;
}

/** Side by side on a tablet, one at a time on a phone. Both stay mounted, so rotation loses nothing. */
export function ListDetail({ list, detail, hint }: Props) {
  const { chosen, choose } = useChoice();
  const phone = useSizeClass() === 'phone';
  const { border } = useColours();
  const back = phone && chosen ? () => choose(undefined) : undefined;
  useBackKey(back);
  return (
    <View style={{ flex: 1, flexDirection: 'row' }}>
      <View style={{ flex: 1, display: back ? 'none' : 'flex' }}>{list}</View>
      <View
        style={[
          { flex: 1, display: phone && !chosen ? 'none' : 'flex', justifyContent: 'center' },
          !phone && { borderLeftWidth: 1, borderColor: border },
        ]}
      >
        <BackContext value={back}>
          {chosen ? (
            <Fragment key={chosen}>{detail(chosen)}</Fragment>
          ) : (
            <Empty icon="reader-outline" message={hint} />
          )}
        </BackContext>
      </View>
    </View>
  );
}
