import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { DetailRow, ListRow, Section, Stack, Text, VirtualList, QueryFallback } from '@/components/core';
import { formatDelta, movementAppearances } from '@/components/inventory/stockTexts';
import { ScreenLayout } from '@/components/shell';
import type { StockDocument } from '@/domain/inventory/documentSchemas';
import { useStockDocument } from '@/hooks/useProducts';
import { formatDateTime, formatNumber } from '@/lib/format';

type DocumentLine = StockDocument['lines'][number];

function renderLine({ productId, name, sku, qtyCounted, onHandDelta }: DocumentLine): ReactElement {
  return (
    <ListRow
      isCard
      title={name}
      subtitle={sku}
      trailing={
        <Stack gap="none" align="end">
          <Text variant="titleMedium" isTabular>
            {formatDelta(onHandDelta)}
          </Text>
          {qtyCounted !== null && (
            <Text variant="bodySmall" color="muted">
              {formatNumber(qtyCounted)} counted
            </Text>
          )}
        </Stack>
      }
      onPress={() => router.push(`/product/${productId}`)}
    />
  );
}

export function StockDocumentScreen({ id }: { id: string }): ReactNode {
  const query = useStockDocument(id);
  const document = query.data;
  return (
    <ScreenLayout
      title={document ? movementAppearances[document.type].label : 'Stock change'}
      backHref="/inventory"
      isScrollable={!document}
    >
      {document ? (
        <VirtualList
          items={document.lines}
          getItemKey={(line) => line.productId}
          renderItem={renderLine}
          header={
            <>
              <Section>
                <DetailRow label="Location" value={document.locationName} />
                <DetailRow label="When" value={formatDateTime(document.occurredAt)} />
                <DetailRow label="By" value={document.createdByName} />
                {document.reason !== null && <DetailRow label="Reason" value={document.reason} />}
              </Section>
              <Section title="Products">{null}</Section>
            </>
          }
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </ScreenLayout>
  );
}
