import { catalogueApi, sentenceCase, type Location } from '@companion/core';
import { useState } from 'react';

import { ChooserInput } from '@/components/form/Input';
import { ItemCard } from '@/components/layout/ItemCard';
import { List } from '@/components/layout/List';
import { Sheet } from '@/components/layout/Sheet';
import { useList } from '@/providers/reads';
import { LOCATIONS_PAGE } from '@/providers/upkeep';

export type Place = Pick<Location, 'id' | 'name'>;

interface Props {
  label: string;
  chosen?: Place;
  choose: (place?: Place) => void;
  /** Offers choosing none, under this name. */
  none?: string;
}

function Locations({ chosen, choose, none }: Props) {
  return (
    <List
      listing={useList(catalogueApi.locations, LOCATIONS_PAGE)}
      empty={{ icon: 'location-outline', message: 'No locations yet – add one on the website.' }}
      item={({ id, name, type }) => (
        <ItemCard
          title={name}
          subtitle={sentenceCase(type)}
          selected={id === chosen?.id}
          onPress={() => choose({ id, name })}
        />
      )}
    >
      {!!none && <ItemCard title={none} selected={!chosen} onPress={() => choose(undefined)} />}
    </List>
  );
}

/** A field that picks one of the permitted locations. */
export function LocationChooser(props: Props) {
  const { label, chosen, none } = props;
  const [picking, setPicking] = useState(false);
  function choose(place?: Place): void {
    setPicking(false);
    props.choose(place);
  }
  return (
    <>
      <ChooserInput
        label={label}
        value={chosen?.name ?? none}
        placeholder="Choose a location"
        onPress={() => setPicking(true)}
      />
      {picking && (
        <Sheet title="Choose a location" onClose={() => setPicking(false)}>
          <Locations {...props} choose={choose} />
        </Sheet>
      )}
    </>
  );
}
