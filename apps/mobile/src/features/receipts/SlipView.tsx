import { groupedAmount, type ShowFigure, type Slip, type SlipRow } from '@companion/core';
import { use } from 'react';
import { View } from 'react-native';

import { MASK } from '@/components/Amount';
import { Card, Row } from '@/components/layout/Card';
import { MaskContext } from '@/components/screen-context';
import { Text } from '@/components/Text';
import { useWorkspace } from '@/providers/workspace';
import { themedStyles } from '@/theme';

/** The screen masks its figures under Hide amounts; what is printed or shared never does. */
export type MakeSlip = (show: ShowFigure) => Slip;

const useStyles = themedStyles(({ fieldBorder }) => ({
  rule: { height: 1, marginVertical: 6, opacity: 0.5, backgroundColor: fieldBorder },
  centre: { textAlign: 'center' },
  detail: { paddingLeft: 12 },
  pair: { alignItems: 'flex-end' },
  figure: { flexShrink: 0, fontVariant: ['tabular-nums'] },
}));

function SlipLine({ row, reveal }: { row: SlipRow; reveal?: () => void }) {
  const styles = useStyles();
  if (row.kind === 'rule') return <View style={styles.rule} />;
  const detail = row.kind === 'line' && row.detail;
  const look = {
    size: row.strong ? 'strong' : 'small',
    colour: detail ? 'quiet' : 'text',
  } as const;
  const words = (
    <Text {...look} style={row.kind === 'centre' ? styles.centre : detail && styles.detail}>
      {row.text}
    </Text>
  );
  if (row.kind === 'centre' || !row.figure) return words;
  return (
    <Row style={styles.pair}>
      {words}
      <Text {...look} style={styles.figure} onPress={reveal}>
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
