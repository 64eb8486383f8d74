import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';

import {
  ActionBar,
  Button,
  EmptyState,
  ListRow,
  NoMatchesState,
  PagedList,
  SearchBar,
} from '@/components/core';
import { LocationField } from '@/components/locations';
import { ScreenLayout } from '@/components/shell';
import { useImportAction } from '@/components/spreadsheets';
import type { Bin } from '@/domain/inventory/binEndpoints';
import { getBinHref, useBins } from '@/hooks/inventory/useBins';
import { useToastScanner } from '@/hooks/scanner/useToastScanner';
import { useDefaultLocation } from '@/hooks/useDefaultLocation';
import { usePermission } from '@/hooks/useSession';
import { formatCount } from '@/lib/format';
import type { ScanResult } from '@/lib/scanner/types';

import { BinLabelsSheet } from './BinLabelsSheet';

function getBinCode(bin: Bin): string {
  return bin.binCode;
}

function refuseScan(): ScanResult {
  return { outcome: 'mismatch', message: 'That is not a bin label' };
}

export function BinListScreen(): ReactNode {
  const canOperate = usePermission('warehouse.operate');
  const { defaultLocationId } = useDefaultLocation();
  const locationId = useLocalSearchParams<{ locationId?: string }>().locationId ?? defaultLocationId;
  const importAction = useImportAction('stock');
  const [search, setSearch] = useState('');
  const [isPrinting, setIsPrinting] = useState(false);
  const query = useBins(locationId, search);
  const firstPage = query.isPlaceholderData ? undefined : query.data?.pages[0];

  function openBin(binCode: string): ScanResult {
    router.push(getBinHref(binCode, locationId));
    return { outcome: 'match', message: `Bin ${binCode}` };
  }

  useToastScanner(refuseScan, { onBinScan: openBin });

  function renderBin({ binCode, productCount }: Bin): ReactElement {
    return (
      <ListRow
        isCard
        icon="shelves"
        title={binCode}
        subtitle={formatCount(productCount, 'product')}
        onPress={() => openBin(binCode)}
      />
    );
  }

  function renderEmptyState(): ReactElement {
    return search ? (
      <NoMatchesState title="No matching bins" onClearSearch={() => setSearch('')} />
    ) : (
      <EmptyState
        icon="shelves"
        title="No bins here yet"
        message="Print labels for your shelves. Then scan each label, and the products that are kept there."
        secondaryAction={importAction}
      />
    );
  }

  return (
    <ScreenLayout
      title="Bins"
      backHref="/more"
      isScrollable={false}
      toolbar={
        <>
          <LocationField
            isLabelHidden
            value={locationId}
            onChange={(id) => router.setParams({ locationId: id })}
          />
          <SearchBar label="Search bins" value={search} onChange={setSearch} />
        </>
      }
      footer={
        <ActionBar>
          <Button
            variant={canOperate ? 'secondary' : 'primary'}
            label="Print labels"
            onPress={() => setIsPrinting(true)}
          />
          {canOperate && (
            <Button
              label="Set bins"
              onPress={() =>
                router.push({ pathname: '/stock/put-away', params: { locationId: locationId ?? undefined } })
              }
            />
          )}
        </ActionBar>
      }
    >
      {locationId ? (
        <PagedList query={query} getItemKey={getBinCode} renderItem={renderBin} empty={renderEmptyState()} />
      ) : (
        <EmptyState icon="place" title="Choose a location" message="Each location has its own bins." />
      )}
      {isPrinting && (
        <BinLabelsSheet
          firstPage={firstPage}
          locationId={locationId}
          search={search}
          onClose={() => setIsPrinting(false)}
        />
      )}
    </ScreenLayout>
  );
}
