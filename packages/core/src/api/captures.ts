import { z } from 'zod';

import { endpoint } from './endpoint';
import { id, instant, pageOf, pageQuery, text } from './fields';

export const CAPTURE_TYPES = ['application/pdf', 'image/jpeg', 'image/png', 'image/webp'] as const;

export const captureNote = text(500);

const status = z.enum(['uploaded', 'scanning', 'in_review', 'accepted', 'rejected']);

const check = z.object({
  /** `file` is its true type and size, `antivirus` ClamAV, and `image` the re-encoding. */
  name: z.enum(['file', 'antivirus', 'image']),
  passed: z.boolean(),
});
export type CaptureCheck = z.infer<typeof check>;

const capture = z.object({
  id,
  tenantId: id,
  status,
  note: z.string(),
  type: z.enum(CAPTURE_TYPES),
  size: z.int(),
  /** The download's path under `/api`. Null unless the file has passed its checks. */
  filePath: z.string().nullable(),
  /** The checks that have run. One that is not listed has not. */
  checks: z.array(check),
  /** The scan could not finish, and will be tried again. */
  scanDelayed: z.boolean(),
  uploadedByName: z.string(),
  createdAt: instant,
  /** Null when it was the scan that rejected it. */
  decidedByName: z.string().nullable(),
  decidedAt: instant.nullable(),
  /** The reviewer's note, or why the scan rejected it. */
  decisionNote: z.string().nullable(),
});
export type Capture = z.infer<typeof capture>;

const upload = z.object({
  id,
  note: captureNote.default(''),
  /** What the file claims to be. Contents of another type are refused. */
  type: z.enum(CAPTURE_TYPES, 'Send a PDF, JPEG, PNG or WebP file.').optional(),
});
export type CaptureUpload = z.output<typeof upload>;

export const captureReview = z
  .object({ outcome: z.enum(['accepted', 'rejected']), note: captureNote.default('') })
  .refine(({ outcome, note }) => outcome === 'accepted' || note !== '', {
    path: ['note'],
    message: 'Say why it is rejected.',
  });
export type CaptureReview = z.output<typeof captureReview>;

export const capturesApi = {
  list: endpoint({
    method: 'get',
    path: '/captures',
    summary: "The caller's captures, or everyone's for a reviewer, newest first",
    query: pageQuery.extend({ status: status.optional() }),
    response: pageOf(capture),
    cacheable: true,
  }),
  get: endpoint({
    method: 'get',
    path: '/captures/{id}',
    summary: 'A capture',
    response: capture,
    cacheable: true,
  }),
  file: endpoint({
    method: 'get',
    path: '/captures/{id}/file',
    summary: "A capture's file, once it has passed its checks",
    response: 'bytes',
  }),
  upload: endpoint({
    method: 'post',
    path: '/captures',
    summary: 'Upload a bill or receipt. Repeating its id returns it again',
    query: upload,
    body: 'bytes',
    response: capture,
  }),
  review: endpoint({
    method: 'post',
    path: '/captures/{id}/review',
    summary: 'Accept or reject a capture. Nothing is posted',
    body: captureReview,
    response: capture,
    idempotent: true,
  }),
};
