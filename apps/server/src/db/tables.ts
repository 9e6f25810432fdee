import type { CaptureTables } from './tables-captures';
import type { InvoiceTables } from './tables-invoices';
import type { OfficeTables } from './tables-office';
import type { PeopleTables } from './tables-people';
import type { WarehouseTables } from './tables-warehouse';
import type { Membership, Payback, Product, Sale, ShiftSummary } from '@companion/core';

/** Both databases store flags as 0 or 1, times as ISO text in UTC, and quantities as thousandths. */
export type Flag = 0 | 1;
export type Json = string;

export const flag = (on: boolean): Flag => (on ? 1 : 0);

export interface Tables
  extends PeopleTables, CaptureTables, WarehouseTables, OfficeTables, InvoiceTables {
  site: { id: number; epoch: string };
  users: {
    id: string;
    email: string;
    displayName: string;
    /** Null until an invited person sets one. */
    passwordHash: string | null;
    deviceLockEnabled: Flag;
    hideAmounts: Flag;
  };
  sessions: {
    id: string;
    userId: string;
    tokenHash: string;
    deviceId: string;
    deviceName: string;
    createdAt: string;
    lastSeenAt: string;
  };
  signInAttempts: { key: string; failures: number; lastAt: string };
  tenants: {
    id: string;
    name: string;
    currency: string;
    currencyDigits: number;
    timeZone: string;
    modules: Json;
    workingDays: Json;
    offlineSellingEnabled: Flag;
    receiptHeader: string;
    receiptFooter: string;
    catalogueRevision: number;
  };
  memberships: {
    id: string;
    userId: string;
    tenantId: string;
    kind: Membership['kind'];
    role: string;
    /** Permissions beyond the role's. */
    grants: Json;
    locationIds: Json | null;
  };
  answers: {
    membershipId: string;
    key: string;
    fingerprint: string;
    body: Json;
    createdAt: string;
  };
  files: { id: string; tenantId: string; createdAt: string; bytes: Buffer };
  locations: {
    id: string;
    tenantId: string;
    name: string;
    type: 'store' | 'warehouse';
    /** Order of creation within the business. */
    number: number;
  };
  customers: {
    id: string;
    tenantId: string;
    name: string;
    email: string | null;
    search: string;
    archivedAt: string | null;
  };
  products: {
    id: string;
    tenantId: string;
    sku: string;
    barcode: string | null;
    name: string;
    price: number;
    taxRate: string;
    comboItems: Json;
    tracking: Product['tracking'];
    category: Product['category'];
    archived: Flag;
    search: string;
    revision: number;
  };
  stockMovements: {
    tenantId: string;
    locationId: string;
    productId: string;
    /** A change, except for a `count`, where it is the quantity found. */
    milli: number;
    kind: string;
    sourceId: string;
    at: string;
  };
  stockLevels: {
    tenantId: string;
    locationId: string;
    productId: string;
    milli: number;
    countedAt: string | null;
  };
  registers: {
    id: string;
    tenantId: string;
    locationId: string;
    name: string;
    number: number;
    offlineEnabled: Flag;
    allocationsRequired: Flag;
    maxSaleAmount: number | null;
    maxOfflineTotal: number | null;
  };
  allocationOverrides: { registerId: string; productId: string; milli: number };
  shifts: {
    id: string;
    tenantId: string;
    registerId: string;
    registerName: string;
    locationId: string;
    number: number;
    code: string;
    cashierId: string;
    cashierName: string;
    deviceId: string;
    status: ShiftSummary['status'];
    preparedAt: string;
    offlineExpiresAt: string;
    openingFloat: number;
    offlineAllowed: Flag;
    discountsAllowed: Flag;
    allocationsRequired: Flag;
    maxSaleAmount: number | null;
    maxOfflineTotal: number | null;
    offlineTotal: number;
    lastSyncAt: string;
    unsyncedCount: number;
    closedAt: string | null;
    countedCash: number | null;
    expectedAtClose: number | null;
    forcedBy: string | null;
    forcedReason: string | null;
  };
  allocations: {
    tenantId: string;
    shiftId: string;
    productId: string;
    milli: number;
    usedMilli: number;
  };
  sales: {
    id: string;
    tenantId: string;
    shiftId: string;
    locationId: string;
    cashierId: string;
    cashierName: string;
    /** The user who uploaded it, who may be a manager. */
    sentBy: string;
    sequence: number;
    receiptNumber: string;
    fingerprint: string;
    lines: Json;
    payments: Json;
    customerId: string | null;
    total: number;
    change: number;
    tax: number;
    discount: number;
    cash: number;
    mobileMoney: number;
    credit: number;
    createdOffline: Flag;
    createdAt: string;
    receivedAt: string;
    status: Sale['status'];
    reason: Json | null;
    /** Separated by spaces. */
    flags: string;
    review: 'waiting' | 'done' | null;
    resolution: Json | null;
    search: string;
  };
  saleReferences: { tenantId: string; reference: string; saleId: string };
  cancellations: {
    id: string;
    tenantId: string;
    shiftId: string;
    sequence: number;
    cause: 'cancelled' | 'refused';
    createdAt: string;
  };
  cashMovements: {
    id: string;
    tenantId: string;
    shiftId: string;
    direction: 'in' | 'out';
    amount: number;
    reason: string;
    late: Flag;
    createdAt: string;
  };
  paybacks: Omit<Payback, 'lines' | 'restocked'> & {
    tenantId: string;
    lines: Json;
    restocked: Flag;
  };
  strayRecords: {
    id: string;
    tenantId: string;
    fingerprint: string;
    recordId: string;
    reason: Json;
    contents: Json;
    sentBy: string;
    receivedAt: string;
    review: 'waiting' | 'done';
    resolution: Json | null;
  };
}

export type Row<Table extends keyof Tables> = Tables[Table];
