import { approvalRoutes } from '../approvals/routes';
import { authRoutes } from '../auth/routes';
import { captureRoutes } from '../captures/routes';
import { catalogueRoutes } from '../catalogue/routes';
import { invoiceRoutes } from '../invoices/routes';
import { leaveRoutes } from '../leave/routes';
import { payrollRoutes } from '../payroll/routes';
import { peopleRoutes } from '../people/routes';
import { salesRoutes } from '../sales/routes';
import { shiftRoutes } from '../shifts/routes';
import { warehouseRoutes } from '../warehouse/routes';

import type { Route } from './route';

export const ROUTES: Route[] = [
  ...authRoutes,
  ...catalogueRoutes,
  ...shiftRoutes,
  ...salesRoutes,
  ...invoiceRoutes,
  ...warehouseRoutes,
  ...captureRoutes,
  ...approvalRoutes,
  ...peopleRoutes,
  ...leaveRoutes,
  ...payrollRoutes,
];
