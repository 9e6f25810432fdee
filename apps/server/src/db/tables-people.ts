import type {
  Approval,
  Employee,
  LeaveType,
  PayRun,
  Payslip,
  PayrollQuery,
  ProfileChange,
  StaffNotification,
  Task,
} from '@companion/core';

export interface PeopleTables {
  employees: Employee & { search: string };
  /** The one home of every request's status. A leave request or profile change shares its id. */
  approvals: Approval;
  profileChanges: Pick<ProfileChange, 'id' | 'employeeId' | 'field' | 'oldValue' | 'newValue'>;
  /** Thousandths of a day not yet taken. Pending requests are still in it. */
  leaveBalances: { employeeId: string; type: LeaveType; milli: number };
  leaveRequests: {
    id: string;
    employeeId: string;
    type: LeaveType;
    start: string;
    end: string;
    milli: number;
  };
  payRuns: PayRun;
  /** Keeps its own copy of the employee's name and position. The lines are JSON. */
  payslips: Omit<Payslip, 'period' | 'status' | 'earnings' | 'deductions'> & {
    tenantId: string;
    earnings: string;
    deductions: string;
    search: string;
    createdAt: string;
  };
  payrollQueries: Omit<PayrollQuery, 'employeeName' | 'period'> & { tenantId: string };
  staffDocuments: {
    id: string;
    tenantId: string;
    /** An employee's id, or `all`. */
    audience: string;
    title: string;
    fileId: string;
    size: number;
    shared: 0 | 1;
    createdAt: string;
  };
  tasks: Omit<Task, 'assigneeName'> & { tenantId: string; rank: string };
  notifications: StaffNotification & { employeeId: string };
}
