import type { Endpoint, EndpointInput, EndpointReply } from '@/domain/api/endpoint';
import type { User } from '@/domain/users/schemas';

import type { MemoryData } from './data';

export interface MemoryContext {
  data: MemoryData;
  user: User;
  occurredAt: string;
}

export interface MemoryRoute {
  endpoint: Endpoint;
  handleRequest(context: MemoryContext, input: object): unknown;
}

/** There is no rollback, so `handleRequest` must finish validating before it changes `data`. */
export function defineMemoryRoute<E extends Endpoint>(
  endpoint: E,
  handleRequest: (context: MemoryContext, input: EndpointInput<E>) => EndpointReply<E>,
): MemoryRoute {
  return { endpoint, handleRequest };
}
