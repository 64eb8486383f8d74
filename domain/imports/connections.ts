import { z } from 'zod';

import { listQuerySchema } from '@/domain/api/pagination';
import { createRequiredTextSchema, idSchema, nameSchema, versionSchema } from '@/domain/common/schemas';
import { channelSchema, fulfillmentMethodSchema } from '@/domain/orders/schemas';

import { notationSchema } from './sourceErrors';
import { importProblemSchema, importSummarySchema } from './summary';

export const DEFAULT_INTERVAL_MINUTES = 15;

const connectionTypeSchema = z.enum(['file', 'feed', 'woocommerce']);
export type ConnectionType = z.infer<typeof connectionTypeSchema>;

export const connectionSchema = z.object({
  id: z.string(),
  code: z.string(),
  name: z.string(),
  type: connectionTypeSchema,
  channel: channelSchema,
  fulfillmentMethod: fulfillmentMethodSchema,
  fulfillmentLocationId: z.string(),
  /** Without its user information and query string, which can hold a secret. */
  url: z.string().nullable(),
  hasCredentials: z.boolean(),
  /** How a feed writes the dates and numbers that can be read in two ways. */
  notation: notationSchema,
  /** Null when orders are fetched only on request. */
  intervalMinutes: z.int().nullable(),
  isPaused: z.boolean(),
  isWriteBackEnabled: z.boolean(),
  lastRunAt: z.string().nullable(),
  lastRunSummary: importSummarySchema.nullable(),
  version: z.int(),
});
export type Connection = z.infer<typeof connectionSchema>;

/** What a user who imports orders, but does not manage connections, may read. */
export const orderSourceSchema = connectionSchema.pick({ id: true, name: true, type: true });
export type OrderSource = z.infer<typeof orderSourceSchema>;

const secretSchema = createRequiredTextSchema(2_000).optional();

/** A WooCommerce shop takes the consumer pair. A feed takes a username and password, or a token. */
const credentialsSchema = z.strictObject({
  consumerKey: secretSchema,
  consumerSecret: secretSchema,
  username: secretSchema,
  password: secretSchema,
  token: secretSchema,
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const connectionUrlSchema = createRequiredTextSchema(2_000).refine(
  (url) => z.url({ protocol: /^https?$/ }).safeParse(url).success,
  { params: { code: 'invalid_url' } },
);

const accessSchema = z.object({
  url: connectionUrlSchema.nullish(),
  credentials: credentialsSchema.nullish(),
});
export type ConnectionAccess = z.infer<typeof accessSchema>;

/** Returns the dotted paths of the fields that a connection of `type` requires and `access` lacks. */
export function getMissingAccessFields(
  type: ConnectionType,
  { url, credentials }: ConnectionAccess,
): string[] {
  const isRequiredByField = {
    url: type !== 'file' && !url,
    'credentials.consumerKey': type === 'woocommerce' && !credentials?.consumerKey,
    'credentials.consumerSecret': type === 'woocommerce' && !credentials?.consumerSecret,
    'credentials.username': type === 'feed' && Boolean(credentials?.password) && !credentials?.username,
  };
  return Object.entries(isRequiredByField).flatMap(([field, isRequired]) => (isRequired ? field : []));
}

export const createConnectionSchema = accessSchema.extend({
  /** The prefix of each order's `externalRef`, so it has no colon and never changes. */
  code: createRequiredTextSchema(60).refine((code) => /^[\w.-]*$/.test(code), {
    params: { code: 'invalid_connection_code' },
  }),
  name: nameSchema,
  type: connectionTypeSchema,
  channel: channelSchema,
  fulfillmentMethod: fulfillmentMethodSchema,
  fulfillmentLocationId: idSchema,
  notation: notationSchema.optional(),
  intervalMinutes: z.int().min(1).max(1_440).nullish(),
});
export type CreateConnection = z.infer<typeof createConnectionSchema>;

/** An omitted field is left unchanged. Null `credentials` removes the stored ones. */
export const updateConnectionSchema = createConnectionSchema
  .omit({ code: true, type: true, channel: true })
  .extend({ isPaused: z.boolean(), isWriteBackEnabled: z.boolean() })
  .partial()
  .extend({ version: versionSchema });
export type UpdateConnection = z.infer<typeof updateConnectionSchema>;

/** With `connectionId`, an omitted `url` or `credentials` is that connection's. */
export const testConnectionSchema = createConnectionSchema
  .pick({ type: true, url: true, credentials: true, notation: true })
  .extend({ connectionId: idSchema.optional() });
export type TestConnection = z.infer<typeof testConnectionSchema>;

/** The defaults of the connection that the first file of a format creates. */
export const firstFileSchema = createConnectionSchema
  .pick({ fulfillmentMethod: true, fulfillmentLocationId: true })
  .extend(notationSchema.shape);
export type FirstFile = z.infer<typeof firstFileSchema>;

export const sourceOutcomeSchema = z.enum(['imported', 'skipped', 'failed']);
export type SourceOutcome = z.infer<typeof sourceOutcomeSchema>;

export const sourceOrderQuerySchema = listQuerySchema.extend({
  outcome: sourceOutcomeSchema.default('imported'),
});
export type SourceOrderQuery = z.infer<typeof sourceOrderQuerySchema>;

/** The latest state of one order at its source. */
export const sourceOrderRecordSchema = z.object({
  sourceId: z.string(),
  sourceNumber: z.string(),
  orderId: z.string().nullable(),
  skipReason: z.string().nullable(),
  /** Why the order could not be read. */
  problem: importProblemSchema.nullable(),
  /** Why the last write-back failed. */
  writeBackProblem: importProblemSchema.nullable(),
  updatedAt: z.string(),
});
export type SourceOrderRecord = z.infer<typeof sourceOrderRecordSchema>;
