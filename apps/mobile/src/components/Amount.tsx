import { formatAmount } from '@companion/core';
import { useState } from 'react';

import { useWorkspace } from '@/providers/workspace';
import { useAmountsHidden } from '@/stores/session';

import { Row } from './layout/Card';
import { Text, type Props } from './Text';

/** Writes amounts into messages and labels, honouring Hide amounts. */
export function useMoney(): (minor: number) => string {
  const { tenant } = useWorkspace().membership;
  const hidden = useAmountsHidden();
  return (minor) => (hidden ? '••••' : formatAmount(minor, tenant));
}

export function Amount({ value, ...text }: Props & { value: number }) {
  const { tenant } = useWorkspace().membership;
  const [revealed, setRevealed] = useState(false);
  const masked = useAmountsHidden() && !revealed;
  return (
    <Text
      size="strong"
      style={{ fontVariant: ['tabular-nums'], flexShrink: 0 }}
      onPress={masked ? () => setRevealed(true) : undefined}
      {...text}
    >
      {masked ? '••••' : formatAmount(value, tenant)}
    </Text>
  );
}

export function AmountLine({
  label,
  value,
  size = 'small',
}: {
  label: string;
  value: number;
  size?: Props['size'];
}) {
  return (
    <Row>
      <Text size={size}>{label}</Text>
      <Amount size={size} value={value} />
    </Row>
  );
}
