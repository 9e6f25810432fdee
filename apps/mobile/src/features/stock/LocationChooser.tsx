import { catalogueApi, sentenceCase, type Location } from '@companion/core';
import { useEffect, useState } from 'react';

import { Empty } from '@/components/feedback/Empty';
import { Loaded } from '@/components/feedback/Loaded';
import { ChooserInput } from '@/components/form/Input';
import { ItemCard } from '@/components/layout/ItemCard';
import { Page } from '@/components/layout/Page';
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

/** Not a `List`: in a browser, one that opens from inside another does not scroll. */
function Locations({ chosen, choose, none }: Props) {
  const listing = useList(catalogueApi.locations, LOCATIONS_PAGE);
  useEffect(() => listing.more(), [listing]);
  return (
    <Page>
      {!!none && <ItemCard title={none} selected={!chosen} onPress={() => choose(undefined)} />}
      <Loaded read={listing}>
        {(locations) =>
          locations.map(({ id, name, type }) => (
            <ItemCard
              key={id}
              title={name}
              subtitle={sentenceCase(type)}
              selected={id === chosen?.id}
              onPress={() => choose({ id, name })}
            />
          ))
        }
      </Loaded>
      {listing.value?.length === 0 && (
        <Empty icon="location-outline" message="No locations yet – add one on the website." />
      )}
    </Page>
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
