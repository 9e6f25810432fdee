import { OF_TENANT, type Builder } from './builder';

const OF_USER = { columns: ['userId' as const], table: 'users', key: ['id'] };
const OF_SHIFT = {
  columns: ['tenantId' as const, 'shiftId' as const],
  table: 'shifts',
  key: ['tenantId', 'id'],
};
const REVIEWED = 'review is not null';

async function accounts({ table }: Builder): Promise<void> {
  await table('site', { id: 'int', epoch: 'text' }, { key: ['id'] });
  await table(
    'users',
    {
      id: 'text',
      email: 'text',
      displayName: 'text',
      passwordHash: 'text?',
      deviceLockEnabled: 'int',
      hideAmounts: 'int',
    },
    { key: ['id'], indexes: [{ columns: ['email'], unique: true }] },
  );
  await table(
    'sessions',
    {
      id: 'text',
      userId: 'text',
      tokenHash: 'text',
      deviceId: 'text',
      deviceName: 'text',
      createdAt: 'text',
      lastSeenAt: 'text',
    },
    {
      key: ['id'],
      references: [OF_USER],
      indexes: [{ columns: ['tokenHash'], unique: true }, { columns: ['userId', 'createdAt'] }],
    },
  );
  await table(
    'signInAttempts',
    { key: 'text', failures: 'int', lastAt: 'text' },
    { key: ['key'], indexes: [{ columns: ['lastAt'] }] },
  );
  await table(
    'tenants',
    {
      id: 'text',
      name: 'text',
      currency: 'text',
      currencyDigits: 'int',
      timeZone: 'text',
      modules: 'text',
      workingDays: 'text',
      offlineSellingEnabled: 'int',
      receiptHeader: 'text',
      receiptFooter: 'text',
      catalogueRevision: 'int',
    },
    { key: ['id'] },
  );
  await table(
    'memberships',
    {
      id: 'text',
      userId: 'text',
      tenantId: 'text',
      kind: 'text',
      role: 'text',
      grants: 'text',
      locationIds: 'text?',
    },
    {
      key: ['id'],
      references: [OF_USER, OF_TENANT],
      indexes: [
        { columns: ['userId', 'tenantId', 'kind'], unique: true },
        { columns: ['tenantId'] },
      ],
    },
  );
  await table(
    'answers',
    { membershipId: 'text', key: 'text', fingerprint: 'text', body: 'text', createdAt: 'text' },
    { key: ['membershipId', 'key'] },
  );
}

async function catalogue({ table }: Builder): Promise<void> {
  await table(
    'files',
    { id: 'text', tenantId: 'text', createdAt: 'text', bytes: 'bytes' },
    { key: ['id'], references: [OF_TENANT] },
  );
  await table(
    'locations',
    { id: 'text', tenantId: 'text', name: 'text', type: 'text', number: 'int' },
    {
      key: ['id'],
      references: [OF_TENANT],
      indexes: [{ columns: ['tenantId', 'number'], unique: true }],
    },
  );
  await table(
    'customers',
    {
      id: 'text',
      tenantId: 'text',
      name: 'text',
      email: 'text?',
      search: 'text',
      archivedAt: 'text?',
    },
    { key: ['id'], references: [OF_TENANT], indexes: [{ columns: ['tenantId', 'search', 'id'] }] },
  );
  await table(
    'products',
    {
      id: 'text',
      tenantId: 'text',
      sku: 'text',
      barcode: 'text?',
      name: 'text',
      price: 'int',
      taxRate: 'text',
      comboItems: 'text',
      tracking: 'text',
      category: 'text',
      archived: 'int',
      search: 'text',
      revision: 'int',
    },
    {
      key: ['id'],
      references: [OF_TENANT],
      checks: ['price >= 0'],
      indexes: [
        { columns: ['tenantId', 'sku'], unique: true },
        { columns: ['tenantId', 'revision'] },
        { columns: ['tenantId', 'search', 'id'] },
      ],
    },
  );
  await table(
    'stockMovements',
    {
      tenantId: 'text',
      locationId: 'text',
      productId: 'text',
      milli: 'int',
      kind: 'text',
      sourceId: 'text',
      at: 'text',
    },
    { indexes: [{ columns: ['productId', 'locationId', 'at'] }] },
  );
  await table(
    'stockLevels',
    { tenantId: 'text', locationId: 'text', productId: 'text', milli: 'int', countedAt: 'text?' },
    { key: ['productId', 'locationId'], indexes: [{ columns: ['locationId'] }] },
  );
}

