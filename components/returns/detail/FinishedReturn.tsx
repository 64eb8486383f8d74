import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { ActionBar, Banner, Button, Section, StatusChip, VirtualList } from '@/components/core';
import { ScreenLayout } from '@/components/shell';
import type { CustomerReturn, ReturnLine } from '@/domain/returns/schemas';
import { useOrderScanner } from '@/hooks/returns/useOrderScanner';
import { useLocation } from '@/hooks/useLocations';

import { getReturnHref, getReturnStatus, summarizeConditions } from '../returnAppearance';
import { ReturnFacts } from './ReturnFacts';
import { ReturnLineRow } from './ReturnLineRow';

interface FinishedReturnProps {
  customerReturn: CustomerReturn;
  isQueued?: boolean;
  isPane?: boolean;
  offlineUpdatedAt?: number;
}

function getLineKey({ productId, condition }: ReturnLine): string {
  return `${productId}:${condition}`;
}

function renderLine(line: ReturnLine): ReactElement {
  return <ReturnLineRow line={line} />;
}

/** Scanning the next parcel does the same as the button, and skips the search. */
function NextReturnBar(): ReactNode {
  useOrderScanner({
    onOrderFound: (orderId) => router.replace(`/return/new?orderId=${orderId}`),
    onReturnFound: (id) => router.replace(getReturnHref(id)),
  });
  return (
    <ActionBar>
      <Button
        variant="secondary"
        icon="add"
        label="Start another return"
        onPress={() => router.replace('/return/new')}
      />
    </ActionBar>
  );
}

function OutcomeBanner({ customerReturn, isQueued }: FinishedReturnProps): ReactNode {
  const location = useLocation(customerReturn.locationId);
  if (customerReturn.status === 'cancelled') {
    return <Banner tone="neutral" message="Stock was not changed. These items can go on a new return." />;
  }
  const summary = `${summarizeConditions(customerReturn.lines)}.`;
  return isQueued ? (
    <Banner
      tone="warning"
      icon="cloud-upload"
      title="Check-in is waiting to be sent"
      message={location ? `${location.name}: ${summary}` : summary}
    />
  ) : (
    <Banner
      tone="success"
      title={location ? `Checked in at ${location.name}` : 'Checked in'}
      message={summary}
    />
  );
}

export function FinishedReturn({
  customerReturn,
  isQueued = false,
  isPane,
  offlineUpdatedAt,
}: FinishedReturnProps): ReactNode {
  return (
    <ScreenLayout
      title={customerReturn.number}
      subtitle={customerReturn.customerName}
      status={<StatusChip {...getReturnStatus(customerReturn, isQueued)} />}
      backHref="/returns"
      isPane={isPane}
      offlineUpdatedAt={offlineUpdatedAt}
      isScrollable={false}
      footer={isPane ? undefined : <NextReturnBar />}
    >
      <VirtualList
        items={customerReturn.lines}
        getItemKey={getLineKey}
        renderItem={renderLine}
        header={
          <>
            <OutcomeBanner customerReturn={customerReturn} isQueued={isQueued} />
            <Section title="Items">{null}</Section>
          </>
        }
        footer={<ReturnFacts customerReturn={customerReturn} />}
      />
    </ScreenLayout>
  );
}
