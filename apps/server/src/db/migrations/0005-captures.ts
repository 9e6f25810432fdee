import { OF_TENANT, type Builder } from './builder';

export async function captures({ table }: Builder): Promise<void> {
  await table(
    'captures',
    {
      id: 'text',
      tenantId: 'text',
      status: 'text',
      note: 'text',
      type: 'text',
      size: 'int',
      fileId: 'text?',
      fingerprint: 'text',
      checks: 'text',
      scanAfter: 'text?',
      scanClaims: 'int',
      scanDelayed: 'int',
      uploadedBy: 'text',
      uploadedByName: 'text',
      createdAt: 'text',
      decidedBy: 'text?',
      decidedByName: 'text?',
      decidedAt: 'text?',
      decisionNote: 'text?',
    },
    {
      key: ['tenantId', 'id'],
      references: [OF_TENANT],
      checks: [`(status in ('uploaded', 'scanning')) = ("scanAfter" is not null)`],
      indexes: [
        { columns: ['tenantId', 'createdAt', 'id'] },
        { columns: ['tenantId', 'status', 'createdAt', 'id'] },
        { columns: ['tenantId', 'uploadedBy', 'createdAt', 'id'] },
        { columns: ['tenantId', 'uploadedBy', 'status', 'createdAt', 'id'] },
        { columns: ['scanAfter'], where: '"scanAfter" is not null' },
      ],
    },
  );
}
