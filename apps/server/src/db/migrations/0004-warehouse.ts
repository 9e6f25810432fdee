import { OF_TENANT, type Builder } from './builder';

export async function warehouse({ table }: Builder): Promise<void> {
  await table(
    'warehouseDocs',
    {
      id: 'text',
      tenantId: 'text',
      number: 'int',
      type: 'text',
      status: 'text',
      locationId: 'text',
      toLocationId: 'text?',
      note: 'text',
      lineCount: 'int',
      submittedBy: 'text',
      submittedByName: 'text',
      submittedAt: 'text',
      decidedBy: 'text?',
      decidedByName: 'text?',
      decidedAt: 'text?',
      comment: 'text?',
      fingerprint: 'text',
      lines: 'text',
    },
    {
      key: ['tenantId', 'id'],
      references: [
        OF_TENANT,
        { columns: ['locationId'], table: 'locations', key: ['id'] },
        { columns: ['toLocationId'], table: 'locations', key: ['id'] },
      ],
      checks: [`(type = 'transfer_request') = ("toLocationId" is not null)`],
      indexes: [
        { columns: ['tenantId', 'number', 'id'] },
        { columns: ['tenantId', 'status', 'number', 'id'] },
        { columns: ['tenantId', 'locationId', 'number', 'id'] },
        { columns: ['tenantId', 'locationId', 'status', 'number', 'id'] },
      ],
    },
  );
}
