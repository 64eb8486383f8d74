import { z } from 'zod';

import { createListParamSchema, listQuerySchema } from '@/domain/api/pagination';
import {
  commandSchema,
  createClearableSchema,
  dateTimeSchema,
  idParamsSchema,
  idSchema,
  nonNegativeQtySchema,
  optionalNoteSchema,
  versionSchema,
} from '@/domain/common/schemas';
import { binCodeSchema, isBinInRange } from '@/domain/inventory/binCodes';
import {
  createProductLinesSchema,
  hasAnyLine,
  missingLineIssue,
  stockCommandSchema,
} from '@/domain/inventory/documentSchemas';

import { lineStatusSchema, stocktakeStatusSchema } from './schemas';

export const lineParamsSchema = idParamsSchema.extend({ productId: idSchema });
export type LineParams = z.infer<typeof lineParamsSchema>;

/** Without bin codes, the whole location is counted. `toBinCode` defaults to `fromBinCode`. */
export const createStocktakeSchema = z
  .object({
    locationId: idSchema,
    fromBinCode: createClearableSchema(binCodeSchema),
    toBinCode: createClearableSchema(binCodeSchema),
    note: optionalNoteSchema,
  })
  .refine(({ fromBinCode, toBinCode }) => Boolean(fromBinCode) || !toBinCode, {
    path: ['fromBinCode'],
    params: { code: 'required' },
  })
  .refine(
    ({ fromBinCode, toBinCode }) =>
      !fromBinCode || !toBinCode || isBinInRange(fromBinCode, { fromBinCode, toBinCode }),
    { path: ['toBinCode'], params: { code: 'bin_before_start' } },
  );
export type CreateStocktake = z.infer<typeof createStocktakeSchema>;

export const addCountsSchema = stockCommandSchema
  .omit({ locationId: true })
  .extend({
    /** `qty` is the units found on the shelf. It adds to every earlier count of the product. */
    lines: createProductLinesSchema(
      z.object({ productId: idSchema, qty: nonNegativeQtySchema, occurredAt: dateTimeSchema.optional() }),
    ),
  })
  .refine(hasAnyLine, missingLineIssue);
export type AddCounts = z.infer<typeof addCountsSchema>;

/** `qty` replaces the sum of the user's own counts, at the time of the last one. Null withdraws them. */
export const correctCountSchema = commandSchema.extend({ qty: nonNegativeQtySchema.nullable() });
export type CorrectCount = z.infer<typeof correctCountSchema>;

export const lineDecisionSchema = z.object({ decision: z.enum(['recount', 'skip', 'include']) });
export type LineDecision = z.infer<typeof lineDecisionSchema>['decision'];

export const postStocktakeSchema = z.object({
  /** The reviewed version. */
  version: versionSchema,
  uncountedAction: z.enum(['keep', 'zero']),
});
export type PostStocktake = z.infer<typeof postStocktakeSchema>;

export const stocktakeListQuerySchema = listQuerySchema.extend({
  status: createListParamSchema(stocktakeStatusSchema).optional(),
  locationId: idSchema.optional(),
});
export type StocktakeListQuery = z.infer<typeof stocktakeListQuerySchema>;

export const lineListQuerySchema = listQuerySchema.extend({
  status: createListParamSchema(lineStatusSchema).optional(),
  productId: idSchema.optional(),
  /** `variance` lists the largest absolute value first. The default is bin order. */
  sort: z.enum(['bin', 'variance']).optional(),
});
export type LineListQuery = z.infer<typeof lineListQuerySchema>;
