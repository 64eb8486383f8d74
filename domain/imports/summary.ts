import { z } from 'zod';

import { problemSchema } from '@/domain/api/problems';

const MAX_LISTED_ERROR_COUNT = 100;

export const importProblemSchema = problemSchema.pick({ code: true, detail: true, data: true });
export type ImportProblem = z.infer<typeof importProblemSchema>;

const importErrorSchema = importProblemSchema.extend({
  connectionId: z.string(),
  connectionName: z.string(),
});
export type ImportError = z.infer<typeof importErrorSchema>;

/** Each source order is in exactly one of the imported, updated, cancelled, skipped and failed counts. */
export const importSummarySchema = z.object({
  importedCount: z.int(),
  /** Earlier orders that changed at the source. */
  updatedCount: z.int(),
  /** Earlier orders that were cancelled at the source. */
  cancelledCount: z.int(),
  skippedCount: z.int(),
  /** Keyed by `duplicate` or a `SourceSkipReason`. */
  skippedCountsByReason: z.record(z.string(), z.int()),
  failedCount: z.int(),
  /** The imported and updated orders that have `needsReview`. */
  needsReviewCount: z.int(),
  /** Every failed connection, and the first failed orders. */
  errors: z.array(importErrorSchema),
});
export type ImportSummary = z.infer<typeof importSummarySchema>;

export type OrderResult =
  | { outcome: 'imported'; orderId: string; needsReview: boolean }
  | { outcome: 'updated'; needsReview: boolean }
  | { outcome: 'cancelled' }
  | { outcome: 'skipped'; reason: string }
  | { outcome: 'failed'; error: ImportError };

/** What one import read from one connection. */
export interface ImportRun {
  results: OrderResult[];
  /** The failure that ended the run early. */
  error: ImportError | null;
}

export function summarizeRuns(runs: readonly ImportRun[]): ImportSummary {
  const summary: ImportSummary = {
    importedCount: 0,
    updatedCount: 0,
    cancelledCount: 0,
    skippedCount: 0,
    skippedCountsByReason: {},
    failedCount: 0,
    needsReviewCount: 0,
    errors: runs.flatMap((run) => run.error ?? []),
  };
  const { skippedCountsByReason, errors } = summary;
  for (const result of runs.flatMap((run) => run.results)) {
    summary[`${result.outcome}Count`] += 1;
    if ('needsReview' in result && result.needsReview) summary.needsReviewCount += 1;
    if (result.outcome === 'skipped')
      skippedCountsByReason[result.reason] = (skippedCountsByReason[result.reason] ?? 0) + 1;
    if (result.outcome === 'failed' && errors.length < MAX_LISTED_ERROR_COUNT) errors.push(result.error);
  }
  return summary;
}

/** Combines two passes over one file. The second reports the orders that the first imported as duplicates. */
export function mergeRepeatedImport(first: ImportSummary, second: ImportSummary): ImportSummary {
  const { duplicate = 0, cancelled = 0 } = second.skippedCountsByReason;
  const skippedCounts = {
    ...second.skippedCountsByReason,
    duplicate: duplicate - first.importedCount - first.updatedCount,
    cancelled: cancelled - first.cancelledCount,
  };
  return {
    ...second,
    importedCount: first.importedCount + second.importedCount,
    updatedCount: first.updatedCount + second.updatedCount,
    cancelledCount: first.cancelledCount + second.cancelledCount,
    needsReviewCount: first.needsReviewCount + second.needsReviewCount,
    skippedCount: second.skippedCount - first.importedCount - first.updatedCount - first.cancelledCount,
    skippedCountsByReason: Object.fromEntries(Object.entries(skippedCounts).filter(([, count]) => count > 0)),
  };
}
