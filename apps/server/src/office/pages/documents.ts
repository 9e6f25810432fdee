import { documentDetails, formatMoment } from '@companion/core';

import { roster } from '../../business/roster';
import { fileResponse } from '../../files/response';
import {
  documentFile,
  getDocument,
  listDocuments,
  removeDocument,
  shareDocument,
  uploadDocument,
} from '../../people/documents';
import { action, confirmed, form } from '../kit/form';
import { bytesOf, checkbox, choice, file, named, text } from '../kit/inputs';
import { facts, pill } from '../kit/markup';
import { listQuery, pagesFor, type Page } from '../kit/page';
import { pagedTable } from '../kit/table';

const ALL_STAFF = { value: 'all', label: 'All staff' };

const sharing = ({ shared }: { shared: boolean }) => pill(shared ? 'shared' : 'not_shared');

export const documentPages: Page[] = pagesFor(
  ['hr.manage'],
  [
    {
      path: '/documents',
      nav: { section: 'Staff', label: 'Documents', about: 'Contracts and notices for staff' },
      view: async ({ actor, here, query }) => ({
        title: 'Documents',
        actions: [{ label: 'Upload document', href: `${here}/new` }],
        parts: [
          pagedTable(query, await listDocuments(actor, listQuery(query)), {
            columns: {
              Title: (it) => it.title,
              For: (it) => it.employeeName ?? ALL_STAFF.label,
              Status: sharing,
            },
            open: ({ id }) => `${here}/${id}`,
            empty: 'No documents yet – upload a contract or a handbook.',
          }),
        ],
      }),
    },
    {
      path: '/documents/new',
      uploads: true,
      view: async ({ actor, up }) => ({
        title: 'Upload a document',
        parts: [
          form({
            fields: {
              title: text('Title', documentDetails.shape.title),
              audience: choice('Who it is for', [ALL_STAFF, ...named(await roster(actor))]),
              file: file('PDF file', 'application/pdf'),
              shared: checkbox('Share it now', 'Until it is shared, only the office sees it.'),
            },
            values: { shared: true },
            button: 'Upload',
            async save({ file: pdf, shared, ...details }) {
              await uploadDocument(actor, { ...details, shared: `${shared}` }, await bytesOf(pdf));
              return { to: up, notice: `${details.title} was uploaded.` };
            },
          }),
        ],
      }),
    },
    {
      path: '/documents/:id',
      async view({ actor, up, here, id }) {
        const paper = await getDocument(actor, id);
        return {
          title: paper.title,
          actions: [{ label: 'Download', href: `${here}/file` }],
          parts: [
            facts({
              For: paper.employeeName ?? ALL_STAFF.label,
              Status: sharing(paper),
              Uploaded: formatMoment(paper.createdAt, actor.membership.tenant.timeZone),
            }),
            action({
              name: paper.shared ? 'unshare' : 'share',
              about: 'Only a shared document shows in the app.',
              button: paper.shared ? 'Stop sharing' : 'Share',
              async save() {
                await shareDocument(actor, id, !paper.shared);
                return {
                  to: here,
                  notice: paper.shared ? 'It is no longer shared.' : 'It is now shared.',
                };
              },
            }),
            confirmed({
              name: 'delete',
              title: 'Delete this document',
              button: 'Delete',
              async save() {
                await removeDocument(actor, id);
                return { to: up, notice: `${paper.title} was deleted.` };
              },
            }),
          ],
        };
      },
    },
    {
      path: '/documents/:id/file',
      view: async ({ actor, id }) =>
        fileResponse(await documentFile(actor, id), (await getDocument(actor, id)).title),
    },
  ],
);
