import { captureNote, captureReview, checksOf, formatMoment, type Capture } from '@companion/core';
import { html } from 'hono/html';

import { captureFile, getCapture, listCaptures } from '../../captures/records';
import { reviewCapture } from '../../captures/review';
import { fileResponse } from '../../files/response';
import { validated } from '../../refusal';
import { form } from '../kit/form';
import { choice, paragraph } from '../kit/inputs';
import { facts, heading, note, pill } from '../kit/markup';
import { listQuery, pagesFor, type Page } from '../kit/page';
import { pagedTable, statusFilter } from '../kit/table';

const titleOf = (capture: Capture): string => capture.note || `From ${capture.uploadedByName}`;

export const capturePages: Page[] = pagesFor(
  ['capture.review'],
  [
    {
      path: '/captures',
      nav: {
        section: 'Office work',
        label: 'Captures',
        about: 'Review bills and receipts from the app',
      },
      async view({ actor, here, query }) {
        const { status, filter } = statusFilter(query, [
          'in_review',
          'accepted',
          'rejected',
          'all',
        ]);
        const wanted = { ...listQuery(query), status: status === 'all' ? undefined : status };
        return {
          title: 'Captures',
          parts: [
            filter,
            pagedTable(query, await listCaptures(actor, wanted), {
              columns: {
                Capture: titleOf,
                By: (it) => it.uploadedByName,
                Sent: (it) => formatMoment(it.createdAt, actor.membership.tenant.timeZone),
                Status: (it) => pill(it.status),
              },
              open: ({ id }) => `${here}/${id}`,
              empty: 'Nothing here – bills and receipts are captured in the app.',
            }),
          ],
        };
      },
    },
    {
      path: '/captures/:id',
      async view({ actor, base, up, here, id }) {
        const capture = await getCapture(actor, id);
        const { filePath, status, type } = capture;
        const reviewing = form({
          title: 'Review',
          about: 'Accepting posts nothing. Enter a supplier bill if it is to be paid.',
          fields: {
            outcome: choice('Decision', [
              { value: 'accepted', label: 'Accept' },
              { value: 'rejected', label: 'Reject' },
            ] as const),
            note: paragraph('Note', captureNote, 'Needed when rejecting. The sender sees it.'),
          },
          button: 'Save review',
          async save(review) {
            await reviewCapture(actor, id, validated(captureReview, review));
            // An accepted capture's page offers to enter its bill.
            const to = review.outcome === 'accepted' ? here : up;
            return { to, notice: `The capture was ${review.outcome}.` };
          },
        });
        return {
          title: titleOf(capture),
          actions: [
            ...(filePath ? [{ label: 'Download file', href: `${here}/file` }] : []),
            ...(status === 'accepted'
              ? [{ label: 'Enter a bill', href: `${base}/requests/new` }]
              : []),
          ],
          parts: [
            filePath !== null &&
              type !== 'application/pdf' &&
              html`<img class="card" src="${here}/file" alt="The captured bill or receipt" />`,
            facts({
              Status: pill(status),
              'Sent by': capture.uploadedByName,
              Sent: formatMoment(capture.createdAt, actor.membership.tenant.timeZone),
              'Decided by': capture.decidedByName,
              Note: capture.decisionNote,
            }),
            heading('Security checks'),
            facts(Object.fromEntries(checksOf(capture).map((it) => [it.title, pill(it.outcome)]))),
            capture.scanDelayed && note('The scan could not finish, and will be tried again.'),
            status === 'in_review' && reviewing,
          ],
        };
      },
    },
    {
      path: '/captures/:id/file',
      view: async ({ actor, id }) => fileResponse(await captureFile(actor, id), 'capture'),
    },
  ],
);
