import { defineEndpoints } from '@/domain/api/endpoint';
import { createPageSchema, listQuerySchema } from '@/domain/api/pagination';
import { idParamsSchema } from '@/domain/common/schemas';

import { carrierSchema, companySchema, createCarrierSchema, updateCompanySchema } from './schemas';

export const companyEndpoints = defineEndpoints({
  getCompany: {
    method: 'GET',
    path: '/company',
    summary: 'Get the company settings',
    permission: 'account.use',
    response: companySchema,
    entityTypes: ['company'],
  },
  updateCompany: {
    method: 'PATCH',
    path: '/company',
    summary: 'Edit the company settings',
    permission: 'company.manage',
    body: updateCompanySchema.partial(),
    response: companySchema,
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
