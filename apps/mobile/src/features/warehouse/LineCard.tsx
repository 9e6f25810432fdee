import { formatMoment, parseLineQuantity, type WarehouseDocType } from '@companion/core';
import { View } from 'react-native';

import { IconButton } from '@/components/Button';
import { Input } from '@/components/form/Input';
import { Card, Row } from '@/components/layout/Card';
import { Hint, Text } from '@/components/Text';
import { useWorkspace } from '@/providers/workspace';

import type { Line } from './draft';

interface Props {
  type: WarehouseDocType;
  line: Line & { number: number };
  /** Submitting was tried, so a missing quantity is a mistake. */
  checked: boolean;
  focused: boolean;
  onFocus: () => void;
  onType: (typed: string) => void;
  onEnter: () => void;
  onRemove: () => void;
}

export function LineCard({ type, line, checked, focused, ...events }: Props) {
  const { timeZone } = useWorkspace().membership.tenant;
  const qty = parseLineQuantity(type, line.typed);
  const begun = /[^\s+−-]/.test(line.typed);
  return (
    <Card style={{ paddingVertical: 12, paddingRight: 4, gap: 4 }}>
      <Row style={{ gap: 4 }}>
        <View style={{ flex: 1, gap: 2 }}>
          <Text size="strong" numberOfLines={2}>
            {line.name}
          </Text>
          <Hint>{`Line ${line.number} · ${line.sku}`}</Hint>
        </View>
        <Input
          // The list reuses cards. Without this, a focused field would pass to another product.
          key={`${line.id}${line.number}`}
          aria-label={`Quantity of ${line.name}`}
          placeholder="Qty"
          keyboardType={type === 'adjustment' ? 'numbers-and-punctuation' : 'decimal-pad'}
          maxLength={20}
          autoFocus={focused}
          selectTextOnFocus
          blurOnSubmit={false}
          value={line.typed}
          onFocus={events.onFocus}
          onChangeText={events.onType}
          onSubmitEditing={events.onEnter}
          style={{ width: 84, textAlign: 'right' }}
        />
        <IconButton icon="trash-outline" label={`Remove ${line.name}`} onPress={events.onRemove} />
      </Row>
      {qty.ok && type === 'count' && <Hint>Counted {formatMoment(line.changedAt, timeZone)}</Hint>}
      {!qty.ok && (checked || begun) && (
        <Text size="small" colour="bad" role="alert">
          {begun ? qty.problem : 'Enter a quantity.'}
        </Text>
      )}
    </Card>
  );
}
