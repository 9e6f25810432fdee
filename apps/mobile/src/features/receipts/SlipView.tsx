import { groupedAmount, type ShowFigure, type Slip, type SlipRow } from '@companion/core';
import { use } from 'react';
import { View } from 'react-native';

import { MASK } from '@/components/Amount';
import { Card, Row } from '@/components/layout/Card';
import { MaskContext } from '@/components/screen-context';
import { Text } from '@/components/Text';
import { useWorkspace } from '@/providers/workspace';
import { useColours } from '@/theme';

/** The screen masks its figures under Hide amounts; what is printed or shared never does. */
export type MakeSlip = (show: ShowFigure) => Slip;

function SlipLine({ row, reveal }: { row: SlipRow; reveal?: () => void }) {
  const { fieldBorder } = useColours();
  if (row.kind === 'rule')
    return (
      <View style={{ height: 1, marginVertical: 6, opacity: 0.5, backgroundColor: fieldBorder }} />
    );
  const size = row.strong ? 'strong' : 'small';
  if (row.kind === 'centre' || !row.figure) {
    const indented = row.kind === 'line' && row.detail;
    return (
      <Text
        size={size}
        colour={indented ? 'quiet' : 'text'}
        style={[row.kind === 'centre' && { textAlign: 'center' }, indented && { paddingLeft: 12 }]}
      >
        {row.text}
      </Text>
    );
  }
  const colour = row.detail ? 'quiet' : 'text';
  return (
    <Row style={{ alignItems: 'flex-end', paddingLeft: row.detail ? 12 : 0 }}>
      <Text size={size} colour={colour}>
        {row.text}
      </Text>
      <Text
        size={size}
        colour={colour}
        onPress={reveal}
        style={{ flexShrink: 0, fontVariant: ['tabular-nums'] }}
      >
        {row.figure}
      </Text>
    </Row>
  );
}

/** A receipt or report as it will print. */
export function SlipView({ make }: { make: MakeSlip }) {
  const { tenant } = useWorkspace().membership;
  const { masked, reveal } = use(MaskContext);
  const { rows } = make((minor) => (masked ? MASK : groupedAmount(minor, tenant)));
  return (
    <Card style={{ gap: 2 }}>
      {rows.map((row, index) => (
        <SlipLine key={index} row={row} reveal={masked ? reveal : undefined} />
      ))}
    </Card>
  );
}
