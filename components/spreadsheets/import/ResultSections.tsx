import { compact, upperFirst } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { ListRow, Section, StatTile, StatusChip, Text, TileGrid } from '@/components/core';
import type { ImportResult, RecordChange } from '@/domain/spreadsheets/schemas';
import { formatCount, formatNumber, formatRemainder } from '@/lib/format';
import { formatValueProblem, sourceProblemSchema } from '@/lib/messages/sourceProblems';

const INITIAL_ERROR_COUNT = 5;
const ERROR_PAGE_SIZE = 100;

interface ResultProps {
  result: ImportResult;
}

function formatFields({ outcome, fields }: RecordChange): string {
  return fields
    .map(({ name, before, after }) =>
      `${name}: ${before ? `${before} → ` : ''}${after}`.replaceAll('\n', ' '),
    )
    .join(outcome === 'created' ? ' · ' : '\n');
}

export function ResultCounts({ result }: ResultProps): ReactNode {
  const { createdCount, updatedCount, unchangedCount, failedCount, skippedCount } = result;
  return (
    <>
      <TileGrid phoneColumnCount={2} columnCount={4}>
        <StatTile label="New" icon="add" tone="success" value={formatNumber(createdCount)} />
        <StatTile label="Changed" icon="edit" tone="info" value={formatNumber(updatedCount)} />
        <StatTile label="Unchanged" icon="check" tone="neutral" value={formatNumber(unchangedCount)} />
        <StatTile
          label="Left out"
          icon="error-outline"
          tone={failedCount > 0 ? 'danger' : 'neutral'}
          value={formatNumber(failedCount)}
        />
      </TileGrid>
      {skippedCount > 0 && (
        <Text color="muted">
          {formatCount(skippedCount, 'other row has', 'other rows have')} nothing to import.
        </Text>
      )}
    </>
  );
}

export function ErrorSection({ result: { errors, failedCount } }: ResultProps): ReactNode {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ERROR_COUNT);
  if (errors.length === 0) return null;
  const hasHiddenErrors = errors.length > visibleCount;
  const remainder = hasHiddenErrors ? undefined : formatRemainder(failedCount - errors.length);
  return (
    <Section
      title="Rows to correct"
      caption={compact([
        remainder,
        'Correct them and import the whole file again. Nothing is added twice.',
      ]).join(' ')}
    >
      {errors.slice(0, visibleCount).map((error) => (
        <ListRow key={error.row} title={compact([`Row ${error.row}`, error.column]).join(', ')}>
          <Text color="danger">{upperFirst(formatValueProblem(sourceProblemSchema.parse(error)))}</Text>
        </ListRow>
      ))}
      {hasHiddenErrors && (
        <ListRow
          icon="expand-more"
          title="Show more rows"
          onPress={() => setVisibleCount(visibleCount + ERROR_PAGE_SIZE)}
        />
      )}
    </Section>
  );
}

export function ChangeSection({ result: { changes, createdCount, updatedCount } }: ResultProps): ReactNode {
  if (changes.length === 0) return null;
  return (
    <Section title="What will change" caption={formatRemainder(createdCount + updatedCount - changes.length)}>
      {changes.map((change) => (
        <ListRow
          key={change.row}
          title={change.label}
          trailing={
            change.outcome === 'created' ? (
              <StatusChip label="New" icon="add" tone="success" />
            ) : (
              <StatusChip label="Changed" icon="edit" tone="info" />
            )
          }
        >
          <Text color="muted" numberOfLines={change.outcome === 'created' ? 3 : undefined}>
            {formatFields(change)}
          </Text>
        </ListRow>
      ))}
    </Section>
  );
}
