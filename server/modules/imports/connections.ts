import { eq, sql } from 'drizzle-orm';

import { validateVersion } from '@/domain/api/problems';
import {
  DEFAULT_INTERVAL_MINUTES,
  type ConnectionType,
  type CreateConnection,
  type FirstFile,
  type UpdateConnection,
} from '@/domain/imports/connections';
import { getOnlyRow } from '@/server/db/statements';
import type { Transaction } from '@/server/db/transaction';
import { assertNoViolation, ProblemError, requireRecord } from '@/server/http/problems';
import type { OrderFile } from '@/server/integrations/orderFiles/readOrderFile';
import { recordAuditEntry, recordFieldChanges } from '@/server/modules/audit/service';

import { encryptAccess, resolveAccess } from './access';
import { resolveImportIncidents } from './incidents';
import { connections, type ConnectionRow } from './tables';

const PLAIN_FILE_CONNECTION = { code: 'order-file', name: 'Order files', channel: 'web' } as const;

const connectionsByFormat: Record<OrderFile['format'], Pick<ConnectionRow, 'code' | 'name' | 'channel'>> = {
  shopify: { code: 'shopify-file', name: 'Shopify', channel: 'web' },
  amazon: { code: 'amazon-file', name: 'Amazon', channel: 'marketplace' },
  ebay: { code: 'ebay-file', name: 'eBay', channel: 'marketplace' },
  etsy: { code: 'etsy-file', name: 'Etsy', channel: 'marketplace' },
  plain_table: PLAIN_FILE_CONNECTION,
  plain_json: PLAIN_FILE_CONNECTION,
};

const AUDITED_FIELDS = [
  'name',
  'type',
  'channel',
  'url',
  'fulfillmentMethod',
  'fulfillmentLocationId',
  'intervalMinutes',
  'isPaused',
  'isWriteBackEnabled',
] as const;

export function assertConnectionType(
  { type }: { type: ConnectionType },
  ...supportedTypes: ConnectionType[]
): void {
  if (supportedTypes.includes(type)) return;
  throw new ProblemError({
    code: 'unsupported_connection_type',
    detail: `expected connection type ${supportedTypes.join(' or ')}, received ${type}`,
  });
}

/** Returns the id of the new connection. */
export async function createConnection(
  tx: Transaction,
  secretKey: string,
  { url, credentials, ...fields }: CreateConnection,
): Promise<string> {
  const accessColumns = encryptAccess(secretKey, resolveAccess(secretKey, fields.type, { url, credentials }));
  const connection = getOnlyRow(
    await tx.db
      .insert(connections)
      .values({ ...fields, ...accessColumns })
      .returning(),
  );
  await recordFieldChanges(tx, 'connection_created', {
    after: connection,
    fields: ['type', 'channel', 'url'],
  });
  tx.recordChange('connection', connection.id);
  return connection.id;
}

export async function updateConnection(
  tx: Transaction,
  secretKey: string,
  id: string,
  { version, url, credentials, ...fields }: UpdateConnection,
): Promise<void> {
  const [row] = await tx.db.select().from(connections).where(eq(connections.id, id)).for('no key update');
  const connection = requireRecord(row, 'connection', id);
  assertNoViolation(validateVersion(connection, version));
  const changes: Partial<ConnectionRow> = { ...fields, version: version + 1 };

  if (url !== undefined || credentials !== undefined) {
    const access = resolveAccess(secretKey, connection.type, { url, credentials }, connection);
    Object.assign(changes, encryptAccess(secretKey, access));
    if (changes.url !== connection.url) changes.cursor = null;
    await recordAuditEntry(tx, 'connection_access_replaced', connection);
  }
  if (fields.isWriteBackEnabled && !connection.isWriteBackEnabled) {
    assertConnectionType(connection, 'woocommerce');
    // Stock is sent after each fetch, so write-back needs a schedule, and its first run is due at once.
    changes.intervalMinutes ??= connection.intervalMinutes ?? DEFAULT_INTERVAL_MINUTES;
    changes.lastScheduledAt = null;
  }
  const after = getOnlyRow(
    await tx.db.update(connections).set(changes).where(eq(connections.id, id)).returning(),
  );
  await recordFieldChanges(tx, 'connection_updated', { before: connection, after, fields: AUDITED_FIELDS });
  if (fields.isPaused) resolveImportIncidents(tx, id);
  tx.recordChange('connection', id);
}

/** Finds or creates the file connection of `format`. The given settings apply to this import either way. */
export async function findOrCreateFileConnection(
  tx: Transaction,
  format: OrderFile['format'],
  { fulfillmentMethod, fulfillmentLocationId }: FirstFile,
): Promise<ConnectionRow> {
  const identity = connectionsByFormat[format];
  const settings = { fulfillmentMethod, fulfillmentLocationId };
  const { rowCount } = await tx.db
    .insert(connections)
    .values({ ...identity, ...settings, type: 'file' })
    .onConflictDoNothing();
  const connection = getOnlyRow(
    await tx.db
      .select()
      .from(connections)
      .where(sql`upper(code) = upper(${identity.code})`),
  );
  if (rowCount === 1) await recordAuditEntry(tx, 'connection_created', connection);
  tx.recordChange('connection', connection.id);
  return { ...connection, ...settings };
}
