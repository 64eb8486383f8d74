import { defineEndpoints } from '@/domain/api/endpoint';
import { createPageSchema, listQuerySchema } from '@/domain/api/pagination';
import { idParamsSchema } from '@/domain/common/schemas';

import {
  carrierSchema,
  companyOptionsSchema,
  companyReplySchema,
  createCarrierSchema,
  setupProgressSchema,
  updateCompanySchema,
} from './schemas';

export const companyEndpoints = defineEndpoints({
  getCompany: {
    method: 'GET',
    path: '/company',
    summary: 'Get the company settings',
    permission: 'account.use',
    response: companyReplySchema,
    entityTypes: ['company'],
  },
  updateCompany: {
    method: 'PATCH',
    path: '/company',
    summary: 'Edit the company settings',
    permission: 'company.manage',
    body: updateCompanySchema.partial(),
    response: companyReplySchema,
  },
  getCompanyOptions: {
    method: 'GET',
    path: '/company/options',
    summary: 'List the time zones and currencies',
    permission: 'company.manage',
    response: companyOptionsSchema,
    entityTypes: [],
  },
  getSetupProgress: {
    method: 'GET',
    path: '/company/setup',
    summary: 'Get which first-run steps are complete',
    permission: 'company.manage',
    response: setupProgressSchema,
    entityTypes: ['company', 'location', 'user', 'product', 'connection', 'order'],
  },
  listCarriers: {
    method: 'GET',
    path: '/carriers',
    summary: 'List carriers by name',
    permission: 'orders.read',
    query: listQuerySchema,
    response: createPageSchema(carrierSchema),
    entityTypes: ['carrier'],
  },
  createCarrier: {
    method: 'POST',
    path: '/carriers',
    summary: 'Create a carrier',
    permission: 'company.manage',
    body: createCarrierSchema,
    response: carrierSchema,
  },
  updateCarrier: {
    method: 'PATCH',
    path: '/carriers/{id}',
    summary: 'Edit or deactivate a carrier',
    permission: 'company.manage',
    params: idParamsSchema,
    body: createCarrierSchema.partial(),
    response: carrierSchema,
  },
});
