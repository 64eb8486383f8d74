import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button, IconButton, Row, Stack } from '@/components/core';
import type { ImportSummary } from '@/domain/imports/summary';
import { useImportOrders, useOrderSources } from '@/hooks/useImports';
import { usePermission } from '@/hooks/useSession';
import { pickFile } from '@/lib/files/pickFile';
import type { UploadFile } from '@/lib/files/types';
import { showErrorToast } from '@/lib/showErrorToast';
import { showToast } from '@/lib/toast';

import { formatImportedCount, formatOtherCounts } from '../summaryText';
import { ImportSummarySheet } from './ImportSummarySheet';
import { UploadOrdersSheet } from './UploadOrdersSheet';

function PermittedImportActions(): ReactNode {
  const canManageConnections = usePermission('company.manage');
  const sources = useOrderSources().data;
  const importOrders = useImportOrders();
  const [file, setFile] = useState<UploadFile | null>(null);
  const [summary, setSummary] = useState<ImportSummary | null>(null);

  async function fetchOrders(): Promise<void> {
    const result = await importOrders.submit({});
    if (!result) return;
    const title = formatImportedCount(result);
    const message = formatOtherCounts(result);
    if (result.errors.length > 0 || result.needsReviewCount > 0) setSummary(result);
    else if (result.importedCount === 0 && !message && sources?.every((source) => source.type === 'file')) {
      showToast({
        type: 'info',
        title,
        message: `No shop is connected. Upload an export, or ${canManageConnections ? 'connect' : 'ask a manager to connect'} one.`,
        action: canManageConnections
          ? { label: 'Connect', onPress: () => router.push('/connections') }
          : undefined,
      });
    } else
      showToast({
        title,
        message,
        action: message ? { label: 'Details', onPress: () => setSummary(result) } : undefined,
      });
  }

  function handleUploadClose(result: ImportSummary | null): void {
    setFile(null);
    setSummary(result);
  }

  return (
    <>
      <Row gap="sm">
        <Stack isFlexible>
          <Button
            isCompact
            icon="cloud-download"
            label="Fetch new orders"
            isLoading={importOrders.isPending}
            onPress={() => void fetchOrders()}
          />
        </Stack>
        <IconButton
          variant="secondary"
          icon="upload-file"
          label="Upload an export"
          onPress={() => void pickFile().then(setFile, showErrorToast)}
        />
      </Row>
      {file && <UploadOrdersSheet file={file} onClose={handleUploadClose} />}
      {summary && <ImportSummarySheet summary={summary} onClose={() => setSummary(null)} />}
    </>
  );
}

/** Renders nothing for a role that cannot import. */
export function ImportOrdersActions(): ReactNode {
  return usePermission('orders.manage') ? <PermittedImportActions /> : null;
}
