import { readFileSync } from 'node:fs';

import { queueableEndpoints } from '@/domain/sync/queueableEndpoints';
import type { UntypedOutboxCommand } from '@/lib/outbox/defineOutboxCommand';

import { TEST_PHOTO_PATH } from '../helpers/deliveries';

const photo = new Blob([readFileSync(TEST_PHOTO_PATH)], { type: 'image/jpeg' });
const fileStore = {
  readFile: async () => ({ name: 'photo.jpg', byteCount: photo.size, content: photo }),
  deleteFile: async () => undefined,
};

/** The commands of `store/commands`, without their cache updates, which need React Native. */
export const simulatedCommands: UntypedOutboxCommand[] = queueableEndpoints.map((endpoint) => ({
  endpoint,
  entityTypes: [],
  fileStore,
}));
