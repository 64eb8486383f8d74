import { useState } from 'react';

import type { FirstFile } from '@/domain/imports/connections';
import type { Notation } from '@/domain/imports/sourceErrors';
import { mergeRepeatedImport, type ImportSummary } from '@/domain/imports/summary';
import { useImportOrderFile, useImportOrderFileByFormat } from '@/hooks/useImports';
import type { UploadFile } from '@/lib/files/types';
import { getErrorMessage } from '@/lib/messages';

/** A connection, or the settings of the one that the file's format selects. */
export type UploadTarget = { connectionId: string } | FirstFile;

interface OrderUpload {
  uploadFile: (target: UploadTarget, notation: Notation) => Promise<void>;
  /** The result so far, while it has ambiguous values. */
  partialSummary: ImportSummary | null;
  ambiguousDate: string | undefined;
  ambiguousNumber: string | undefined;
  errorMessage: string | null;
  /** Null unless an upload is running. */
  progress: number | null;
}

function findRefusedValue(summary: ImportSummary | null, problemCode: string): string | undefined {
  const value = summary?.errors.find((error) => error.data?.code === problemCode)?.data?.value;
  return typeof value === 'string' ? value : undefined;
}

/** Calls `onImported` once no value of `file` is ambiguous. */
export function useOrderUpload(file: UploadFile, onImported: (summary: ImportSummary) => void): OrderUpload {
  const importFile = useImportOrderFile();
  const importFileByFormat = useImportOrderFileByFormat();
  const [partialSummary, setPartialSummary] = useState<ImportSummary | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function uploadFile(target: UploadTarget, notation: Notation): Promise<void> {
    setErrorMessage(null);
    const options = { onError: (error: unknown) => setErrorMessage(getErrorMessage(error)) };
    const reply = await ('connectionId' in target
      ? importFile.submit({ params: { id: target.connectionId }, body: notation, file }, options)
      : importFileByFormat.submit({ body: { ...target, ...notation }, file }, options));
    if (!reply) return;
    const summary = partialSummary ? mergeRepeatedImport(partialSummary, reply) : reply;
    if (findRefusedValue(summary, 'ambiguous_date') ?? findRefusedValue(summary, 'ambiguous_number'))
      setPartialSummary(summary);
    else onImported(summary);
  }

  return {
    uploadFile,
    partialSummary,
    ambiguousDate: findRefusedValue(partialSummary, 'ambiguous_date'),
    ambiguousNumber: findRefusedValue(partialSummary, 'ambiguous_number'),
    errorMessage,
    progress: [importFile, importFileByFormat].find((mutation) => mutation.isPending)?.uploadProgress ?? null,
  };
}
