import { z } from 'zod';

import { createRequiredTextSchema, idSchema } from '@/domain/common/schemas';
import { MAX_BIN_CODE_LENGTH } from '@/domain/inventory/binCodes';

export const MAX_BIN_LABEL_COUNT = 1_000;

/** ZPL has no registered media type. */
export const ZPL_CONTENT_TYPE = 'application/octet-stream';

/** The number in a ZPL format is the printer's resolution in dpi. */
export const labelFormatSchema = z.enum(['pdf', 'zpl_203', 'zpl_300']);
export type LabelFormat = z.infer<typeof labelFormatSchema>;

export const binLabelsSchema = z.object({
  binCodes: z.array(createRequiredTextSchema(MAX_BIN_CODE_LENGTH)).min(1).max(MAX_BIN_LABEL_COUNT),
  /** Prints the location's name under each code. */
  locationId: idSchema.nullish(),
  format: labelFormatSchema.default('pdf'),
});
export type BinLabels = z.infer<typeof binLabelsSchema>;
