import { database } from './sqlite';

import type { Journal, JournalRow } from '@companion/till';

const SCHEMA = `
  create table if not exists records (
    id text not null primary key, shiftId text not null, open integer not null, place text not null,
    search text not null, settledAt real not null, body text not null);
  create index if not exists of_shift on records (shiftId);
  create index if not exists still_open on records (open);
  create index if not exists in_place on records (place);
  create index if not exists settled on records (settledAt);`;

export async function openJournal(scope: string): Promise<Journal> {
  const db = database(`${scope}.journal`, SCHEMA);
  const where = (condition: string, ...values: (string | number)[]): Promise<JournalRow[]> =>
    db.all(`select * from records where ${condition}`, ...values);
  return {
    commit: (rows) =>
      db.write(
        rows.map(({ id, shiftId, open, place, search, settledAt, body }) => [
          'replace into records values (?, ?, ?, ?, ?, ?, ?)',
          [id, shiftId, open, place, search, settledAt, body],
        ]),
      ),
    get: async (id) => (await where('id = ?', id))[0],
    open: () => where('open = 1'),
    ofShift: (shiftId) => where('shiftId = ?', shiftId),
    after: (place, limit) => where('place > ? order by place limit ?', place, limit),
    prune: (before) =>
      db.write([['delete from records where settledAt > 0 and settledAt < ?', [before]]]),
  };
}
