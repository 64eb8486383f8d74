import { isEqual } from 'es-toolkit';
import { useDebounce } from 'use-debounce';

import { customerApi } from '@/apis/customers';
import {
  duplicateQuerySchema,
  type Customer,
  type DuplicateCustomer,
  type DuplicateQuery,
} from '@/domain/customers/schemas';
import type { TimedQueryState } from '@/lib/query/queryState';
import { apiCache } from '@/store/queryCache';

import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useApiQuery, useListQuery, type ListQueryResult } from './useApiQuery';
import { useOfflineUpdatedAt } from './useOfflineUpdatedAt';

const DUPLICATE_CHECK_DELAY_MS = 300;

export function useCustomers(search: string): ListQueryResult<Customer> {
  return useListQuery(customerApi.listCustomers, { query: { search } });
}

/** Falls back to a cached list, so that a listed customer opens at once, and offline. */
export function useCustomer(id: string | null | undefined): TimedQueryState<Customer> {
  const query = useApiQuery(customerApi.getCustomer, id ? { params: { id } } : null);
  const { data, error, isPaused, refetch } = query;
  const source = id && !data ? apiCache.findListedRecord(customerApi.listCustomers, id) : query;
  return { data: source?.data, error, isPaused, refetch, offlineUpdatedAt: useOfflineUpdatedAt(source) };
}

/** Returns the customers that resemble the values of a form, after a pause in typing. */
export function useDuplicateCustomers(formQuery: DuplicateQuery): DuplicateCustomer[] {
  const [debouncedQuery] = useDebounce(formQuery, DUPLICATE_CHECK_DELAY_MS, { equalityFn: isEqual });
  const { data: query } = duplicateQuerySchema.safeParse(debouncedQuery);
  const request = query && (query.name || query.email || query.phone) ? { query } : null;
  const { data } = useApiQuery(customerApi.listDuplicateCustomers, request, { isPreviousDataKept: true });
  return (request && data?.items) ?? [];
}

function cacheCustomer(customer: Customer): void {
  apiCache.setReply(customerApi.getCustomer, { params: { id: customer.id } }, customer);
}

export function useCreateCustomer(): ApiMutation<typeof customerApi.createCustomer> {
  return useApiMutation(customerApi.createCustomer, { entityTypes: ['customer'], cacheReply: cacheCustomer });
}

export function useUpdateCustomer(): ApiMutation<typeof customerApi.updateCustomer> {
  return useApiMutation(customerApi.updateCustomer, { entityTypes: ['customer'], cacheReply: cacheCustomer });
}

/** Bypasses the query cache, where a change event cancels a refetch, which then resolves to the old data. */
export function fetchCustomer(id: string): Promise<Customer> {
  return customerApi.getCustomer.send({ params: { id } });
}
