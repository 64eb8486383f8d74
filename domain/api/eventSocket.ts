import { z } from 'zod';

import { notificationSchema } from '@/domain/notifications/schemas';

import { changeEventSchema, entityTypeSchema } from './changeEvents';

/** Relative to `/api`. */
export const EVENT_SOCKET_PATH = '/events';

/** Shorter than the 60-second idle timeout of common proxies. */
export const HEARTBEAT_INTERVAL_MS = 45_000;

export const closeCodes = { goingAway: 1001, tryAgainLater: 1013, unauthenticated: 4401 } as const;

/** The client's first and only message. */
export const socketCredentialsSchema = z.object({
  token: z.string(),
  /** How long the client has been without events. Without it, every entity type counts as changed. */
  disconnectedMs: z.number().default(Infinity),
});

export const socketMessageSchema = z.discriminatedUnion('type', [
  /** `entityTypes` may have changed within `disconnectedMs`. Every later change is forwarded. */
  z.object({ type: z.literal('ready'), entityTypes: z.array(entityTypeSchema) }),
  z.object({ type: z.literal('heartbeat') }),
  /** `refetchGapMs` is the mean time that a client should leave between two refetches of one list. */
  z.object({
    type: z.literal('changes'),
    events: z.array(changeEventSchema),
    refetchGapMs: z.number().optional(),
  }),
  z.object({ type: z.literal('notifications'), notifications: z.array(notificationSchema) }),
]);
export type SocketMessage = z.infer<typeof socketMessageSchema>;
