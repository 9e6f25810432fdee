import { z } from 'zod';

import { endpoint } from './endpoint';
import { done, email, id, instant, pageOf, pageQuery, requiredText } from './fields';

export const tenant = z.object({
  id,
  name: z.string(),
  currency: z.string(),
  currencyDigits: z.int(),
  timeZone: z.string(),
  offlineSellingEnabled: z.boolean(),
  /** 0 is Sunday. */
  workingDays: z.array(z.int()),
  receiptHeader: z.string(),
  receiptFooter: z.string(),
});
export type Tenant = z.infer<typeof tenant>;

export const membership = z.object({
  id,
  userId: id,
  tenantId: id,
  kind: z.enum(['business', 'employee']),
  role: z.string(),
  permissions: z.array(z.string()),
  modules: z.array(z.string()),
  /** Null allows every location. */
  locationIds: z.array(id).nullable(),
  tenant,
});
export type Membership = z.infer<typeof membership>;

export const preferences = z.object({ deviceLockEnabled: z.boolean(), hideAmounts: z.boolean() });

export const user = preferences.extend({ id, email: z.string(), displayName: z.string() });
export type User = z.infer<typeof user>;

export const account = z.object({ user, memberships: z.array(membership) });
export type Account = z.infer<typeof account>;

const session = z.object({
  id,
  userId: id,
  deviceName: z.string(),
  lastSeenAt: instant,
  current: z.boolean(),
});
export type Session = z.infer<typeof session>;

const password = z.string().max(200, 'Use at most 200 characters.');
const givenPassword = password.min(1, 'Enter your password.');
export const newPassword = password.min(10, 'Use at least 10 characters.');

export const credentials = z.object({ email, password: givenPassword });
export const passwordChange = z.object({ currentPassword: givenPassword, newPassword });

export const authApi = {
  health: endpoint({
    method: 'get',
    path: '/health',
    summary: 'Check that the API answers',
    access: 'public',
    response: z.object({ service: z.literal('business-companion'), serverTime: instant }),
  }),
  login: endpoint({
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in',
    access: 'public',
    body: credentials.extend({ deviceId: requiredText(100), deviceName: requiredText(100) }),
    response: account.extend({ token: z.string() }),
  }),
  logout: endpoint({
    method: 'post',
    path: '/auth/logout',
    summary: 'End this session',
    access: 'user',
    response: done,
  }),
  changePassword: endpoint({
    method: 'post',
    path: '/auth/password',
    summary: 'Change the password and end every other session',
    access: 'user',
    body: passwordChange,
    response: done,
  }),
  me: endpoint({
    method: 'get',
    path: '/me',
    summary: 'The signed-in user and their memberships',
    access: 'user',
    response: account,
  }),
  savePreferences: endpoint({
    method: 'put',
    path: '/me/preferences',
    summary: 'Set device lock and Hide amounts',
    access: 'user',
    body: preferences,
    response: done,
  }),
  sessions: endpoint({
    method: 'get',
    path: '/sessions',
    summary: 'Signed-in devices',
    access: 'user',
    query: pageQuery,
    response: pageOf(session),
  }),
  revokeSession: endpoint({
    method: 'delete',
    path: '/sessions/{id}',
    summary: 'Sign a device out',
    access: 'user',
    response: done,
  }),
};
