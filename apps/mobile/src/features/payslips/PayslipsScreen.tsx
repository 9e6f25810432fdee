import { payslipsApi, questionDetails, type Payslip } from '@companion/core';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { LoadedPage } from '@/components/feedback/Loaded';
import { Pill } from '@/components/feedback/Notice';
import { Field } from '@/components/form/Field';
import { RequestSheet } from '@/components/form/FormSheet';
import { Row } from '@/components/layout/Card';
import { ItemCard } from '@/components/layout/ItemCard';
import { List } from '@/components/layout/List';
import { ListDetail, useChoice } from '@/components/layout/ListDetail';
import { Hint } from '@/components/Text';
import { useList, useRead } from '@/providers/reads';

import { payPill, PayslipFigures, PayslipPdf, Questions } from './Payslip';

function AskPayroll({ payslip: { id, period } }: { payslip: Payslip }) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        grow
        look="outlined"
        icon="chatbubble-outline"
        label="Ask Payroll"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <RequestSheet
          title="Ask Payroll"
          action="Send question"
          done="Your question is sent."
          name={`question-${id}`}
          schema={questionDetails}
          defaults={{ message: '' }}
          route={payslipsApi.ask}
          toInput={(body) => ({ params: { id }, body })}
          onClose={() => setAsking(false)}
        >
          {({ control }) => (
            <>
              <Field control={control} name="message" label="Your question" multiline />
              <Hint>The reply will appear on your payslip for {period}.</Hint>
            </>
          )}
        </RequestSheet>
      )}
    </>
  );
}

function PayslipPage({ id }: { id: string }) {
  return (
    <LoadedPage
      read={useRead(payslipsApi.get, { params: { id } })}
      title="Payslip"
      titleOf={({ period }) => period}
      aside={({ status }) => <Pill {...payPill(status)} />}
    >
      {(payslip) => (
        <>
          <PayslipFigures payslip={payslip} />
          <Row wrap>
            <PayslipPdf route={payslipsApi.pdf} payslip={payslip} />
            <AskPayroll payslip={payslip} />
          </Row>
          <Questions queries={payslip.queries} />
        </>
      )}
    </LoadedPage>
  );
}

export function PayslipsScreen() {
  const { opens } = useChoice();
  const listing = useList(payslipsApi.list, { query: {} });
  return (
    <ListDetail
      hint="Choose a payslip to see its earnings and deductions."
      detail={(id) => <PayslipPage id={id} />}
      list={
        <List
          title="Payslips"
          listing={listing}
          empty={{
            icon: 'wallet-outline',
            message: 'No payslips yet – each appears here once its pay run is approved.',
          }}
          item={({ id, period, net, status }) => (
            <ItemCard
              title={period}
              subtitle="Net pay"
              amount={net}
              status={payPill(status)}
              {...opens(id)}
            />
          )}
        />
      }
    />
  );
}
