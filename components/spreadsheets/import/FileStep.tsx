import { partition } from 'es-toolkit';
import type { ReactNode } from 'react';

import { ListRow, Section, Text } from '@/components/core';
import { MAX_IMPORT_FILE_BYTES } from '@/domain/imports/sourceErrors';
import {
  getColumnLabel,
  importLayouts,
  type ImportKind,
  type ImportLayout,
} from '@/domain/spreadsheets/layouts';
import { saveFile } from '@/lib/files/fileActions';
import { showErrorToast } from '@/lib/showErrorToast';

import { kindAppearances } from '../kindAppearances';
import type { ImportFlow } from './useImportFlow';

export function FileStep({ kind, flow }: { kind: ImportKind; flow: ImportFlow }): ReactNode {
  const { columns, requiredColumns }: ImportLayout = importLayouts[kind];
  const [requiredKeys, optionalKeys] = partition(Object.keys(columns), (key) =>
    requiredColumns.includes(key),
  );

  function joinLabels(keys: string[], separator: string): string {
    return keys.map((key) => getColumnLabel(kind, key)).join(separator);
  }

  function saveTemplate(): void {
    const bytes = new TextEncoder().encode(`\uFEFF${joinLabels(Object.keys(columns), ',')}\r\n`);
    saveFile({ name: `${kind}-template.csv`, contentType: 'text/csv', bytes }).catch(showErrorToast);
  }

  return (
    <>
      <Text variant="bodyLarge">{kindAppearances[kind].explanation}</Text>
      <ListRow
        isCard
        icon="upload-file"
        tone="info"
        title={flow.file?.name ?? 'No file chosen'}
        subtitle={`CSV, TSV or XLSX, up to ${MAX_IMPORT_FILE_BYTES / 2 ** 20}\u00A0MB`}
        onPress={() => void flow.chooseFile()}
      />
      <Section
        title="Columns"
        caption="Your columns can be in any order and have other names. Nothing changes until you confirm the preview."
      >
        <ListRow title="Needed" subtitle={joinLabels(requiredKeys, ', ')} />
        <ListRow title="Optional" subtitle={joinLabels(optionalKeys, ', ')} />
        <ListRow icon="file-download" title="Download a template" onPress={saveTemplate} />
      </Section>
    </>
  );
}
