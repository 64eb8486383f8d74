import type { Endpoint } from '@/domain/api/endpoint';
import { deliveryEndpoints } from '@/domain/deliveries/endpoints';
import { dispatchEndpoints } from '@/domain/dispatch/endpoints';
import { binEndpoints } from '@/domain/inventory/binEndpoints';
import { inventoryEndpoints } from '@/domain/inventory/endpoints';
import { transferEndpoints } from '@/domain/inventory/transferEndpoints';
import { pickingEndpoints } from '@/domain/picking/endpoints';
import { purchasingEndpoints } from '@/domain/purchasing/endpoints';
import { returnEndpoints } from '@/domain/returns/endpoints';
import { stocktakeEndpoints } from '@/domain/stocktakes/endpoints';
import { todoEndpoints } from '@/domain/todos/endpoints';

/** The commands that a device sends through its outbox. */
export const queueableEndpoints: readonly Endpoint[] = [
  deliveryEndpoints.startRoute,
  deliveryEndpoints.checkInStop,
  deliveryEndpoints.signStop,
  deliveryEndpoints.failStop,
  deliveryEndpoints.uploadStopPhoto,
  dispatchEndpoints.confirmDispatch,
  inventoryEndpoints.createCount,
  inventoryEndpoints.createAdjustment,
  inventoryEndpoints.createCounterSale,
  binEndpoints.assignBin,
  transferEndpoints.receiveTransfer,
  pickingEndpoints.recordPicks,
  purchasingEndpoints.createReceipt,
  returnEndpoints.checkInReturn,
  stocktakeEndpoints.addStocktakeCounts,
  stocktakeEndpoints.correctStocktakeCount,
  todoEndpoints.createTodo,
  todoEndpoints.updateTodo,
  todoEndpoints.deleteTodo,
];
