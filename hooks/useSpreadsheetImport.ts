import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { BoundEndpoint } from '@/apis/client/types';
import { spreadsheetImportApi } from '@/apis/spreadsheets';
import { hasPermission } from '@/domain/auth/permissions';
import type { Notation } from '@/domain/imports/sourceErrors';
import type { ImportEndpoint } from '@/domain/spreadsheets/endpoints';
import { importKindSchema, type ImportKind } from '@/domain/spreadsheets/layouts';
import {
  columnMatchSchema,
  type ChosenHeaders,
  type ColumnMatch,
  type ImportProgress,
  type ImportResult,
} from '@/domain/spreadsheets/schemas';
import { createId } from '@/lib/createId';
import { ApiError } from '@/lib/errors';
import type { UploadFile } from '@/lib/files/types';
import { getErrorMessage } from '@/lib/messages';

import { useApiMutation } from './useApiMutation';
import { useCurrentUser } from './useSession';

const PROGRESS_INTERVAL_MS = 500;

const endpointsByKind: Record<ImportKind, BoundEndpoint<ImportEndpoint>> = {
  products: spreadsheetImportApi.importProducts,
  customers: spreadsheetImportApi.importCustomers,
  stock: spreadsheetImportApi.importStock,
  'purchase-orders': spreadsheetImportApi.importPurchaseOrders,
  'tracking-numbers': spreadsheetImportApi.importTrackingNumbers,
};

export interface ImportSettings extends Notation {
  chosenHeaders: ChosenHeaders;
  locationId?: string;
}

export interface RequestProgress extends Partial<ImportProgress> {
  isDryRun: boolean;
  uploadedFraction: number;
}

/** A file that lacks a required column has a `columnMatch` and no `result`. */
interface FileOutcome {
  columnMatch: ColumnMatch;
  result: ImportResult | null;
}

interface SpreadsheetImport {
  /** Resolves to null after a failure, which `errorMessage` then describes. */
  sendFile: (file: UploadFile, settings: ImportSettings, isDryRun: boolean) => Promise<FileOutcome | null>;
  errorMessage: string | null;
  /** Null unless a request is running. */
  progress: RequestProgress | null;
}

export function usePermittedImportKinds(): ImportKind[] {
  const { role } = useCurrentUser();
  return importKindSchema.options.filter((kind) => hasPermission(role, endpointsByKind[kind].permission));
}

export function useSpreadsheetImport(kind: ImportKind): SpreadsheetImport {
  const previewMutation = useApiMutation(endpointsByKind[kind], { entityTypes: [] });
  const importMutation = useApiMutation(endpointsByKind[kind], {
    entityTypes: ['product', 'customer', 'purchase_order', 'order'],
  });
  const [request, setRequest] = useState<{ id: string; isDryRun: boolean } | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const progressQuery = useQuery({
    queryKey: ['importProgress', request?.id],
    queryFn: request
      ? () => spreadsheetImportApi.getImportProgress.send({ params: { id: request.id } })
      : skipToken,
    refetchInterval: PROGRESS_INTERVAL_MS,
    gcTime: 0,
  });

  async function sendFile(
    file: UploadFile,
    { chosenHeaders, ...settings }: ImportSettings,
    isDryRun: boolean,
  ): Promise<FileOutcome | null> {
    let outcome: FileOutcome | null = null;
    function handleError(error: unknown): void {
      const columnMatch = error instanceof ApiError && columnMatchSchema.safeParse(error.problem.data).data;
      if (columnMatch) outcome = { columnMatch, result: null };
      else setErrorMessage(getErrorMessage(error));
    }

    const progressId = createId();
    setErrorMessage(null);
    setRequest({ id: progressId, isDryRun });
    const body = { ...settings, progressId, dryRun: isDryRun, columnHeaders: JSON.stringify(chosenHeaders) };
    const result = await (isDryRun ? previewMutation : importMutation).submit(
      { file, body, query: {} },
      { onError: handleError },
    );
    setRequest(null);
    return result ? { columnMatch: result, result } : outcome;
  }

  const { uploadProgress } = request?.isDryRun ? previewMutation : importMutation;
  return {
    sendFile,
    errorMessage,
    progress: request && {
      ...progressQuery.data,
      isDryRun: request.isDryRun,
      uploadedFraction: uploadProgress,
    },
  };
}
