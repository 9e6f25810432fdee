import { formatAmount } from '@companion/core';
import { use } from 'react';

import { useWorkspace } from '@/providers/workspace';

import { Row } from './layout/Card';
import { MaskContext } from './screen-context';
import { Text, type Props } from './Text';

export const MASK = '••••';
/** More characters than this would break across lines on a small phone. */
const LONGEST_FIGURE = 16;

/** Writes amounts into messages and labels, honouring Hide amounts. */
export function useMoney(): (minor: number) => string {
  const { tenant } = useWorkspace().membership;
  const { masked } = use(MaskContext);
  return (minor) => (masked ? MASK : formatAmount(minor, tenant));
}

/** Every amount on screen. Under Hide amounts, a tap on one reveals the screen. */
export function Amount({ value, size = 'strong', style, ...text }: Props & { value: number }) {
  const { masked, reveal } = use(MaskContext);
  const shown = useMoney()(value);
  return (
    <Text
      size={size === 'figure' && shown.length > LONGEST_FIGURE ? 'title' : size}
      style={[{ fontVariant: ['tabular-nums'], flexShrink: 0, maxWidth: '100%' }, style]}
      onPress={masked ? reveal : undefined}
      {...text}
    >
      {shown}
    </Text>
  );
}

interface LineProps extends Pick<Props, 'size' | 'colour'> {
  label: string;
  value: number;
}

export function AmountLine({ label, value, size = 'small', colour }: LineProps) {
  return (
    <Row wrap style={{ alignItems: 'baseline', rowGap: 0 }}>
      <Text size={size} colour={size === 'small' ? 'secondary' : 'text'}>
        {label}
      </Text>
      <Amount size={size} colour={colour} value={value} style={{ marginLeft: 'auto' }} />
    </Row>
  );
}
