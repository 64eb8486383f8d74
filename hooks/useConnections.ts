import type { UseQueryResult } from '@tanstack/react-query';

import { connectionApi } from '@/apis/imports';
import type { Connection, SourceOrderRecord, SourceOutcome } from '@/domain/imports/connections';
import { apiCache } from '@/store/queryCache';

import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useApiQuery, useListQuery, type ListQueryResult } from './useApiQuery';
import { IMPORT_MUTATION_OPTIONS } from './useImports';

const READ_ONLY_OPTIONS = { ...IMPORT_MUTATION_OPTIONS, entityTypes: [] };

function cacheReply(connection: Connection): void {
  apiCache.setReply(connectionApi.getConnection, { params: { id: connection.id } }, connection);
}

export function useConnections(): ListQueryResult<Connection> {
  return useListQuery(connectionApi.listConnections, { query: {} });
}

export function useConnection(id: string): UseQueryResult<Connection> {
  return useApiQuery(connectionApi.getConnection, { params: { id } });
}

export function useSourceOrders(
  id: string,
  query: { outcome: SourceOutcome; search: string },
): ListQueryResult<SourceOrderRecord> {
  return useListQuery(connectionApi.listSourceOrders, { params: { id }, query });
}

export function useCreateConnection(): ApiMutation<typeof connectionApi.createConnection> {
  return useApiMutation(connectionApi.createConnection, { entityTypes: ['connection'], cacheReply });
}

export function useUpdateConnection(): ApiMutation<typeof connectionApi.updateConnection> {
  return useApiMutation(connectionApi.updateConnection, {
    entityTypes: ['connection', 'incident'],
    cacheReply,
  });
}

export function useTestConnection(): ApiMutation<typeof connectionApi.testConnection> {
  return useApiMutation(connectionApi.testConnection, READ_ONLY_OPTIONS);
}

export function useImportConnectionOrders(): ApiMutation<typeof connectionApi.importConnectionOrders> {
  return useApiMutation(connectionApi.importConnectionOrders, { ...IMPORT_MUTATION_OPTIONS, cacheReply });
}

export function useImportShopProducts(): ApiMutation<typeof connectionApi.importShopProducts> {
  return useApiMutation(connectionApi.importShopProducts, IMPORT_MUTATION_OPTIONS);
}

export function usePreviewWriteBack(): ApiMutation<typeof connectionApi.previewWriteBack> {
  return useApiMutation(connectionApi.previewWriteBack, READ_ONLY_OPTIONS);
}
