import { readFileSync } from 'node:fs';

import { deliveryEndpoints } from '@/domain/deliveries/endpoints';
import { dispatchEndpoints } from '@/domain/dispatch/endpoints';
import { inventoryEndpoints } from '@/domain/inventory/endpoints';
import { transferEndpoints } from '@/domain/inventory/transferEndpoints';
import { purchasingEndpoints } from '@/domain/purchasing/endpoints';
import { returnEndpoints } from '@/domain/returns/endpoints';
import { todoEndpoints } from '@/domain/todos/endpoints';
import type { UntypedOutboxCommand } from '@/lib/outbox/defineOutboxCommand';

import { TEST_PHOTO_PATH } from '../helpers/deliveries';

const photo = new Blob([readFileSync(TEST_PHOTO_PATH)], { type: 'image/jpeg' });
const fileStore = {
  readFile: async () => ({ name: 'photo.jpg', byteCount: photo.size, content: photo }),
  deleteFile: async () => undefined,
};

/** The commands of `store/commands`, without their cache updates, which need React Native. */
export const simulatedCommands: UntypedOutboxCommand[] = [
  deliveryEndpoints.startRoute,
  deliveryEndpoints.checkInStop,
  deliveryEndpoints.signStop,
  deliveryEndpoints.failStop,
  deliveryEndpoints.uploadStopPhoto,
  dispatchEndpoints.confirmDispatch,
  inventoryEndpoints.createCount,
  inventoryEndpoints.createAdjustment,
  inventoryEndpoints.createCounterSale,
  transferEndpoints.receiveTransfer,
  purchasingEndpoints.createReceipt,
  returnEndpoints.checkInReturn,
  todoEndpoints.createTodo,
  todoEndpoints.updateTodo,
  todoEndpoints.deleteTodo,
].map((endpoint) => ({ endpoint, entityTypes: [], fileStore }));
