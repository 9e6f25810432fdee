import { plural, type Product } from '@companion/core';
import { useRef } from 'react';

import { Button } from '@/components/Button';
import { Notice, Pill, statusOf } from '@/components/feedback/Notice';
import { SearchInput } from '@/components/form/Input';
import { Row } from '@/components/layout/Card';
import { Section } from '@/components/layout/Group';
import { ItemCard } from '@/components/layout/ItemCard';
import { List, whole } from '@/components/layout/List';
import { ScanButton } from '@/components/pickers/Scanner';
import { Hint } from '@/components/Text';
import { useTill, useWorkspace } from '@/providers/workspace';

import { withoutLine, withQuantity, type Faults, type Line } from './draft';
import { DraftFields } from './DraftFields';
import { LineCard } from './LineCard';
import { useAdding } from './use-adding';
import { TONES, TYPES } from './words';

import type { Editing } from './use-draft';
import type { TextInput } from 'react-native';

interface Props {
  editing: Editing;
  faults?: Faults;
  /** Narrows the lines to those that the last Submit found at fault. */
  only?: Set<string>;
  showAll: () => void;
}

/** A draft's fields over its lines, latest first. While searching, the matches take their place. */
export function DraftForm({ editing, faults, only, showAll }: Props) {
  const { draft, current, change } = editing;
  const { till } = useWorkspace();
  const fetched = useTill(({ catalogue }) => catalogue.revision > 0);
  const adding = useAdding(editing, showAll);
  const searchField = useRef<TextInput>(null);

  const lines = draft.lines
    .map((line, index) => ({ ...line, number: index + 1 }))
    .filter(({ id }) => !only || only.has(id))
    .reverse();
  const listed = new Map(draft.lines.map(({ id, typed }) => [id, typed]));
  const news = <Notice tone={adding.news?.tone}>{adding.news?.message}</Notice>;

  return (
    <List<Product | (Line & { number: number })>
      editable
      title={TYPES[draft.type].name}
      aside={<Pill {...statusOf('draft', TONES)} />}
      listing={adding.query ? { ...whole(adding.products), more: adding.more } : whole(lines)}
      empty={{
        icon: 'cube-outline',
        message: !fetched
          ? 'No products on this device yet. They arrive once it is connected.'
          : adding.query
            ? 'No product matches that.'
            : 'No lines yet – search for a product, or scan one.',
      }}
      item={(item) =>
        'typed' in item ? (
          <LineCard
            type={draft.type}
            line={item}
            checked={!!faults}
            focused={item.id === adding.awaited}
            onFocus={adding.arrived}
            onType={(typed) => change(withQuantity(current(), item.id, typed, till.now()))}
            onEnter={() => searchField.current?.focus()}
            onRemove={() => change(withoutLine(current(), item.id))}
          />
        ) : (
          <ItemCard
            title={item.name}
            subtitle={item.sku}
            figure={listed.get(item.id)}
            status={listed.has(item.id) ? LISTED : ADD}
            onPress={() => adding.pick(item)}
          />
        )
      }
    >
      <Row style={{ gap: 8 }}>
        <SearchInput
          ref={searchField}
          label="Search products"
          value={adding.query}
          onChangeText={adding.search}
          blurOnSubmit={false}
          onSubmitEditing={({ nativeEvent }) => adding.enter(nativeEvent.text)}
        />
        <ScanButton onScan={adding.scan}>
          {adding.news ? news : <Hint>Point the camera at a barcode.</Hint>}
        </ScanButton>
      </Row>
      {news}
      {!adding.query && (
        <>
          <DraftFields editing={editing} faults={faults} />
          <Section>{plural(draft.lines.length, 'line')}</Section>
          {draft.lines.length < 2 && <Hint>{TYPES[draft.type].hint}</Hint>}
          {only && <Button compact look="outlined" label="Show all lines" onPress={showAll} />}
        </>
      )}
    </List>
  );
}

const ADD = { tone: 'action', label: 'Add' } as const;
const LISTED = { tone: 'quiet', label: 'Listed' } as const;
