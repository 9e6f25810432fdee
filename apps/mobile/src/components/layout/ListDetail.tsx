import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useSizeClass } from '@/theme';

import { Button } from '../Button';
import { Empty } from '../feedback/Empty';

interface Props {
  list: (chosen: string | undefined, choose: (id: string) => void) => ReactNode;
  detail: (id: string) => ReactNode;
  /** Shown beside the list until something is chosen. */
  hint: string;
}

/** Side by side on a tablet, one at a time on a phone. Both stay mounted, so rotation loses nothing. */
export function ListDetail({ list, detail, hint }: Props) {
  const [chosen, choose] = useState<string>();
  const phone = useSizeClass() === 'phone';
  return (
    <View style={{ flex: 1, flexDirection: 'row' }}>
      <View style={{ flex: 1, display: phone && chosen ? 'none' : 'flex' }}>
        {list(chosen, choose)}
      </View>
      <View style={{ flex: 1, display: phone && !chosen ? 'none' : 'flex' }}>
        {phone && (
          <View style={{ paddingHorizontal: 16, paddingTop: 12, alignItems: 'flex-start' }}>
            <Button
              outlined
              icon="chevron-back"
              label="Back to the list"
              onPress={() => choose(undefined)}
            />
          </View>
        )}
        {chosen ? detail(chosen) : <Empty icon="reader-outline" message={hint} />}
      </View>
    </View>
  );
}
