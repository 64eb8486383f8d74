import { z } from 'zod';

import { createListParamSchema } from '@/domain/api/pagination';
import { createRequiredTextSchema, dateSchema, idSchema } from '@/domain/common/schemas';
import { MAX_BIN_CODE_LENGTH } from '@/domain/inventory/binCodes';

export const MAX_BIN_LABEL_COUNT = 1_000;

/** ZPL has no registered media type. */
export const ZPL_CONTENT_TYPE = 'application/octet-stream';

/** The number in a ZPL format is the printer's resolution in dpi. */
export const labelFormatSchema = z.enum(['pdf', 'zpl_203', 'zpl_300']);
export type LabelFormat = z.infer<typeof labelFormatSchema>;

const binCodeSchema = createRequiredTextSchema(MAX_BIN_CODE_LENGTH).refine((text) => !/\p{Cs}/u.test(text), {
  error: 'must not contain an unpaired surrogate',
});

export const binLabelsSchema = z.object({
  binCodes: z.array(binCodeSchema).min(1).max(MAX_BIN_LABEL_COUNT),
  /** Prints the location's name under each code. */
  locationId: idSchema.nullish(),
  format: labelFormatSchema.default('pdf'),
});
export type BinLabels = z.infer<typeof binLabelsSchema>;

export const packingSlipsQuerySchema = z.object({ orderIds: createListParamSchema(idSchema) });

export const handoverQuerySchema = z.object({
  locationId: idSchema,
  /** The business day on which the orders were dispatched. */
  date: dateSchema,
  /** Without it, the file has a list for each carrier. */
  carrierId: idSchema.nullish(),
});
export type HandoverQuery = z.infer<typeof handoverQuerySchema>;
