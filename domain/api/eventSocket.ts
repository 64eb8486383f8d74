import { z } from 'zod';

import { notificationSchema } from '@/domain/notifications/schemas';

import { changeEventSchema } from './changeEvents';

/** Relative to `/api`. */
export const EVENT_SOCKET_PATH = '/events';

/** Shorter than the 60-second idle timeout of common proxies. */
export const HEARTBEAT_INTERVAL_MS = 45_000;

export const closeCodes = { goingAway: 1001, tryAgainLater: 1013, unauthenticated: 4401 } as const;

/** The client's first and only message. */
export const socketCredentialsSchema = z.object({ token: z.string() });

export const socketMessageSchema = z.discriminatedUnion('type', [
  /** Every later change is forwarded, so the client refetches what it may have missed. */
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('heartbeat') }),
  z.object({ type: z.literal('changes'), events: z.array(changeEventSchema) }),
  z.object({ type: z.literal('notifications'), notifications: z.array(notificationSchema) }),
]);
export type SocketMessage = z.infer<typeof socketMessageSchema>;
