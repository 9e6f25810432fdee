import { can, formatTime, invoicesApi, type Permission } from '@companion/core';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Empty } from '@/components/feedback/Empty';
import { Age, Waiting } from '@/components/feedback/Loaded';
import { Notice } from '@/components/feedback/Notice';
import { Row } from '@/components/layout/Card';
import { Group, GroupRow } from '@/components/layout/Group';
import { Page } from '@/components/layout/Page';
import { Hint, Text } from '@/components/Text';
import { InvoiceCard } from '@/features/invoices';
import { open } from '@/navigation/open';
import { screensOf, type ScreenName } from '@/navigation/screens';
import { useList } from '@/providers/reads';
import { useCan, useTill, useWorkspace } from '@/providers/workspace';

import { FigureCard } from './FigureCard';
import { useFigures } from './use-figures';

const RECENT = 3;

/** The first two that a membership may use are offered. */
const ACTIONS: { label: string; needs: Permission; to: ScreenName; creates?: true }[] = [
  { label: 'New invoice', needs: 'invoice.draft', to: 'sales', creates: true },
  { label: 'Open the till', needs: 'pos.sell', to: 'pos' },
  { label: 'Find stock', needs: 'stock.view', to: 'stock' },
  { label: 'Capture a bill', needs: 'capture.create', to: 'captures', creates: true },
];

function Greeting() {
  const { name, timeZone } = useWorkspace().membership.tenant;
  const time = useTill((till) => formatTime(till.now(), timeZone));
  return (
    <View style={{ paddingTop: 8 }}>
      <Hint>{`Good ${time < '12' ? 'morning' : time < '17' ? 'afternoon' : 'evening'}`}</Hint>
      <Text size="title" role="heading">
        {name}
      </Text>
    </View>
  );
}

function Actions() {
  const { membership } = useWorkspace();
  const offered = ACTIONS.filter(({ needs }) => can(membership, needs)).slice(0, 2);
  return (
    <Row wrap style={{ gap: 12 }}>
      {offered.map(({ label, to, creates }, place) => (
        <Button
          key={label}
          grow
          look={place === 0 ? 'filled' : 'outlined'}
          label={label}
          onPress={() => open(to, creates && { new: 'yes' })}
        />
      ))}
    </Row>
  );
}

function RecentInvoices() {
  const listing = useList(invoicesApi.list, {});
  return (
    <View style={{ gap: 8 }}>
      <Row>
        <Text size="strong" role="heading" aria-level={2}>
          Recent invoices
        </Text>
        <Button compact look="plain" label="See all" onPress={() => open('sales')} />
      </Row>
      {!listing.value && <Waiting read={listing} />}
      {listing.value?.length === 0 && (
        <Empty icon="document-text-outline" message="No invoices yet – create a draft." />
      )}
      {listing.value?.slice(0, RECENT).map((invoice) => (
        <InvoiceCard
          key={invoice.id}
          invoice={invoice}
          onPress={() => open('sales', { id: invoice.id })}
        />
      ))}
    </View>
  );
}

/** Takes the place of recent invoices for those whose work is elsewhere. */
function Shortcuts() {
  const screens = screensOf(useWorkspace().membership);
  return (
    <Group title="Your work">
      {screens
        .filter(({ group }) => group === 'Work' || group === 'Till')
        .map(({ name, title, icon }) => (
          <GroupRow key={name} icon={icon} title={title} onPress={() => open(name)} />
        ))}
    </Group>
  );
}

export function HomeScreen() {
  const { queries } = useWorkspace();
  const { figures, reads } = useFigures();
  const [main, ...others] = figures;
  const [oldest] = reads.filter(({ asOf }) => asOf).sort((a, b) => Number(a.asOf) - Number(b.asOf));
  const bills = useCan('invoice.view');
  return (
    <Page refresh={() => queries.invalidateQueries()}>
      <Greeting />
      {oldest && <Age read={oldest} />}
      <Notice>{reads.find(({ value, problem }) => problem && !value)?.problem}</Notice>
      {main && <FigureCard main {...main} />}
      {others.length > 0 && (
        <Row wrap style={{ gap: 12, alignItems: 'stretch' }}>
          {others.map((figure) => (
            <FigureCard key={figure.title} {...figure} />
          ))}
        </Row>
      )}
      <Actions />
      {bills ? <RecentInvoices /> : <Shortcuts />}
    </Page>
  );
}
