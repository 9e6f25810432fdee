import { formatMoment, type RungSale } from '@companion/core';

import { ItemCard } from '@/components/layout/ItemCard';
import { useChoice } from '@/components/layout/ListDetail';
import { useWorkspace } from '@/providers/workspace';

import type { Status } from '@/components/feedback/Notice';
import type { PropsWithChildren } from 'react';

interface Props extends PropsWithChildren {
  sale: RungSale;
  receiptNumber: string;
  status: Status;
}

export function SaleCard({ sale, receiptNumber, ...card }: Props) {
  const { timeZone } = useWorkspace().membership.tenant;
  const { chosen, choose } = useChoice();
  return (
    <ItemCard
      {...card}
      title={receiptNumber}
      subtitle={formatMoment(sale.createdAt, timeZone)}
      amount={sale.total}
      selected={sale.id === chosen}
      onPress={() => choose(sale.id)}
    />
  );
}
