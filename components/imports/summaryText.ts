import type { SourceSkipReason } from '@/domain/imports/sourceOrder';
import type { ImportError, ImportSummary } from '@/domain/imports/summary';
import { formatCount, formatEnumLabel, formatNumber } from '@/lib/format';

const skipReasonLabels: Record<string, string> = {
  duplicate: 'Already imported',
  unpaid: 'Not paid yet',
  shipped: 'Already shipped',
  cancelled: 'Cancelled',
  fulfilled_by_marketplace: 'Shipped by the marketplace',
  nothing_to_ship: 'Nothing to ship',
} satisfies Record<SourceSkipReason | 'duplicate', string>;

export function formatSkipReason(reason: string): string {
  return skipReasonLabels[reason] ?? formatEnumLabel(reason);
}

export function formatImportedCount({ importedCount }: ImportSummary): string {
  return `${formatCount(importedCount, 'new order')} imported`;
}

/** Returns the counts other than `importedCount`, or undefined when they are all zero. */
export function formatOtherCounts(summary: ImportSummary): string | undefined {
  const outcomes = (['updated', 'cancelled', 'skipped', 'failed'] as const).filter(
    (outcome) => summary[`${outcome}Count`] > 0,
  );
  return (
    outcomes.map((outcome) => `${formatNumber(summary[`${outcome}Count`])} ${outcome}`).join(', ') ||
    undefined
  );
}

/** Whether the error ended its connection's run, as opposed to refusing one order. */
export function isConnectionError({ code }: ImportError): boolean {
  return code !== 'unusable_order';
}
