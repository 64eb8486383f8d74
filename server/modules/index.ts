import type { Invariant } from '@/server/db/invariants';
import type { Route } from '@/server/http/route';
import type { JobHandler } from '@/server/jobs/job';

import { auditRoutes } from './audit/routes';
import { accountRoutes } from './auth/accountRoutes';
import { authJobHandlers } from './auth/jobs';
import { authRoutes } from './auth/routes';
import { companyRoutes } from './company/routes';
import { csvExportRoutes } from './csvExports/routes';
import { customerRoutes } from './customers/routes';
import { dashboardJobHandlers } from './dashboard/jobs';
import { dashboardRoutes } from './dashboard/routes';
import { deliveryInvariants } from './deliveries/invariants';
import { deliveryRoutes } from './deliveries/routes';
import { dispatchInvariants } from './dispatch/invariants';
import { dispatchJobHandlers } from './dispatch/jobs';
import { dispatchRoutes } from './dispatch/routes';
import { importInvariants } from './imports/invariants';
import { importJobHandlers } from './imports/jobs';
import { importRoutes } from './imports/routes';
import { incidentRoutes } from './incidents/routes';
import { inventoryInvariants } from './inventory/invariants';
import { inventoryJobHandlers } from './inventory/jobs';
import { inventoryRoutes } from './inventory/routes';
import { locationRoutes } from './locations/routes';
import { notificationJobHandlers } from './notifications/jobs';
import { notificationRoutes } from './notifications/routes';
import { orderInvariants } from './orders/invariants';
import { orderJobHandlers } from './orders/jobs';
import { orderRoutes } from './orders/routes';
import { pickingInvariants } from './picking/invariants';
import { pickingRoutes } from './picking/routes';
import { planningInvariants } from './planning/invariants';
import { planningJobHandlers } from './planning/jobs';
import { planningRoutes } from './planning/routes';
import { positionJobHandlers } from './positions/jobs';
import { printingRoutes } from './printing/routes';
import { purchasingInvariants } from './purchasing/invariants';
import { purchasingRoutes } from './purchasing/routes';
import { reportJobHandlers } from './reports/jobs';
import { reportRoutes } from './reports/routes';
import { returnInvariants } from './returns/invariants';
import { returnRoutes } from './returns/routes';
import { scanRoutes } from './scans/routes';
import { stocktakeInvariants } from './stocktakes/invariants';
import { stocktakeRoutes } from './stocktakes/routes';
import { syncJobHandlers } from './sync/jobs';
import { spreadsheetImportRoutes } from './spreadsheetImports/routes';
import { syncRoutes } from './sync/routes';
import { systemJobHandlers } from './system/jobs';
import { systemRoutes } from './system/routes';
import { todoRoutes } from './todos/routes';
import { userRoutes } from './users/routes';

export const routes: Route[] = [
  ...accountRoutes,
  ...auditRoutes,
  ...authRoutes,
  ...companyRoutes,
  ...csvExportRoutes,
  ...customerRoutes,
  ...dashboardRoutes,
  ...deliveryRoutes,
  ...dispatchRoutes,
  ...importRoutes,
  ...incidentRoutes,
  ...inventoryRoutes,
  ...locationRoutes,
  ...notificationRoutes,
  ...orderRoutes,
  ...pickingRoutes,
  ...planningRoutes,
  ...printingRoutes,
  ...purchasingRoutes,
  ...reportRoutes,
  ...returnRoutes,
  ...scanRoutes,
  ...spreadsheetImportRoutes,
  ...stocktakeRoutes,
  ...syncRoutes,
  ...systemRoutes,
  ...todoRoutes,
  ...userRoutes,
];

export const jobHandlers: JobHandler[] = [
  ...authJobHandlers,
  ...dashboardJobHandlers,
  ...dispatchJobHandlers,
  ...importJobHandlers,
  ...inventoryJobHandlers,
  ...notificationJobHandlers,
  ...orderJobHandlers,
  ...syncJobHandlers,
  ...planningJobHandlers,
  ...positionJobHandlers,
  ...reportJobHandlers,
  ...systemJobHandlers,
];

export const invariants: Invariant[] = [
  ...inventoryInvariants,
  ...stocktakeInvariants,
  ...orderInvariants,
  ...pickingInvariants,
  ...dispatchInvariants,
  ...purchasingInvariants,
  ...returnInvariants,
  ...deliveryInvariants,
  ...planningInvariants,
  ...importInvariants,
];
