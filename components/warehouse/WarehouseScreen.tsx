import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { SearchBar, SegmentedControl, SplitView } from '@/components/core';
import { DispatchScreen, ReadyOrderList } from '@/components/dispatch';
import { PickingQueue, PickListScreen } from '@/components/picking';
import { PrintHandoverButton } from '@/components/printing';
import { ReceivingList, ReceivingScreen } from '@/components/purchasing';
import { ScreenLayout } from '@/components/shell';
import { findOrderByPackaging } from '@/domain/dispatch/scanCheck';
import { recordPackagingScan } from '@/hooks/dispatch/usePackagingScans';
import { useOpenPickLists } from '@/hooks/picking/usePickLists';
import { useDefaultLocation } from '@/hooks/useDefaultLocation';
import { useQueuedDispatchIds, useReadyOrders } from '@/hooks/useDispatch';
import { useLocation } from '@/hooks/useLocations';
import { useReceivingOrders } from '@/hooks/usePurchaseOrders';
import { useBreakpoints } from '@/hooks/useBreakpoints';
import { useSplitSelection } from '@/hooks/useSplitSelection';
import { setSearchParam } from '@/lib/navigation';

import { ALL_LOCATIONS, LocationFilterButton } from './LocationFilterButton';

const sections = {
  picking: {
    searchLabel: 'Search orders to pick',
    List: PickingQueue,
    getDetailHref: (id: string) => `/pick-list/${id}`,
    renderDetail: (id: string) => <PickListScreen id={id} isPane />,
    placeholder: {
      icon: 'checklist',
      title: 'No pick list selected',
      message: 'A pick list opens here when you start it, choose it or scan its printout.',
    },
  },
  dispatch: {
    searchLabel: 'Search ready orders',
    List: ReadyOrderList,
    getDetailHref: (id: string) => `/dispatch/${id}`,
    renderDetail: (id: string, onSelect: (id: string) => void) => (
      <DispatchScreen id={id} onOpenOrder={onSelect} isPane />
    ),
    placeholder: {
      icon: 'qr-code-scanner',
      title: 'No order selected',
      message: 'An order opens here when you choose it, or scan its label or a box mark.',
    },
  },
  receiving: {
    searchLabel: 'Search purchase orders',
    List: ReceivingList,
    getDetailHref: (id: string) => `/receiving/${id}`,
    renderDetail: (id: string) => <ReceivingScreen key={id} id={id} isPane />,
    placeholder: {
      icon: 'move-to-inbox',
      title: 'No delivery selected',
      message: 'A delivery opens here when you choose it or scan its purchase order.',
    },
  },
} as const;

export function WarehouseScreen(): ReactNode {
  const params = useLocalSearchParams<{ section?: string; search?: string; locationId?: string }>();
  const { search = '' } = params;
  const section =
    params.section === 'picking' || params.section === 'receiving' ? params.section : 'dispatch';
  const { searchLabel, List, getDetailHref, renderDetail, placeholder } = sections[section];
  const { selectedId, selectItem } = useSplitSelection(getDetailHref);
  const { defaultLocationId } = useDefaultLocation();
  const locationFilter = params.locationId ?? defaultLocationId ?? ALL_LOCATIONS;
  const locationId = locationFilter === ALL_LOCATIONS ? undefined : locationFilter;
  const location = useLocation(locationId ?? null);
  const { data: readyOrders = [] } = useReadyOrders(locationId);
  const { data: purchaseOrders = [] } = useReceivingOrders(locationId);
  const { data: pickLists = [] } = useOpenPickLists(locationId);
  // Three segments with a badge each do not fit a narrow phone.
  const { isNarrow } = useBreakpoints();
  const queuedOrderIds = useQueuedDispatchIds();
  const [searchResetCount, setSearchResetCount] = useState(0);

  /** A hardware scanner types into the search field while that has the focus. */
  function openScannedOrder(text: string): void {
    const order = section === 'dispatch' && findOrderByPackaging(readyOrders, text);
    if (!order) return;
    recordPackagingScan('dispatch', order, text);
    setSearchParam('');
    setSearchResetCount(searchResetCount + 1);
    selectItem(order.id);
  }

  const toolbar = (
    <>
      <SegmentedControl
        label="Warehouse work"
        options={[
          { value: 'picking', label: 'Picking', badgeCount: isNarrow ? 0 : pickLists.length },
          {
            value: 'dispatch',
            label: 'Dispatch',
            badgeCount: readyOrders.filter((order) => !order.needsReview && !queuedOrderIds.has(order.id))
              .length,
          },
          { value: 'receiving', label: 'Receiving', badgeCount: purchaseOrders.length },
        ]}
        value={section}
        onChange={(value) => router.setParams({ section: value, search: undefined, selected: undefined })}
      />
      <SearchBar
        key={searchResetCount}
        label={searchLabel}
        value={search}
        onChange={setSearchParam}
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
          actions={section === 'dispatch' && <PrintHandoverButton locationId={locationId} />}
          toolbar={toolbar}
          isScrollable={false}
        >
          <List
            search={search}
            locationId={locationId}
            selectedId={selectedId}
            onSelect={selectItem}
            onClearSearch={() => setSearchParam('')}
          />
        </ScreenLayout>
      }
      detail={selectedId ? renderDetail(selectedId, selectItem) : null}
      placeholder={placeholder}
    />
  );
}
