import { attempt } from 'es-toolkit';
import { z } from 'zod';

import { booleanParamSchema } from '@/domain/api/pagination';
import { idSchema } from '@/domain/common/schemas';
import { notationSchema } from '@/domain/imports/sourceErrors';

const MAX_LISTED_ERROR_COUNT = 1_000;

/** For each column key, a header in the file, or null to ignore the column. */
const chosenHeadersSchema = z.record(z.string(), z.string().nullable());
export type ChosenHeaders = z.infer<typeof chosenHeadersSchema>;

export const dryRunSchema = z.object({ dryRun: booleanParamSchema.optional() });

export const importRequestSchema = notationSchema.extend({
  ...dryRunSchema.shape,
  /** `ChosenHeaders` as JSON. Columns that it omits are matched by name. */
  columnHeaders: z
    .string()
    .max(10_000)
    .transform((text) => attempt((): unknown => JSON.parse(text))[1])
    .pipe(chosenHeadersSchema)
    .optional(),
  /** For a file without a location column. Defaults to the user's home location. */
  locationId: idSchema.optional(),
  /** A new id, under which `getImportProgress` reports this request while it runs. */
  progressId: idSchema.optional(),
});
export type ImportRequest = z.infer<typeof importRequestSchema>;

export const columnMatchSchema = z.object({
  /** Every header in the file. */
  headers: z.array(z.string()),
  /** The header that each column key matched. */
  columnHeaders: z.record(z.string(), z.string().optional()),
  /** The first value of each matched column. */
  sampleValues: z.record(z.string(), z.string()).optional(),
});
export type ColumnMatch = z.infer<typeof columnMatchSchema>;

const rowErrorSchema = z.object({
  row: z.int().nullable(),
  column: z.string().nullable(),
  code: z.string(),
  value: z.string().nullable(),
  detail: z.string(),
});
export type RowError = z.infer<typeof rowErrorSchema>;

const recordChangeSchema = z.object({
  row: z.int(),
  label: z.string(),
  outcome: z.enum(['created', 'updated']),
  fields: z.array(z.object({ name: z.string(), before: z.string().nullable(), after: z.string() })),
});
export type RecordChange = z.infer<typeof recordChangeSchema>;

/** Each record of the file is in exactly one count. A record is a row, or all rows of a purchase order. */
export const importResultSchema = z.object({
  createdCount: z.int(),
  updatedCount: z.int(),
  unchangedCount: z.int(),
  /** Rows with nothing to import, such as a shop export's image rows. */
  skippedCount: z.int(),
  failedCount: z.int(),
  errors: z.array(rowErrorSchema),
  /** The first created and the first updated records. */
  changes: z.array(recordChangeSchema),
  ...columnMatchSchema.shape,
});
export type ImportResult = z.infer<typeof importResultSchema>;

export const importProgressSchema = z.object({ processedCount: z.int(), recordCount: z.int() });
export type ImportProgress = z.infer<typeof importProgressSchema>;

/** Returns the first errors in row order, and after them the first error of each other code. */
export function limitErrors<Item extends Pick<RowError, 'row' | 'code'>>(errors: readonly Item[]): Item[] {
  const listedCodes = new Set<string>();
  return [...errors]
    .sort((left, right) => (left.row ?? 0) - (right.row ?? 0))
    .filter(({ code }, index) => {
      const isListed = index < MAX_LISTED_ERROR_COUNT || !listedCodes.has(code);
      listedCodes.add(code);
      return isListed;
    });
}
