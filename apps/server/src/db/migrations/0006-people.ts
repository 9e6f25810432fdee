import { OF_TENANT, type Builder } from './builder';

const OF_EMPLOYEE = { columns: ['employeeId' as const], table: 'employees', key: ['id'] };
const OF_APPROVAL = { columns: ['id' as const], table: 'approvals', key: ['id'] };

async function requests({ table }: Builder): Promise<void> {
  await table(
    'approvals',
    {
      id: 'text',
      tenantId: 'text',
      type: 'text',
      status: 'text',
      summary: 'text',
      amount: 'int?',
      note: 'text',
      requestedBy: 'text',
      requestedByName: 'text',
      createdAt: 'text',
      decidedBy: 'text?',
      decidedByName: 'text?',
      decidedAt: 'text?',
      comment: 'text?',
    },
    {
      key: ['id'],
      references: [OF_TENANT],
      indexes: [
        { columns: ['tenantId', 'type', 'createdAt', 'id'] },
        { columns: ['tenantId', 'type', 'status', 'createdAt', 'id'] },
      ],
    },
  );
  await table(
    'profileChanges',
    { id: 'text', employeeId: 'text', field: 'text', oldValue: 'text?', newValue: 'text' },
    {
      key: ['id'],
      references: [OF_APPROVAL, OF_EMPLOYEE],
      indexes: [{ columns: ['employeeId', 'id'] }],
    },
  );
  await table(
    'leaveBalances',
    { employeeId: 'text', type: 'text', milli: 'int' },
    { key: ['employeeId', 'type'], references: [OF_EMPLOYEE], checks: ['milli >= 0'] },
  );
  await table(
    'leaveRequests',
    { id: 'text', employeeId: 'text', type: 'text', start: 'text', end: 'text', milli: 'int' },
    {
      key: ['id'],
      references: [OF_APPROVAL, OF_EMPLOYEE],
      indexes: [{ columns: ['employeeId', 'start', 'id'] }],
    },
  );
}

async function payroll({ table }: Builder): Promise<void> {
  const totals = { gross: 'int', deducted: 'int', net: 'int' } as const;
  await table(
    'payRuns',
    {
      id: 'text',
      tenantId: 'text',
      period: 'text',
      status: 'text',
      payslipCount: 'int',
      ...totals,
      createdAt: 'text',
      approvedAt: 'text?',
      approvedByName: 'text?',
      paidAt: 'text?',
    },
    {
      key: ['id'],
      references: [OF_TENANT],
      indexes: [
        { columns: ['tenantId', 'period'], unique: true },
        { columns: ['tenantId', 'createdAt', 'id'] },
        { columns: ['tenantId', 'status', 'createdAt', 'id'] },
      ],
    },
  );
  await table(
    'payslips',
    {
      id: 'text',
      tenantId: 'text',
      payRunId: 'text',
      employeeId: 'text',
      employeeName: 'text',
      position: 'text',
      staffNumber: 'text?',
      search: 'text',
      earnings: 'text',
      deductions: 'text',
      ...totals,
      createdAt: 'text',
    },
    {
      key: ['id'],
      references: [OF_EMPLOYEE, { columns: ['payRunId'], table: 'payRuns', key: ['id'] }],
      checks: ['net >= 0', 'net = gross - deducted'],
      indexes: [
        { columns: ['payRunId', 'employeeId'], unique: true },
        { columns: ['payRunId', 'search', 'id'] },
        { columns: ['employeeId', 'createdAt', 'id'] },
      ],
    },
  );
  await table(
    'payrollQueries',
    {
      id: 'text',
      tenantId: 'text',
      payslipId: 'text',
      message: 'text',
      status: 'text',
      reply: 'text?',
      createdAt: 'text',
      answeredAt: 'text?',
    },
    {
      key: ['id'],
      references: [{ columns: ['payslipId'], table: 'payslips', key: ['id'] }],
      indexes: [
        { columns: ['payslipId'] },
        { columns: ['tenantId', 'createdAt', 'id'] },
        { columns: ['tenantId', 'status', 'createdAt', 'id'] },
      ],
    },
  );
}

async function workplace({ table }: Builder): Promise<void> {
  await table(
    'staffDocuments',
    {
      id: 'text',
      tenantId: 'text',
      audience: 'text',
      title: 'text',
      fileId: 'text',
      size: 'int',
      shared: 'int',
      createdAt: 'text',
    },
    {
      key: ['id'],
      references: [OF_TENANT, { columns: ['fileId'], table: 'files', key: ['id'] }],
      indexes: [
        { columns: ['tenantId', 'createdAt', 'id'] },
        { columns: ['tenantId', 'audience', 'createdAt', 'id'] },
        { columns: ['fileId'] },
      ],
    },
  );
  await table(
    'tasks',
    {
      id: 'text',
      tenantId: 'text',
      assigneeId: 'text',
      title: 'text',
      dueDate: 'text?',
      status: 'text',
      rank: 'text',
      createdAt: 'text',
      doneAt: 'text?',
    },
    {
      key: ['id'],
      references: [{ columns: ['assigneeId'], table: 'employees', key: ['id'] }],
      indexes: [
        { columns: ['tenantId', 'rank', 'id'] },
        { columns: ['tenantId', 'assigneeId', 'rank', 'id'] },
      ],
    },
  );
  await table(
    'notifications',
    {
      id: 'text',
      employeeId: 'text',
      title: 'text',
      subjectType: 'text',
      subjectId: 'text',
      createdAt: 'text',
      readAt: 'text?',
    },
    {
      key: ['id'],
      references: [OF_EMPLOYEE],
      indexes: [
        { columns: ['employeeId', 'createdAt', 'id'] },
        { columns: ['employeeId', 'readAt'] },
        { columns: ['subjectId'] },
      ],
    },
  );
}

export async function people(builder: Builder): Promise<void> {
  await builder.table(
    'employees',
    {
      id: 'text',
      tenantId: 'text',
      userId: 'text?',
      name: 'text',
      position: 'text',
      staffNumber: 'text?',
      startedOn: 'text?',
      phone: 'text?',
      email: 'text?',
      address: 'text?',
      emergencyContact: 'text?',
      payAccount: 'text?',
      search: 'text',
    },
    {
      key: ['id'],
      references: [OF_TENANT, { columns: ['userId'], table: 'users', key: ['id'] }],
      indexes: [
        { columns: ['tenantId', 'userId'], unique: true },
        { columns: ['tenantId', 'staffNumber'], unique: true },
        { columns: ['tenantId', 'search', 'id'] },
      ],
    },
  );
  await requests(builder);
  await payroll(builder);
  await workplace(builder);
}
