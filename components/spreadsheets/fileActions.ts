import { router } from 'expo-router';

import type { MenuAction } from '@/components/core';
import type { ImportKind } from '@/domain/spreadsheets/layouts';
import { useCsvExport, type CsvExportName, type CsvExportRequest } from '@/hooks/useCsvExport';
import { usePermittedImportKinds } from '@/hooks/useSpreadsheetImport';

import { kindAppearances } from './kindAppearances';

/** Undefined when the user may not import `kind`. */
export function useImportAction(kind: ImportKind): MenuAction | undefined {
  if (!usePermittedImportKinds().includes(kind)) return undefined;
  return {
    label: `Import ${kindAppearances[kind].name}`,
    icon: 'upload-file',
    onPress: () => router.push({ pathname: '/import', params: { kind } }),
  };
}

export function useExportAction<Name extends CsvExportName>(
  name: Name,
  request: CsvExportRequest<Name>,
  label = 'Export this list',
  description = 'A CSV file for Excel, with the current filters',
): MenuAction {
  const { save, isPending } = useCsvExport(name);
  return {
    label,
    icon: 'file-download',
    description: isPending ? 'Preparing the file…' : description,
    isDisabled: isPending,
    onPress: () => save(request),
  };
}
