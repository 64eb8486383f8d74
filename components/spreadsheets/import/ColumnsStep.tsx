import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';

import { SelectField, Text, TileGrid } from '@/components/core';
import { LocationField } from '@/components/locations';
import { importLayouts, type ImportKind, type ImportLayout } from '@/domain/spreadsheets/layouts';

import type { ImportFlow } from './useImportFlow';

export function ColumnsStep({ kind, flow }: { kind: ImportKind; flow: ImportFlow }): ReactNode {
  const { columns, requiredColumns }: ImportLayout = importLayouts[kind];
  const { columnMatch, selectedHeaders, chooseHeader } = flow;
  const options = uniq(columnMatch?.headers ?? []).map((header) => ({ value: header, label: header }));

  function formatSample(key: string): string | undefined {
    const isCurrent = selectedHeaders[key] === columnMatch?.columnHeaders[key];
    const sampleValue = isCurrent && columnMatch?.sampleValues?.[key];
    return sampleValue ? `For example: ${sampleValue}` : undefined;
  }

  return (
    <>
      <Text variant="bodyLarge">
        Check which column of the file holds each detail. An empty cell never erases anything.
      </Text>
      {'location' in columns && !selectedHeaders.location && (
        <LocationField
          label="Location for every row"
          value={flow.settings.locationId}
          onChange={(locationId) => flow.changeSettings({ locationId })}
        />
      )}
      <TileGrid phoneColumnCount={1} columnCount={2}>
        {Object.entries(columns).map(([key, [label]]) => (
          <SelectField
            key={key}
            label={label}
            placeholder={requiredColumns.includes(key) ? 'Choose a column' : 'Not imported'}
            hint={formatSample(key)}
            options={options}
            value={selectedHeaders[key]}
            onChange={(header) => chooseHeader(key, header)}
            onClear={requiredColumns.includes(key) ? undefined : () => chooseHeader(key, null)}
          />
        ))}
      </TileGrid>
    </>
  );
}
