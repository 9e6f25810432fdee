import { OF_TENANT, type Builder } from './builder';

export async function invoices({ table }: Builder): Promise<void> {
  await table(
    'invoices',
    {
      id: 'text',
      tenantId: 'text',
      sequence: 'int?',
      number: 'text?',
      customerId: 'text',
      customerName: 'text',
      customerEmail: 'text?',
      addedCustomerId: 'text?',
      status: 'text',
      stage: 'text',
      issueDate: 'text',
      dueDate: 'text',
      position: 'text',
      subtotal: 'int',
      tax: 'int',
      total: 'int',
      paid: 'int',
      credited: 'int',
      balance: 'int',
      saleId: 'text?',
      receiptNumber: 'text?',
      revision: 'int',
      editId: 'text?',
      createdAt: 'text',
      updatedAt: 'text',
      search: 'text',
      voided: 'text?',
      note: 'text',
      // Last, so that SQLite reads a list's columns without walking through a long invoice.
      lines: 'text',
    },
    {
      key: ['tenantId', 'id'],
      references: [OF_TENANT, { columns: ['customerId'], table: 'customers', key: ['id'] }],
      checks: ['paid >= 0', 'paid + credited <= total'],
      indexes: [
        { columns: ['tenantId', 'position', 'id'] },
        { columns: ['tenantId', 'stage', 'position', 'id'] },
        { columns: ['tenantId', 'stage', 'dueDate', 'id', 'balance'] },
        { columns: ['tenantId', 'sequence'], unique: true },
        { columns: ['tenantId', 'saleId'], unique: true },
      ],
    },
  );
  await table(
    'invoiceUploads',
    { tenantId: 'text', fingerprint: 'text' },
    { key: ['tenantId', 'fingerprint'] },
  );
  await table(
    'invoicePayments',
    {
      id: 'text',
      tenantId: 'text',
      invoiceId: 'text',
      amount: 'int',
      date: 'text',
      method: 'text',
      reference: 'text',
      createdBy: 'text',
      createdByName: 'text',
      createdAt: 'text',
      reversal: 'text?',
    },
    {
      key: ['id'],
      references: [
        { columns: ['tenantId', 'invoiceId'], table: 'invoices', key: ['tenantId', 'id'] },
      ],
      checks: ['amount > 0'],
      indexes: [{ columns: ['tenantId', 'invoiceId', 'date', 'id'] }],
    },
  );
}
