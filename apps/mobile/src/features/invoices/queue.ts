import {
  describeRefusal,
  fail,
  invoicesApi,
  invoiceTotals,
  toRequest,
  type Invoice,
  type Result,
} from '@companion/core';

import { uploadStatus, type Status } from '@/components/feedback/Notice';
import { forgetRead } from '@/providers/reads';
import { useWork, useWorkspace } from '@/providers/workspace';

import { contentsOf, draftValues, previewOf, type Draft } from './draft';

const TYPE = 'invoice';

/** A draft, or changes to one, that the server does not have yet. */
export interface Queued {
  draft: Draft;
  invoice: Invoice;
  status: Status;
  /** Why the upload has stopped, if it has. */
  problem?: string;
}

export function useQueued(): Queued[] {
  const tenantId = useWorkspace().membership.tenant.id;
  return useWork(TYPE).flatMap((work): Queued[] => {
    const draft = draftValues.safeParse(work.values).data;
    if (!draft) return [];
    const invoice = previewOf(draft, { tenantId, updatedAt: work.createdAt });
    const problem = work.upload === 'failed' ? work.lastError : undefined;
    return [{ draft, invoice, status: uploadStatus(work), problem }];
  });
}

/** Online or not, a draft is saved on the device first and uploaded from there. */
export function useSaveDraft(): (draft: Draft) => Promise<Result<unknown>> {
  const { till, queries } = useWorkspace();
  return async (draft) => {
    const { id, editId, revision } = draft;
    const body = { ...contentsOf(draft), editId };
    const kept = await till.work.keep({
      id,
      type: TYPE,
      title: `Invoice draft for ${draft.customer.name}`,
      screen: `/sales?id=${id}`,
      amount: invoiceTotals(draft.lines).total,
      values: draft,
      request: revision
        ? toRequest(invoicesApi.edit, { params: { id }, body: { ...body, revision } })
        : toRequest(invoicesApi.create, { body: { ...body, id } }),
    });
    if (!kept.ok) return fail(describeRefusal(kept.problem));
    // Otherwise the earlier version would be shown, and could be edited, just after the upload.
    forgetRead(queries, invoicesApi.get, { params: { id } });
    return kept;
  };
}
