import type { Builder } from './builder';

export async function office({ table }: Builder): Promise<void> {
  await table('setupLinks', { id: 'int', tokenHash: 'text', expiresAt: 'text' }, { key: ['id'] });
  await table('demoMarks', { id: 'int', filledAt: 'text' }, { key: ['id'] });
}
