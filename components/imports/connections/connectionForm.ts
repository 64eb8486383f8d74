import { kebabCase } from 'es-toolkit';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import {
  connectionUrlSchema,
  createConnectionSchema,
  DEFAULT_INTERVAL_MINUTES,
  type Connection,
  type ConnectionAccess,
  type CreateConnection,
  type Credentials,
} from '@/domain/imports/connections';
import { notationSchema } from '@/domain/imports/sourceErrors';

const fieldsSchema = createConnectionSchema
  .pick({
    type: true,
    name: true,
    code: true,
    channel: true,
    fulfillmentMethod: true,
    fulfillmentLocationId: true,
  })
  .extend({
    url: z.string().trim(),
    /** `stored` keeps the credentials of the connection that is being edited. */
    authentication: z.enum(['stored', 'none', 'keys', 'password', 'token']),
    credentials: z.record(z.string(), z.string().trim()),
    intervalMinutes: z.string(),
    dateOrder: notationSchema.shape.dateOrder.nullable(),
    decimalSeparator: notationSchema.shape.decimalSeparator.nullable(),
  });
export type ConnectionFormValues = z.infer<typeof fieldsSchema>;
export type ConnectionForm = UseFormReturn<ConnectionFormValues>;

export function getCredentialFields({
  type,
  authentication,
}: Pick<ConnectionFormValues, 'type' | 'authentication'>): (keyof Credentials)[] {
  if (type === 'file' || authentication === 'stored') return [];
  if (type === 'woocommerce') return ['consumerKey', 'consumerSecret'];
  if (authentication === 'password') return ['username', 'password'];
  return authentication === 'token' ? ['token'] : [];
}

export const connectionFormSchema = fieldsSchema.superRefine(
  (values, context) => {
    if (values.type !== 'file' && !connectionUrlSchema.safeParse(values.url).success) {
      context.addIssue({ code: 'custom', path: ['url'], params: { code: 'invalid_url' } });
    }
    for (const field of getCredentialFields(values)) {
      // Some feeds take an API key as the username, with an empty password.
      if (field !== 'password' && !values.credentials[field]) {
        context.addIssue({ code: 'custom', path: ['credentials', field], params: { code: 'required' } });
      }
    }
  },
  // A step is validated while the fields of later steps are still empty.
  { when: () => true },
);

export function getDefaultValues(
  connection: Connection | undefined,
  defaultLocationId: string | null,
): ConnectionFormValues {
  return {
    type: connection?.type ?? 'woocommerce',
    name: connection?.name ?? '',
    code: connection?.code ?? '',
    channel: connection?.channel ?? 'web',
    fulfillmentMethod: connection?.fulfillmentMethod ?? 'carrier',
    fulfillmentLocationId: connection?.fulfillmentLocationId ?? defaultLocationId ?? '',
    url: connection?.url ?? '',
    authentication: connection?.hasCredentials ? 'stored' : 'none',
    credentials: { consumerKey: '', consumerSecret: '', username: '', password: '', token: '' },
    intervalMinutes: String(connection ? (connection.intervalMinutes ?? 0) : DEFAULT_INTERVAL_MINUTES),
    dateOrder: connection?.notation.dateOrder ?? null,
    decimalSeparator: connection?.notation.decimalSeparator ?? null,
  };
}

export function suggestCode(name: string): string {
  return kebabCase(name)
    .replace(/[^\w-]/g, '')
    .slice(0, 30);
}

/** An unchanged `url` is omitted, because the displayed one lacks the stored query string. */
function getAccess(values: ConnectionFormValues, connection: Connection | undefined): ConnectionAccess {
  if (values.type === 'file') return {};
  const isUnreadable = connection?.lastRunSummary?.errors.some(
    (error) => error.code === 'credentials_unreadable',
  );
  const url = values.url === connection?.url && !isUnreadable ? undefined : values.url;
  if (values.authentication === 'stored') return { url };
  const entries = getCredentialFields(values).map(
    (field) => [field, values.credentials[field] || undefined] as const,
  );
  return { url, credentials: entries.length > 0 ? Object.fromEntries(entries) : null };
}

export function convertToRequest(
  values: ConnectionFormValues,
  connection: Connection | undefined,
): CreateConnection {
  const { type, name, code, channel, fulfillmentMethod, fulfillmentLocationId } = values;
  return {
    type,
    name,
    code,
    channel,
    fulfillmentMethod,
    fulfillmentLocationId,
    ...getAccess(values, connection),
    intervalMinutes: (type !== 'file' && Number(values.intervalMinutes)) || null,
    notation: {
      dateOrder: values.dateOrder ?? undefined,
      decimalSeparator: values.decimalSeparator ?? undefined,
    },
  };
}
