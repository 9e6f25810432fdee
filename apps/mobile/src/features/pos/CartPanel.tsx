import {
  discountTotal,
  lineTax,
  lineTotal,
  saleTotal,
  sumOf,
  tendered,
  type SaleLine,
} from '@companion/core';
import { useState, type ComponentType } from 'react';
import { Pressable, View, type FlatListProps } from 'react-native';

import { AmountLine, useMoney } from '@/components/Amount';
import { Button, IconButton } from '@/components/Button';
import { Dialog } from '@/components/feedback/Dialog';
import { Empty } from '@/components/feedback/Empty';
import { Row, Rule } from '@/components/layout/Card';
import { Hint, Text } from '@/components/Text';
import { useTill, useWorkspace } from '@/providers/workspace';

import { LineEditor } from './LineEditor';
import { Messages, useReport } from './messages';
import { MONEY_NOTED, ParkButton } from './Parked';

function Line({ line, index, edit }: { line: SaleLine; index: number; edit(index: number): void }) {
  const { ringing } = useWorkspace().till;
  const report = useReport();
  const money = useMoney();
  const { name, qty, discount } = line;
  return (
    <Row style={{ gap: 0, paddingLeft: 16, paddingRight: 8, paddingVertical: 4 }}>
      <Pressable
        role="button"
        aria-label={`Change ${name}`}
        onPress={() => edit(index)}
        style={({ pressed }) => ({ flex: 1, paddingVertical: 4, opacity: pressed ? 0.6 : 1 })}
      >
        <Text size="small" numberOfLines={2}>
          {name}
        </Text>
        <Text size="strong">{money(lineTotal(line))}</Text>
        {!!discount && <Hint>{`${money(discount)} off`}</Hint>}
      </Pressable>
      <IconButton
        icon="remove-circle-outline"
        label={`One fewer ${name}`}
        onPress={() => report(ringing.adjust(index, '-1'))}
      />
      <Text size="strong" style={{ minWidth: 24, textAlign: 'center' }} onPress={() => edit(index)}>
        {qty}
      </Text>
      <IconButton
        icon="add-circle-outline"
        label={`One more ${name}`}
        onPress={() => report(ringing.adjust(index, '1'))}
      />
    </Row>
  );
}

function ClearButton() {
  const { ringing } = useWorkspace().till;
  const report = useReport();
  const noted = useTill(({ cart }) => cart.tenders.length > 0);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <IconButton icon="trash-outline" label="Clear the cart" onPress={() => setAsking(true)} />
      {asking && (
        <Dialog
          title="Clear the cart?"
          message={noted ? MONEY_NOTED : undefined}
          onCancel={() => setAsking(false)}
        >
          <Button look="danger" label="Clear" onPress={() => report(ringing.clear())} />
        </Dialog>
      )}
    </>
  );
}

interface Props {
  /** A sheet scrolls with a list of its own. */
  List: ComponentType<
    Pick<
      FlatListProps<SaleLine>,
      | 'data'
      | 'renderItem'
      | 'keyboardShouldPersistTaps'
      | 'ListEmptyComponent'
      | 'ItemSeparatorComponent'
    >
  >;
  /** Absent while Pay is already open. */
  pay?: () => void;
  close?: () => void;
}

export function CartPanel({ List, pay, close }: Props) {
  const lines = useTill(({ cart }) => cart.lines);
  const [editing, setEditing] = useState<number>();
  const filled = useTill(({ cart }) => !cart.empty);
  const held = useTill(({ cart }) => tendered(cart.tenders, 'mobile_money'));
  const discount = discountTotal(lines);
  return (
    <View style={{ flex: 1 }}>
      <Row style={{ minHeight: 52, paddingLeft: 16, paddingRight: 8, gap: 0 }}>
        <Text size="title" role="heading" style={{ flex: 1 }}>
          Cart
        </Text>
        {filled && <ClearButton />}
        {close && <IconButton icon="close" label="Close" onPress={close} />}
      </Row>
      <List
        data={lines}
        // The scanner's field always has focus, and a list would spend a tap on taking it away.
        keyboardShouldPersistTaps="handled"
        renderItem={({ item, index }) => <Line line={item} index={index} edit={setEditing} />}
        ItemSeparatorComponent={Rule}
        ListEmptyComponent={<Empty icon="cart-outline" message="Tap or scan a product to start." />}
      />
      <Rule />
      <View style={{ padding: 16, paddingTop: 12, gap: 6 }}>
        {(pay ?? close) && <Messages />}
        {discount > 0 && <AmountLine label="Discounts" value={-discount} />}
        <AmountLine label="Tax included" value={sumOf(lines, lineTax)} />
        <AmountLine size="title" label="Total" value={saleTotal(lines)} />
        {held > 0 && <AmountLine label="Mobile money noted" value={held} />}
        {pay && (
          <Row style={{ marginTop: 4 }}>
            <ParkButton disabled={!filled} />
            <Button grow label="Pay" disabled={!filled} onPress={pay} />
          </Row>
        )}
      </View>
      {editing !== undefined && lines[editing] && (
        <LineEditor index={editing} line={lines[editing]} onClose={() => setEditing(undefined)} />
      )}
    </View>
  );
}
