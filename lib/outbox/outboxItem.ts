import { z } from 'zod';

import { problemSchema } from '@/domain/api/problems';

/** A release that changes the stored form must raise this and keep reading every earlier version. */
export const OUTBOX_SCHEMA_VERSION = 1;

const payloadSchema = z.object({
  params: z.record(z.string(), z.unknown()).optional(),
  body: z.record(z.string(), z.unknown()).optional(),
  /** For an upload endpoint: a stored file, which is read when the item is sent. */
  fileId: z.string().optional(),
});
export type OutboxPayload = z.infer<typeof payloadSchema>;

export const outboxItemSchema = z.object({
  schemaVersion: z.literal(OUTBOX_SCHEMA_VERSION),
  /** Also the idempotency key of every attempt. */
  id: z.string(),
  /** The user who did the work. */
  userId: z.string(),
  userName: z.string(),
  /** The user whose session sends the item: its author, or the manager who adopted it. */
  senderId: z.string(),
  /** Sorts the queue. It increases even when the clock is set back. */
  sequence: z.number(),
  /** The name of the endpoint. */
  action: z.string(),
  payload: payloadSchema,
  /** What was done, in the user's words. */
  title: z.string(),
  /** The app path of the record that the item is about. */
  link: z.string().nullable(),
  createdAt: z.string(),
  status: z.enum(['queued', 'rejected']),
  attempts: z.int(),
  /** Attempts that failed while the server was healthy. */
  failureCount: z.int(),
  lastError: z.string().nullable(),
  /** The server's answer to the last attempt, if it gave one. */
  problem: problemSchema.nullable(),
});
export type OutboxItem = z.infer<typeof outboxItemSchema>;

export type NewOutboxItem = Pick<OutboxItem, 'id' | 'action' | 'payload' | 'title' | 'link'>;