async function shifts({ table }: Builder): Promise<void> {
  await table(
    'registers',
    {
      id: 'text',
      tenantId: 'text',
      locationId: 'text',
      name: 'text',
      number: 'int',
      offlineEnabled: 'int',
      allocationsRequired: 'int',
      maxSaleAmount: 'int?',
      maxOfflineTotal: 'int?',
    },
    {
      key: ['id'],
      references: [OF_TENANT, { columns: ['locationId'], table: 'locations', key: ['id'] }],
      indexes: [{ columns: ['tenantId', 'number'], unique: true }],
    },
  );
  await table(
    'allocationOverrides',
    { registerId: 'text', productId: 'text', milli: 'int' },
    { key: ['registerId', 'productId'] },
  );
  // Devices choose the ids of shifts and their records, so those are unique only within a business.
  await table(
    'shifts',
    {
      id: 'text',
      tenantId: 'text',
      registerId: 'text',
      registerName: 'text',
      locationId: 'text',
      number: 'int',
      code: 'text',
      cashierId: 'text',
      cashierName: 'text',
      deviceId: 'text',
      status: 'text',
      preparedAt: 'text',
      offlineExpiresAt: 'text',
      openingFloat: 'int',
      offlineAllowed: 'int',
      discountsAllowed: 'int',
      allocationsRequired: 'int',
      maxSaleAmount: 'int?',
      maxOfflineTotal: 'int?',
      offlineTotal: 'int',
      lastSyncAt: 'text',
      unsyncedCount: 'int',
      closedAt: 'text?',
      countedCash: 'int?',
      expectedAtClose: 'int?',
      forcedBy: 'text?',
      forcedReason: 'text?',
    },
    {
      key: ['tenantId', 'id'],
      references: [OF_TENANT, { columns: ['registerId'], table: 'registers', key: ['id'] }],
      checks: ['"maxOfflineTotal" is null or "offlineTotal" <= "maxOfflineTotal"'],
      indexes: [
        { columns: ['registerId'], unique: true, where: '"closedAt" is null' },
        { columns: ['registerId', 'number'], unique: true },
        { columns: ['tenantId', 'preparedAt', 'id'] },
        { columns: ['tenantId', 'cashierId', 'preparedAt', 'id'] },
        { columns: ['tenantId', 'locationId', 'preparedAt', 'id'] },
      ],
    },
  );
  await table(
    'allocations',
    { tenantId: 'text', shiftId: 'text', productId: 'text', milli: 'int', usedMilli: 'int' },
    {
      key: ['tenantId', 'shiftId', 'productId'],
      references: [OF_SHIFT],
      checks: ['"usedMilli" <= milli'],
    },
  );
  await table(
    'cancellations',
    {
      id: 'text',
      tenantId: 'text',
      shiftId: 'text',
      sequence: 'int',
      cause: 'text',
      createdAt: 'text',
    },
    {
      key: ['tenantId', 'id', 'shiftId'],
      references: [OF_SHIFT],
      indexes: [{ columns: ['tenantId', 'shiftId'] }],
    },
  );
  await table(
    'cashMovements',
    {
      id: 'text',
      tenantId: 'text',
      shiftId: 'text',
      direction: 'text',
      amount: 'int',
      reason: 'text',
      late: 'int',
      createdAt: 'text',
    },
    {
      key: ['tenantId', 'id'],
      references: [OF_SHIFT],
      checks: ['amount > 0'],
      indexes: [{ columns: ['tenantId', 'shiftId'] }],
    },
  );
}

async function sales({ table }: Builder): Promise<void> {
  await table(
    'sales',
    {
      id: 'text',
      tenantId: 'text',
      shiftId: 'text',
      locationId: 'text',
      cashierId: 'text',
      cashierName: 'text',
      sentBy: 'text',
      sequence: 'int',
      receiptNumber: 'text',
      fingerprint: 'text',
      payments: 'text',
      customerId: 'text?',
      total: 'int',
      change: 'int',
      tax: 'int',
      discount: 'int',
      cash: 'int',
      mobileMoney: 'int',
      credit: 'int',
      createdOffline: 'int',
      createdAt: 'text',
      receivedAt: 'text',
      status: 'text',
      reason: 'text?',
      flags: 'text',
      review: 'text?',
      resolution: 'text?',
      search: 'text',
      lines: 'text',
    },
    {
      key: ['tenantId', 'id'],
      references: [OF_SHIFT],
      indexes: [
        { columns: ['tenantId', 'createdAt', 'id'] },
        { columns: ['tenantId', 'shiftId', 'createdAt', 'id'] },
        { columns: ['tenantId', 'cashierId', 'createdAt', 'id'] },
        { columns: ['tenantId', 'locationId', 'createdAt', 'id'] },
        { columns: ['tenantId', 'review', 'createdAt', 'id'], where: REVIEWED },
        { columns: ['tenantId', 'shiftId', 'review', 'createdAt', 'id'], where: REVIEWED },
        { columns: ['tenantId', 'cashierId', 'review', 'createdAt', 'id'], where: REVIEWED },
        { columns: ['tenantId', 'locationId', 'review', 'createdAt', 'id'], where: REVIEWED },
      ],
    },
  );
  await table(
    'saleReferences',
    { tenantId: 'text', reference: 'text', saleId: 'text' },
    { key: ['tenantId', 'reference', 'saleId'] },
  );
  await table(
    'paybacks',
    {
      id: 'text',
      tenantId: 'text',
      saleId: 'text',
      shiftId: 'text',
      kind: 'text',
      lines: 'text',
      amount: 'int',
      cash: 'int',
      mobileMoney: 'int',
      reference: 'text?',
      reason: 'text',
      restocked: 'int',
      by: 'text',
      createdAt: 'text',
    },
    {
      key: ['id'],
      references: [
        OF_SHIFT,
        { columns: ['tenantId', 'saleId'], table: 'sales', key: ['tenantId', 'id'] },
      ],
      indexes: [
        { columns: ['tenantId', 'saleId'] },
        { columns: ['tenantId', 'shiftId'] },
        { columns: ['tenantId', 'createdAt'] },
      ],
    },
  );
  await table(
    'strayRecords',
    {
      id: 'text',
      tenantId: 'text',
      fingerprint: 'text',
      recordId: 'text',
      reason: 'text',
      contents: 'text',
      sentBy: 'text',
      receivedAt: 'text',
      review: 'text',
      resolution: 'text?',
    },
    {
      key: ['id'],
      references: [OF_TENANT],
      indexes: [
        { columns: ['tenantId', 'fingerprint'], unique: true },
        { columns: ['tenantId', 'recordId'] },
        { columns: ['tenantId', 'review', 'receivedAt', 'id'] },
      ],
    },
  );
}

export async function accountsAndTill(builder: Builder): Promise<void> {
  for (const part of [accounts, catalogue, shifts, sales]) await part(builder);
}
