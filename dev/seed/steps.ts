import { seedAddressPositions } from './addressPositions';
import { seedRoutes } from './deliveries';
import { seedConnections, seedFeedOrders } from './imports';
import { seedStockHistory, seedTransfer } from './inventory';
import { markOlderNotificationsRead } from './notifications';
import { seedBackorder, seedCarriers, seedLowStockOrder, seedWaitingOrders } from './orders';
import { seedPickLists } from './picking';
import { seedExpectedDeliveries, seedPurchasingHistory } from './purchasing';
import { seedReportHistory } from './reportHistory';
import { seedReturns } from './returns';
import type { SeedContext } from './seedContext';
import { seedStocktake } from './stocktakes';

export type SeedStep = (seed: SeedContext) => Promise<void>;

/** Run once, after the company is created. */
export const initialSteps: SeedStep[] = [
  seedAddressPositions,
  seedReportHistory,
  seedStockHistory,
  seedPurchasingHistory,
  seedCarriers,
  seedBackorder,
  seedLowStockOrder,
  seedConnections,
  seedStocktake,
];

/** Run at the first start of each business day, so that every role has work waiting. */
export const dailySteps: SeedStep[] = [
  seedRoutes,
  seedWaitingOrders,
  seedPickLists,
  seedTransfer,
  seedReturns,
  seedExpectedDeliveries,
  seedFeedOrders,
  markOlderNotificationsRead,
];
