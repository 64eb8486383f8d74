import { createServerClock } from '@/lib/outbox/serverClock';
import { deviceStorage } from '@/lib/storage/deviceStorage';

export const serverClock = createServerClock(deviceStorage, () => Date.now());
