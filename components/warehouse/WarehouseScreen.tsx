import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { SearchBar, SplitView } from '@/components/core';
import { DispatchScreen, ReadyOrderList } from '@/components/dispatch';
import { ScreenLayout } from '@/components/shell';
import { findOrderByPackaging } from '@/domain/dispatch/scanCheck';
import { recordPackagingScan } from '@/hooks/dispatch/usePackagingScans';
import { useDefaultLocation } from '@/hooks/useDefaultLocation';
import { useReadyOrders } from '@/hooks/useDispatch';
import { useLocation } from '@/hooks/useLocations';
import { useSplitSelection } from '@/hooks/useSplitSelection';

import { ALL_LOCATIONS, LocationFilterButton } from './LocationFilterButton';

const sections = {
  dispatch: {
    searchLabel: 'Search ready orders',
    List: ReadyOrderList,
    getDetailHref: (id: string) => `/dispatch/${id}`,
    renderDetail: (id: string, onSelect: (id: string) => void) => (
      <DispatchScreen id={id} onOpenOrder={onSelect} isPane />
    ),
    placeholder: {
      icon: 'qr-code-scanner',
      title: 'Choose an order to dispatch',
      message: 'Or scan its label or one of its box marks.',
    },
  },
} as const;

function setSearch(search: string): void {
  router.setParams({ search: search || undefined });
}

export function WarehouseScreen(): ReactNode {
  const params = useLocalSearchParams<{ section?: string; search?: string; locationId?: string }>();
  const { search = '' } = params;
  const { searchLabel, List, getDetailHref, renderDetail, placeholder } = sections.dispatch;
  const { selectedId, selectItem } = useSplitSelection(getDetailHref);
  const { defaultLocationId } = useDefaultLocation();
  const locationFilter = params.locationId ?? defaultLocationId ?? ALL_LOCATIONS;
  const locationId = locationFilter === ALL_LOCATIONS ? undefined : locationFilter;
  const location = useLocation(locationId ?? null);
  const { data: readyOrders = [] } = useReadyOrders(locationId);
  const [searchResetCount, setSearchResetCount] = useState(0);

  /** A hardware scanner types into the search field while that has the focus. */
  function openScannedOrder(text: string): void {
    const order = findOrderByPackaging(readyOrders, text);
    if (!order) return;
    recordPackagingScan('dispatch', order, text);
    setSearch('');
    setSearchResetCount(searchResetCount + 1);
    selectItem(order.id);
  }

  const toolbar = (
    <>
      <SearchBar
        key={searchResetCount}
        label={searchLabel}
        value={search}
        onChange={setSearch}
        onSubmit={openScannedOrder}
        actions={
          <LocationFilterButton
            value={locationFilter}
            onChange={(value) => router.setParams({ locationId: value })}
          />
        }
      />
    </>
  );
  return (
    <SplitView
      list={
        <ScreenLayout
          title="Warehouse"
          subtitle={locationId ? location?.name : 'All locations'}
          toolbar={toolbar}
          isScrollable={false}
        >
          <List
            search={search}
            locationId={locationId}
            selectedId={selectedId}
            onSelect={selectItem}
            onClearSearch={() => setSearch('')}
          />
        </ScreenLayout>
      }
      detail={selectedId ? renderDetail(selectedId, selectItem) : null}
      placeholder={placeholder}
    />
  );
}
