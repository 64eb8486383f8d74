import { router } from 'expo-router';
import { useEffect } from 'react';

import type { MenuAction } from '@/components/core';
import type { ImportKind } from '@/domain/spreadsheets/layouts';
import { useCsvExport, type CsvExportName, type CsvExportRequest } from '@/hooks/useCsvExport';
import { usePermittedImportKinds } from '@/hooks/useSpreadsheetImport';
import { showToast } from '@/lib/toast';

import { kindAppearances } from './kindAppearances';

const SLOW_EXPORT_MS = 2_000;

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
  useEffect(() => {
    if (!isPending) return undefined;
    const timer = setTimeout(() => showToast({ type: 'info', title: 'Preparing the file…' }), SLOW_EXPORT_MS);
    return () => clearTimeout(timer);
  }, [isPending]);
  return {
    label,
    icon: 'file-download',
    description: isPending ? 'Preparing the file…' : description,
    isDisabled: isPending,
    onPress: () => save(request),
  };
}
