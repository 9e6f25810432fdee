import { fold, searchWords } from '@companion/core';
import { Fragment, useState, type ReactNode } from 'react';

import { IconButton } from '../Button';
import { SearchInput } from '../form/Input';
import { Hint } from '../Text';
import { Row } from './Card';

const AT_ONCE = 20;

interface Props<Item> {
  /** What one item is called, such as `line`. */
  noun: string;
  items: readonly Item[];
  /** The text that an item is found by. */
  textOf: (item: Item) => string;
  children: (item: Item, index: number) => ReactNode;
}

/** The rows of one document, a page at a time and with a search, so a long one is as quick as a short one. */
export function Paged<Item>({ noun, items, textOf, children }: Props<Item>) {
  const [view, setView] = useState({ query: '', page: 0, count: items.length });
  if (view.count !== items.length) {
    // An item that was just added is the last, and is brought into sight.
    const added = items.length === view.count + 1 && { query: '', page: Infinity };
    setView({ ...view, ...added, count: items.length });
  }
  const words = searchWords(view.query);
  const found = items
    .map((item, index) => ({ item, index }))
    .filter(({ item }) => words.every((word) => fold(textOf(item)).includes(word)));
  const lastPage = Math.max(0, Math.ceil(found.length / AT_ONCE) - 1);
  const page = Math.min(view.page, lastPage);
  const first = page * AT_ONCE;
  const shown = found.slice(first, first + AT_ONCE);
  return (
    <>
      {(items.length > AT_ONCE || !!view.query) && (
        <SearchInput
          label={`Find a ${noun}`}
          value={view.query}
          onChangeText={(query) => setView({ ...view, query, page: 0 })}
        />
      )}
      {lastPage > 0 && (
        <Row>
          <IconButton
            icon="chevron-back"
            label={`Earlier ${noun}s`}
            disabled={page === 0}
            onPress={() => setView({ ...view, page: page - 1 })}
          />
          <Hint role="status">{`${first + 1}–${first + shown.length} of ${found.length} ${noun}s`}</Hint>
          <IconButton
            icon="chevron-forward"
            label={`Later ${noun}s`}
            disabled={page === lastPage}
            onPress={() => setView({ ...view, page: page + 1 })}
          />
        </Row>
      )}
      {shown.map(({ item, index }) => (
        <Fragment key={index}>{children(item, index)}</Fragment>
      ))}
      {found.length === 0 && <Hint>{`No ${noun} matches that.`}</Hint>}
    </>
  );
}
