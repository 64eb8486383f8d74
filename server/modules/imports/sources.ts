import type { Violation } from '@/domain/api/problems';
import type { ConnectionAccess, TestConnection } from '@/domain/imports/connections';
import type { Notation } from '@/domain/imports/sourceErrors';
import type { ImportProblem } from '@/domain/imports/summary';
import type { ServerContext } from '@/server/context';
import { convertToProblem } from '@/server/http/errorMapping';
import { ProblemError } from '@/server/http/problems';
import { fetchOrderFeed } from '@/server/integrations/orderFeed/fetchOrderFeed';
import { parseOrderFile } from '@/server/integrations/orderFiles/parseOrderFile';
import type { OrderFile } from '@/server/integrations/orderFiles/readOrderFile';
import { OutboundError } from '@/server/integrations/outbound/errors';
import { FileError } from '@/server/integrations/tables/errors';
import { createWooCommerceClient, type WooCommerceClient } from '@/server/integrations/woocommerce/client';
import type { OrderBatch } from '@/server/integrations/woocommerce/orders';
import { getCompany } from '@/server/modules/company/queries';

import { decryptAccess, resolveAccess } from './access';
import { getConnectionRow } from './connectionQueries';
import { assertConnectionType } from './connections';
import type { ConnectionRow } from './tables';

function getSourceViolation(error: unknown): Violation | null {
  if (error instanceof FileError)
    return { code: 'unusable_file', detail: error.message, data: error.problem };
  return error instanceof OutboundError
    ? { code: 'connection_failed', detail: error.message, data: error.problem }
    : null;
}

/** Rethrows the failure of a shop, feed or file as the reply's problem. */
export function throwSourceProblem(error: unknown): never {
  const violation = getSourceViolation(error);
  throw violation ? new ProblemError(violation) : error;
}

/** Converts a failure that is stored instead of thrown, and logs an unexpected one. */
export function convertToImportProblem({ logger }: ServerContext, error: unknown): ImportProblem {
  const violation = getSourceViolation(error);
  if (violation) return violation;
  const { status, code, detail } = convertToProblem(error);
  if (status >= 500) logger.error({ error }, 'connection run failed');
  return { code, detail };
}

function createClient(
  { adapters }: ServerContext,
  { url, credentials }: ConnectionAccess,
): WooCommerceClient {
  const { consumerKey = '', consumerSecret = '' } = credentials ?? {};
  return createWooCommerceClient(adapters.outboundClient, { url: url ?? '', consumerKey, consumerSecret });
}

export function createShopClient(context: ServerContext, connection: ConnectionRow): WooCommerceClient {
  assertConnectionType(connection, 'woocommerce');
  return createClient(context, decryptAccess(context.config.SECRET_KEY, connection));
}

async function readFeed(
  { adapters, db }: ServerContext,
  access: ConnectionAccess,
  notation?: Notation,
): Promise<OrderFile> {
  const { token, username, password = '' } = access.credentials ?? {};
  const basicCredentials = username ? { username, password } : null;
  const { timeZone } = await getCompany(db);
  return fetchOrderFeed(
    adapters,
    { url: access.url ?? '', credentials: token ? { token } : basicCredentials },
    { ...notation, timeZone },
  );
}

/** Moves the buffer of `bytes` to the worker thread, which leaves `bytes` empty. */
export async function readUploadedFile(
  { adapters, db }: ServerContext,
  bytes: Uint8Array,
  { dateOrder, decimalSeparator }: Notation,
): Promise<OrderFile> {
  const { timeZone } = await getCompany(db);
  return parseOrderFile(adapters.workerPool, bytes, { dateOrder, decimalSeparator, timeZone }, [
    bytes.buffer as ArrayBuffer,
  ]).catch(throwSourceProblem);
}

export async function* fetchOrderBatches(
  context: ServerContext,
  connection: ConnectionRow,
): AsyncGenerator<OrderBatch> {
  if (connection.type === 'woocommerce') {
    yield* createShopClient(context, connection).listOrders(connection.cursor);
    return;
  }
  const { orders } = await readFeed(
    context,
    decryptAccess(context.config.SECRET_KEY, connection),
    connection.notation,
  );
  yield { orders, nextCursor: null };
}

export async function testConnection(
  context: ServerContext,
  { connectionId, type, notation, ...changes }: TestConnection,
): Promise<{ orderCount: number | null }> {
  assertConnectionType({ type }, 'feed', 'woocommerce');
  const connection = connectionId ? await getConnectionRow(context.db, connectionId) : undefined;
  const access = resolveAccess(context.config.SECRET_KEY, type, changes, connection);
  if (type === 'feed') return { orderCount: [...(await readFeed(context, access, notation)).orders].length };
  await createClient(context, access).testConnection();
  return { orderCount: null };
}
