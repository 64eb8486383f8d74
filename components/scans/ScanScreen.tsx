import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ListRow, QueryView, Section } from '@/components/core';
import { LinkBarcodeSheet } from '@/components/inventory';
import { ScannerViewfinder } from '@/components/scanner';
import { ScreenLayout } from '@/components/shell';
import { cleanScanText } from '@/domain/barcodes/scan';
import { useBinOpener } from '@/hooks/inventory/useBins';
import { useScanOpener } from '@/hooks/scans/useScanOpener';
import { useScanMatches } from '@/hooks/scans/useScanResolver';
import { usePermission } from '@/hooks/useSession';

import { ScanMatchList } from './ScanMatchList';
import { UnknownCodeActions } from './UnknownCodeActions';

function ScannableCodes(): ReactNode {
  const canReadOrders = usePermission('orders.read');
  const canDispatch = usePermission('warehouse.operate');
  const orderAction = canDispatch ? 'Opens its dispatch or order' : 'Opens its order';
  return (
    <Section title="What you can scan">
      <ListRow
        icon="label"
        tone="neutral"
        title="Box mark or label"
        subtitle={canReadOrders ? orderAction : 'Opens its stop on your route'}
      />
      {canReadOrders && (
        <ListRow icon="inventory" tone="neutral" title="Product barcode" subtitle="Shows its stock" />
      )}
      {canReadOrders && (
        <ListRow icon="shelves" tone="neutral" title="Bin label" subtitle="Lists what is kept there" />
      )}
      {canReadOrders && (
        <ListRow
          icon="description"
          tone="neutral"
          title="Paperwork"
          subtitle="Opens the order or purchase order"
        />
      )}
    </Section>
  );
}

export function ScanScreen(): ReactNode {
  const { code, symbology } = useLocalSearchParams<{ code?: string; symbology?: string }>();
  const lookupQuery = useScanMatches(code ? { code, symbology } : null);
  const [isLinking, setIsLinking] = useState(false);
  const openBin = useBinOpener((href) => router.replace(href));
  const openScan = useScanOpener({
    onOpen: (href) => router.replace(href),
    onUnresolved: (query) => router.setParams(query),
  });

  return (
    <ScreenLayout title="Scan">
      <ScannerViewfinder
        onScan={openScan}
        onBinScan={openBin}
        hint="Scan any barcode to open it"
        isPaused={isLinking}
      />
      {code ? (
        <QueryView query={lookupQuery}>
          {({ matches }) =>
            matches.length > 0 ? (
              <ScanMatchList matches={matches} />
            ) : (
              <UnknownCodeActions code={cleanScanText(code)} onLinkBarcode={() => setIsLinking(true)} />
            )
          }
        </QueryView>
      ) : (
        <ScannableCodes />
      )}
      {isLinking && (
        <LinkBarcodeSheet
          code={code}
          onLinked={(product) => router.replace(`/product/${product.id}`)}
          onClose={() => setIsLinking(false)}
        />
      )}
    </ScreenLayout>
  );
}
