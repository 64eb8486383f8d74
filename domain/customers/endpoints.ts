import { z } from 'zod';

import { defineEndpoints } from '@/domain/api/endpoint';
import { createPageSchema, listQuerySchema } from '@/domain/api/pagination';
import { idParamsSchema, versionSchema } from '@/domain/common/schemas';

import {
  createCustomerSchema,
  customerSchema,
  duplicateCustomerSchema,
  duplicateQuerySchema,
} from './schemas';

export const customerEndpoints = defineEndpoints({
  listCustomers: {
    method: 'GET',
    path: '/customers',
    summary: 'List customers by name; `search` matches name, e-mail and phone',
    permission: 'customers.manage',
    query: listQuerySchema,
    response: createPageSchema(customerSchema),
    entityTypes: ['customer'],
  },
  listDuplicateCustomers: {
    method: 'GET',
    path: '/customers/duplicates',
    summary: 'List a few customers with the same e-mail address, phone number or name, in that order',
    permission: 'customers.manage',
    query: duplicateQuerySchema,
    response: z.object({ items: z.array(duplicateCustomerSchema) }),
    entityTypes: ['customer'],
  },
  getCustomer: {
    method: 'GET',
    path: '/customers/{id}',
    summary: 'Get a customer',
    permission: 'customers.manage',
    params: idParamsSchema,
    response: customerSchema,
    entityTypes: ['customer'],
  },
  createCustomer: {
    method: 'POST',
    path: '/customers',
    summary: 'Create a customer',
    permission: 'customers.manage',
    body: createCustomerSchema,
    response: customerSchema,
  },
  updateCustomer: {
    method: 'PATCH',
    path: '/customers/{id}',
    summary: 'Edit a customer',
    permission: 'customers.manage',
    params: idParamsSchema,
    body: createCustomerSchema.partial().extend({ version: versionSchema }),
    response: customerSchema,
  },
});
