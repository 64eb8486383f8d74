import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import {
  ActionBar,
  Button,
  DetailRow,
  IconButton,
  ListRow,
  QueryView,
  Section,
  StatusChip,
  SwitchRow,
} from '@/components/core';
import { methodAppearances } from '@/components/orders/orderAppearance';
import { ScreenLayout } from '@/components/shell';
import type { Connection } from '@/domain/imports/connections';
import type { ImportSummary } from '@/domain/imports/summary';
import { useConnection, useImportConnectionOrders, useUpdateConnection } from '@/hooks/useConnections';
import { useLocation } from '@/hooks/useLocations';
import { pickFile } from '@/lib/files/pickFile';
import type { UploadFile } from '@/lib/files/types';
import { formatDateTime, formatEnumLabel } from '@/lib/format';
import { showErrorToast } from '@/lib/showErrorToast';
import { showToast } from '@/lib/toast';

import { ImportSummaryView } from '../ImportSummaryView';
import { UploadOrdersSheet } from '../orderImport/UploadOrdersSheet';
import { formatImportedCount, formatOtherCounts, isConnectionError } from '../summaryText';
import { formatSchedule, getConnectionStatus, typeAppearances } from './connectionAppearance';
import { ShopSection } from './ShopSection';

/** A failed run needs no toast, because the screen shows it as the last import. */
function announceImport(summary: ImportSummary | null | undefined): void {
  if (!summary || summary.errors.some(isConnectionError)) return;
  showToast({ title: formatImportedCount(summary), message: formatOtherCounts(summary) });
}

function ImportActionBar({ connection: { id, type } }: { connection: Connection }): ReactNode {
  const importOrders = useImportConnectionOrders();
  const [file, setFile] = useState<UploadFile | null>(null);

  async function fetchOrders(): Promise<void> {
    announceImport((await importOrders.submit({ params: { id } }))?.lastRunSummary);
  }

  function handleUploadClose(summary: ImportSummary | null): void {
    setFile(null);
    announceImport(summary);
  }

  return (
    <>
      <ActionBar>
        {type === 'file' ? (
          <Button
            icon="upload-file"
            label="Upload an export"
            onPress={() => void pickFile().then(setFile, showErrorToast)}
          />
        ) : (
          <Button
            icon="cloud-download"
            label="Fetch new orders"
            isLoading={importOrders.isPending}
            onPress={() => void fetchOrders()}
          />
        )}
      </ActionBar>
      {file && <UploadOrdersSheet file={file} initialSourceId={id} onClose={handleUploadClose} />}
    </>
  );
}

function ConnectionDetails({ connection }: { connection: Connection }): ReactNode {
  const { id, type, version, lastRunAt, lastRunSummary } = connection;
  const location = useLocation(connection.fulfillmentLocationId);
  const updateConnection = useUpdateConnection();
  return (
    <>
      {lastRunSummary && lastRunAt ? (
        <ImportSummaryView
          summary={lastRunSummary}
          title={`Last import · ${formatDateTime(lastRunAt)}`}
          maxOrderErrorCount={5}
        />
      ) : null}
      <Section>
        <ListRow
          icon="fact-check"
          title="Order log"
          subtitle="Each order, and why it was skipped or failed"
          onPress={() =>
            router.push(
              `/connection/${id}/orders?outcome=${lastRunSummary?.failedCount ? 'failed' : 'imported'}`,
            )
          }
        />
        <ListRow
          icon="link"
          title="Map SKUs"
          subtitle="Items that match no product"
          onPress={() => router.push('/sku-mapping')}
        />
        <SwitchRow
          icon="pause"
          label="Pause"
          description={type === 'file' ? 'Hides this shop when uploading' : 'Stops fetching and sending'}
          isChecked={connection.isPaused}
          isDisabled={updateConnection.isPending}
          onChange={(isPaused) =>
            void updateConnection.submit({ params: { id }, body: { isPaused, version } })
          }
        />
      </Section>
      {type === 'woocommerce' && <ShopSection connection={connection} />}
      <Section title="Settings">
        {type !== 'file' && <DetailRow label="Address" value={connection.url} />}
        {type !== 'file' && (
          <DetailRow label="Fetch orders" value={formatSchedule(connection.intervalMinutes)} />
        )}
        <DetailRow label="Sent by" value={methodAppearances[connection.fulfillmentMethod].label} />
        <DetailRow label="Sent from" value={location?.name} />
        <DetailRow label="Channel" value={formatEnumLabel(connection.channel)} />
        <DetailRow label="Short code" value={connection.code} />
      </Section>
    </>
  );
}

export function ConnectionScreen({ id, isPane }: { id: string; isPane?: boolean }): ReactNode {
  const query = useConnection(id);
  const connection = query.data;
  return (
    <ScreenLayout
      title={connection?.name ?? 'Connection'}
      subtitle={connection && typeAppearances[connection.type].label}
      backHref="/connections"
      isPane={isPane}
      status={connection && <StatusChip {...getConnectionStatus(connection)} />}
      actions={
        connection && (
          <IconButton
            icon="edit"
            label="Edit connection"
            onPress={() => router.push(`/connection/${id}/edit`)}
          />
        )
      }
      footer={connection && !connection.isPaused && <ImportActionBar connection={connection} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>{(data) => <ConnectionDetails connection={data} />}</QueryView>
    </ScreenLayout>
  );
}
