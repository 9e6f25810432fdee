import { authRoutes } from '../auth/routes';
import { catalogueRoutes } from '../catalogue/routes';
import { salesRoutes } from '../sales/routes';
import { shiftRoutes } from '../shifts/routes';

import type { Route } from './route';

export const ROUTES: Route[] = [...authRoutes, ...catalogueRoutes, ...shiftRoutes, ...salesRoutes];
