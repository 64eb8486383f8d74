import { MAX_IMPORT_FILE_BYTES } from '@/domain/imports/sourceErrors';
import { parseOrderFile } from '@/server/integrations/orderFiles/parseOrderFile';
import type { OrderFile } from '@/server/integrations/orderFiles/readOrderFile';
import type { OutboundClient, OutboundRequest } from '@/server/integrations/outbound/client';
import type { TableOptions } from '@/server/integrations/tables';
import type { WorkerPool } from '@/server/workers/pool';

const DEFAULT_TIMEOUT_MS = 60_000;

export type FeedCredentials = { username: string; password: string } | { token: string };

interface OrderFeed {
  url: string;
  credentials?: FeedCredentials | null;
  timeoutMs?: number;
}

function getAuthentication(credentials: OrderFeed['credentials']): Pick<OutboundRequest, 'auth' | 'headers'> {
  if (!credentials) return {};
  return 'token' in credentials
    ? { headers: { Authorization: `Bearer ${credentials.token}` } }
    : { auth: credentials };
}

/** Downloads and reads the order file at a feed's URL. Throws `OutboundError` or `FileError`. */
export async function fetchOrderFeed(
  { outboundClient, workerPool }: { outboundClient: OutboundClient; workerPool: WorkerPool },
  { url, credentials, timeoutMs = DEFAULT_TIMEOUT_MS }: OrderFeed,
  options: TableOptions,
): Promise<OrderFile> {
  const { body } = await outboundClient.sendRequest({
    url,
    ...getAuthentication(credentials),
    timeoutMs,
    maxBytes: MAX_IMPORT_FILE_BYTES,
    canFollowRedirects: true,
  });
  return parseOrderFile(workerPool, body, options);
}
