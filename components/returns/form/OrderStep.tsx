import { router } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';

import {
  EmptyState,
  getRecordKey,
  NoMatchesState,
  PagedList,
  ProgressSteps,
  SearchBar,
  Section,
} from '@/components/core';
import { OrderCard } from '@/components/orders/OrderCard';
import { CameraToggleButton, ScannerViewfinder } from '@/components/scanner';
import { ScreenLayout } from '@/components/shell';
import type { OrderSummary } from '@/domain/orders/schemas';
import { SHIPPED_STATUSES } from '@/domain/orders/transitions';
import { useOrderScanner } from '@/hooks/returns/useOrderScanner';
import { useOrders } from '@/hooks/useOrders';
import { showErrorToast } from '@/lib/showErrorToast';

import { getReturnHref } from '../returnAppearance';
import { RETURN_STEPS } from './steps';

export function OrderStep({ onSelect }: { onSelect: (orderId: string) => void }): ReactNode {
  const [search, setSearch] = useState('');
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  // A search also finds orders still in transit, so that the next step can say what to do with them.
  const query = useOrders({ search, status: search ? SHIPPED_STATUSES : ['delivered'] });
  const handleScan = useOrderScanner({
    onOrderFound: onSelect,
    onReturnFound: (id) => router.replace(getReturnHref(id)),
  });
  const renderOrder = useCallback(
    (order: OrderSummary) => <OrderCard order={order} onPress={onSelect} />,
    [onSelect],
  );

  /** A hardware scanner types into the focused search field. Text that is no code remains as the search. */
  function submitCode(text: string): void {
    if (text !== '') handleScan({ text }).catch(showErrorToast);
  }

  const toolbar = (
    <>
      <ProgressSteps steps={RETURN_STEPS} currentIndex={RETURN_STEPS.indexOf('Order')} />
      <SearchBar
        label="Search orders"
        placeholder="Order or customer"
        value={search}
        onChange={setSearch}
        onSubmit={submitCode}
        actions={<CameraToggleButton label="Scan parcel" isOpen={isCameraOpen} onChange={setIsCameraOpen} />}
      />
    </>
  );
  const emptyState = search ? (
    <NoMatchesState
      title="No matching orders"
      message="Only orders that were sent out are listed. You can also scan the parcel."
      onClearSearch={() => setSearch('')}
    />
  ) : (
    <EmptyState
      icon="receipt-long"
      title="No delivered orders yet"
      message="An order can be returned once it is delivered."
    />
  );

  return (
    <ScreenLayout title="New return" backHref="/returns" toolbar={toolbar} isScrollable={isCameraOpen}>
      {isCameraOpen ? (
        <ScannerViewfinder hint="Scan the label, a box mark or the order number" onScan={handleScan} />
      ) : (
        <PagedList
          query={query}
          getItemKey={getRecordKey}
          renderItem={renderOrder}
          header={<Section title={search ? 'Matching orders' : 'Delivered orders'}>{null}</Section>}
          empty={emptyState}
        />
      )}
    </ScreenLayout>
  );
}
