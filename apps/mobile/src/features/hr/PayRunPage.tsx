import { formatMoment, payrollApi, plural, type PayRun, type Payslip } from '@companion/core';
import { useState } from 'react';

import { Loaded, Waiting } from '@/components/feedback/Loaded';
import { Pill } from '@/components/feedback/Notice';
import { SearchInput } from '@/components/form/Input';
import { RequestButton } from '@/components/form/RequestButton';
import { Card, Fact, Row } from '@/components/layout/Card';
import { Section } from '@/components/layout/Group';
import { ItemCard } from '@/components/layout/ItemCard';
import { List } from '@/components/layout/List';
import { Page } from '@/components/layout/Page';
import { Sheet } from '@/components/layout/Sheet';
import { Hint } from '@/components/Text';
import { payPill, PayslipFigures, PayslipPdf, PayTotals, Questions } from '@/features/payslips';
import { useList, useRead } from '@/providers/reads';
import { useCan, useWorkspace } from '@/providers/workspace';

const NO_MONEY_MOVES = 'Marking a run paid moves no money. It records that you have paid it.';

function NextStep({ run: { id, period, status, payslipCount } }: { run: PayRun }) {
  const allowed = useCan('approve.payroll');
  if (!allowed || status === 'paid') return null;
  if (status === 'draft') {
    return (
      <RequestButton
        label="Approve pay run"
        name={`approve-run-${id}`}
        route={payrollApi.approve}
        input={{ params: { id } }}
        confirm={{
          title: `Approve ${period}?`,
          message: `Its ${plural(payslipCount, 'payslip')} will be shown to staff, and can no longer be changed.`,
        }}
        done="Pay run approved."
      />
    );
  }
  return (
    <>
      <RequestButton
        label="Mark paid"
        name={`pay-run-${id}`}
        route={payrollApi.markPaid}
        input={{ params: { id } }}
        confirm={{ title: `Mark ${period} paid?`, message: NO_MONEY_MOVES }}
        done="Pay run marked paid."
      />
      <Hint>{NO_MONEY_MOVES}</Hint>
    </>
  );
}

function PayslipSheet({ payslip, onClose }: { payslip: Payslip; onClose: () => void }) {
  const read = useRead(payrollApi.payslip, { params: { id: payslip.id } });
  return (
    <Sheet title={`${payslip.employeeName}, ${payslip.period}`} onClose={onClose}>
      <Page>
        <Loaded read={read}>
          {(detail) => (
            <>
              <PayslipFigures payslip={detail} />
              <Row>
                <PayslipPdf route={payrollApi.payslipPdf} payslip={detail} />
              </Row>
              <Questions queries={detail.queries} />
            </>
          )}
        </Loaded>
      </Page>
    </Sheet>
  );
}

export function PayRunPage({ id }: { id: string }) {
  const { timeZone } = useWorkspace().membership.tenant;
  const [q, setQ] = useState('');
  const [opened, setOpened] = useState<Payslip>();
  const read = useRead(payrollApi.run, { params: { id } });
  const payslips = useList(payrollApi.payslips, { params: { id }, query: { q } });
  const run = read.value;
  if (!run) {
    return (
      <Page title="Pay run">
        <Waiting read={read} />
      </Page>
    );
  }
  const message = q ? 'No payslip matches.' : 'No payslips yet – add them on the website.';
  return (
    <>
      <List
        title={run.period}
        aside={<Pill {...payPill(run.status)} />}
        listing={{ ...payslips, refresh: () => Promise.all([read.refresh(), payslips.refresh()]) }}
        empty={{ icon: 'wallet-outline', message }}
        item={(payslip) => (
          <ItemCard
            title={payslip.employeeName}
            subtitle={payslip.position}
            amount={payslip.net}
            onPress={() => setOpened(payslip)}
          />
        )}
      >
        <Card raised>
          <PayTotals of={run} />
          <Fact label="Approved">{run.approvedAt && formatMoment(run.approvedAt, timeZone)}</Fact>
          <Fact label="Approved by">{run.approvedByName}</Fact>
          <Fact label="Marked paid">{run.paidAt && formatMoment(run.paidAt, timeZone)}</Fact>
        </Card>
        <NextStep run={run} />
        <Section>{plural(run.payslipCount, 'payslip')}</Section>
        <SearchInput label="Search payslips" value={q} onChangeText={setQ} />
      </List>
      {opened && <PayslipSheet payslip={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}
