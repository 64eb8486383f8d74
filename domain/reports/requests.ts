import { z } from 'zod';

import { dateSchema, idSchema } from '@/domain/common/schemas';

import { countDays } from './periods';
import { coverBandSchema } from './schemas';

const MAX_PERIOD_DAYS = 731;

export const reportNameSchema = z.enum([
  'orders',
  'dispatch-time',
  'deliveries',
  'stock-value',
  'stock-cover',
  'returns',
  'supplier-fill',
]);
export type ReportName = z.infer<typeof reportNameSchema>;

export const periodSchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    params: { code: 'last_day_before_first' },
  })
  .refine((period) => !(countDays(period) > MAX_PERIOD_DAYS), {
    path: ['to'],
    params: { code: 'period_too_long' },
  });

export const reportQuerySchema = periodSchema.safeExtend({ locationId: idSchema.optional() });
export type ReportQuery = z.infer<typeof reportQuerySchema>;

/** `band` filters the listed products, and leaves the totals unchanged. */
export const stockCoverQuerySchema = reportQuerySchema.safeExtend({ band: coverBandSchema.optional() });

export const reportExportQuerySchema = reportQuerySchema.safeExtend({ name: reportNameSchema });
