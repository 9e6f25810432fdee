import { Readable } from 'node:stream';

import type { CsvExport } from './csv';

/** A download that fetches its next rows only as the last ones are taken. */
export const csvResponse = ({ fileName, pieces }: CsvExport): Response =>
  new Response(Readable.from(pieces, { objectMode: false }), {
    headers: {
      'Content-Type': 'text/csv; charset=utf-8',
      'Content-Disposition': `attachment; filename="${fileName}"`,
      'Cache-Control': 'no-store',
      'X-Content-Type-Options': 'nosniff',
    },
  });
