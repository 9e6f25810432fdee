import { OF_TENANT, type Builder } from './builder';

const LINK = { tokenHash: 'text', expiresAt: 'text' } as const;

export async function office({ table }: Builder): Promise<void> {
  await table('setupLinks', { id: 'int', ...LINK }, { key: ['id'] });
  await table('demoMarks', { id: 'int', filledAt: 'text' }, { key: ['id'] });
  await table(
    'resetLinks',
    { userId: 'text', ...LINK, issuedBy: 'text?' },
    { key: ['userId'], indexes: [{ columns: ['tokenHash'], unique: true }] },
  );
  await table(
    'invitations',
    {
      id: 'text',
      tenantId: 'text',
      email: 'text',
      displayName: 'text',
      access: 'text',
      ...LINK,
      issuedBy: 'text',
    },
    {
      key: ['id'],
      references: [OF_TENANT],
      indexes: [
        { columns: ['tokenHash'], unique: true },
        { columns: ['tenantId', 'email'], unique: true },
      ],
    },
  );
  await table(
    'stagedImports',
    {
      id: 'text',
      membershipId: 'text',
      target: 'text',
      createdAt: 'text',
      details: 'text',
      bytes: 'bytes',
    },
    { key: ['id'] },
  );
}
