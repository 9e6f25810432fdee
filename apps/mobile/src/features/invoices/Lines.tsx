import {
  fold,
  lineAmount,
  rateToPercent,
  searchWords,
  type InvoiceDraftLine,
} from '@companion/core';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { Amount, useMoney } from '@/components/Amount';
import { IconButton } from '@/components/Button';
import { SearchInput } from '@/components/form/Input';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout/Card';
import { Hint, Text } from '@/components/Text';

const AT_ONCE = 20;

interface LineProps {
  line: InvoiceDraftLine;
  /** A credit sale's lines keep their receipt's amounts. */
  net?: number;
  onPress?: () => void;
}

function Line({ line: { description, qty, unitPrice, taxRate }, net, onPress }: LineProps) {
  const money = useMoney();
  const contents = (
    <View style={{ flex: 1, gap: 2 }}>
      <Text size="small" style={{ fontWeight: '600' }}>
        {description}
      </Text>
      <Row wrap style={{ rowGap: 2 }}>
        <Hint>{`${qty} × ${money(unitPrice)} · ${rateToPercent(taxRate)}% tax`}</Hint>
        <View style={{ marginLeft: 'auto' }}>
          <Amount size="small" value={net ?? lineAmount(qty, unitPrice)} />
        </View>
      </Row>
    </View>
  );
  if (!onPress) return <Row style={{ paddingVertical: 2 }}>{contents}</Row>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => pressed && { opacity: 0.6 }}
    >
      <Row style={{ minHeight: 48, gap: 8 }}>
        {contents}
        <Icon name="chevron-forward" size={18} />
      </Row>
    </Pressable>
  );
}

interface Props {
  lines: (InvoiceDraftLine & { net?: number })[];
  onPress?: (index: number) => void;
}

/** Draws a page of lines at a time, so a long invoice is as quick as a short one. */
export function Lines({ lines, onPress }: Props) {
  const [view, setView] = useState({ query: '', page: 0, count: lines.length });
  if (view.count !== lines.length) {
    // A line that was just added is the last, and is brought into sight.
    const added = lines.length === view.count + 1 && { query: '', page: Infinity };
    setView({ ...view, ...added, count: lines.length });
  }
  const words = searchWords(view.query);
  const found = lines
    .map((line, index) => ({ line, index }))
    .filter(({ line }) => words.every((word) => fold(line.description).includes(word)));
  const lastPage = Math.max(0, Math.ceil(found.length / AT_ONCE) - 1);
  const page = Math.min(view.page, lastPage);
  const first = page * AT_ONCE;
  const shown = found.slice(first, first + AT_ONCE);
  return (
    <>
      {(lines.length > AT_ONCE || !!view.query) && (
        <SearchInput
          label="Find a line"
          value={view.query}
          onChangeText={(query) => setView({ ...view, query, page: 0 })}
        />
      )}
      {lastPage > 0 && (
        <Row>
          <IconButton
            icon="chevron-back"
            label="Earlier lines"
            disabled={page === 0}
            onPress={() => setView({ ...view, page: page - 1 })}
          />
          <Hint role="status">{`${first + 1}–${first + shown.length} of ${found.length} lines`}</Hint>
          <IconButton
            icon="chevron-forward"
            label="Later lines"
            disabled={page === lastPage}
            onPress={() => setView({ ...view, page: page + 1 })}
          />
        </Row>
      )}
      {shown.map(({ line, index }) => (
        <Line key={index} line={line} net={line.net} onPress={onPress && (() => onPress(index))} />
      ))}
      {found.length === 0 && <Hint>No line matches that.</Hint>}
    </>
  );
}
