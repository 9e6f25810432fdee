import { centred, ok, type Result, type Slip } from '@companion/core';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { Notice } from '@/components/feedback/Notice';
import { useToast } from '@/components/feedback/Toasts';
import { ChoiceField, Field, SwitchField } from '@/components/form/Field';
import { useDraftForm } from '@/components/form/use-draft-form';
import { Page } from '@/components/layout/Page';
import { Hint } from '@/components/Text';
import { printerFor, PRINTING_NOTE } from '@/services/printing/device-printer';
import { printerSettings, type PrinterSettings } from '@/services/printing/printer';
import { usePrinter } from '@/stores/printer';

const COLUMNS = { '32': 32, '42': 42, '48': 48 } as const;
const PAPERS = { '32': '58 mm', '42': '80 mm, 42 wide', '48': '80 mm, 48 wide' };

const schema = printerSettings
  .pick({ host: true, kickDrawer: true })
  .extend({
    port: z
      .string()
      .transform((text) => Math.trunc(Number(text)) || 0)
      .pipe(printerSettings.shape.port),
    paper: z.enum(['32', '42', '48']),
  })
  .transform(({ paper, ...rest }): PrinterSettings => ({
    ...rest,
    columns: COLUMNS[paper],
    widthMm: paper === '32' ? 58 : 80,
  }));

const testSlip = ({ widthMm, columns }: PrinterSettings): Slip => ({
  name: 'Test print',
  rows: [
    ...centred('Test print', true),
    ...centred(`${widthMm} mm, ${columns} columns\nThe dashes should fill one line.`),
    { kind: 'rule' },
    { kind: 'line', text: 'Café crème', figure: '1,234.50' },
  ],
});

export function PrintersScreen() {
  const { host, port, columns, kickDrawer } = usePrinter();
  const toast = useToast();
  const { control, submit, restoreOffer, problem, busy } = useDraftForm({
    name: 'printer',
    schema,
    defaults: { host, port: String(port), paper: `${columns}`, kickDrawer },
  });

  async function save(settings: PrinterSettings): Promise<Result<unknown>> {
    usePrinter.setState(settings);
    toast('The printer is saved.');
    return ok(settings);
  }
  async function test(settings: PrinterSettings): Promise<Result<unknown>> {
    const outcome = await printerFor(settings).print(testSlip(settings), { openDrawer: true });
    return outcome.ok ? save(settings) : outcome;
  }
  return (
    <Page title="Printers">
      <Hint>{PRINTING_NOTE}</Hint>
      {restoreOffer}
      <Field control={control} name="host" label="IP address" inputMode="url" />
      <Field control={control} name="port" label="Port" inputMode="numeric" />
      <ChoiceField
        control={control}
        name="paper"
        label="Paper"
        options={['32', '42', '48']}
        nameOf={(paper) => PAPERS[paper]}
      />
      <SwitchField control={control} name="kickDrawer" label="Open the drawer on cash sales" />
      <Notice>{problem}</Notice>
      <Button label="Save" disabled={busy} onPress={() => submit(save)} />
      <Button
        look="outlined"
        icon="print-outline"
        label="Test print"
        busy={busy}
        onPress={() => submit(test)}
      />
    </Page>
  );
}
