import { partition } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Banner, DetailRow, Section, Text } from '@/components/core';
import type { ImportSummary } from '@/domain/imports/summary';
import { formatNumber } from '@/lib/format';
import { getProblemMessage } from '@/lib/messages';

import { formatSkipReason, isConnectionError } from './summaryText';

interface ImportSummaryViewProps {
  summary: ImportSummary;
  title?: string;
  maxOrderErrorCount?: number;
}

/** Accounts for every order that an import read. */
export function ImportSummaryView({ summary, title, maxOrderErrorCount }: ImportSummaryViewProps): ReactNode {
  const { importedCount, updatedCount, cancelledCount, failedCount } = summary;
  const [connectionErrors, orderErrors] = partition(summary.errors, isConnectionError);
  const listedErrors = orderErrors.slice(0, maxOrderErrorCount);
  const unlistedCount = failedCount - listedErrors.length;
  return (
    <>
      {connectionErrors.map((error) => (
        <Banner
          key={error.connectionId}
          tone="danger"
          title={`Couldn't fetch from ${error.connectionName}`}
          message={getProblemMessage(error)}
        />
      ))}
      <Section title={title}>
        <DetailRow
          label="Imported"
          value={formatNumber(importedCount)}
          color={importedCount > 0 ? 'success' : 'default'}
        />
        {updatedCount > 0 && <DetailRow label="Changed since import" value={formatNumber(updatedCount)} />}
        {cancelledCount > 0 && (
          <DetailRow label="Cancelled since import" value={formatNumber(cancelledCount)} />
        )}
        {Object.entries(summary.skippedCountsByReason).map(([reason, orderCount]) => (
          <DetailRow
            key={reason}
            label={`Skipped: ${formatSkipReason(reason).toLowerCase()}`}
            value={formatNumber(orderCount)}
          />
        ))}
        {failedCount > 0 && <DetailRow label="Failed" value={formatNumber(failedCount)} color="danger" />}
      </Section>
      {listedErrors.length > 0 && (
        <Section
          title="Failed orders"
          variant="padded"
          caption="Correct these in the shop or the file, then import again."
        >
          {listedErrors.map((error, errorIndex) => (
            <Text key={errorIndex}>{getProblemMessage(error)}</Text>
          ))}
          {unlistedCount > 0 && <Text color="muted">And {formatNumber(unlistedCount)} more.</Text>}
        </Section>
      )}
    </>
  );
}
