import { formatAmount } from '@companion/core';
import { use } from 'react';

import { useWorkspace } from '@/providers/workspace';

import { Row } from './layout/Card';
import { MaskContext } from './screen-context';
import { Text, type Props } from './Text';

export const MASK = '••••';

/** Writes amounts into messages and labels, honouring Hide amounts. */
export function useMoney(): (minor: number) => string {
  const { tenant } = useWorkspace().membership;
  const { masked } = use(MaskContext);
  return (minor) => (masked ? MASK : formatAmount(minor, tenant));
}

/** Every amount on screen. Under Hide amounts, a tap on one reveals the screen. */
export function Amount({ value, style, ...text }: Props & { value: number }) {
  const { masked, reveal } = use(MaskContext);
  return (
    <Text
      size="strong"
      style={[{ fontVariant: ['tabular-nums'], flexShrink: 0, maxWidth: '100%' }, style]}
      onPress={masked ? reveal : undefined}
      {...text}
    >
      {useMoney()(value)}
    </Text>
  );
}

interface LineProps extends Pick<Props, 'size' | 'colour'> {
  label: string;
  value: number;
}

export function AmountLine({ label, value, size = 'small', colour }: LineProps) {
  return (
    <Row wrap={size === 'title'} style={{ alignItems: 'baseline' }}>
      <Text size={size} colour={size === 'small' ? 'secondary' : 'text'}>
        {label}
      </Text>
      <Amount size={size} colour={colour} value={value} />
    </Row>
  );
}
