import type { ReactNode } from 'react';

import { QueryFallback } from '@/components/core';
import { ScreenLayout } from '@/components/shell';
import { applyReturnCheckIn } from '@/domain/returns/rules';
import { useQueuedCheckIns, useReturn } from '@/hooks/useReturns';

import { FinishedReturn } from './FinishedReturn';
import { OpenReturn } from './OpenReturn';

export function ReturnScreen({ id, isPane }: { id: string; isPane?: boolean }): ReactNode {
  const query = useReturn(id);
  const queuedCheckIn = useQueuedCheckIns().get(id);
  const customerReturn = query.data;

  if (!customerReturn) {
    return (
      <ScreenLayout title="Return" backHref="/returns" isPane={isPane}>
        <QueryFallback query={query} />
      </ScreenLayout>
    );
  }
  const layoutProps = { isPane, offlineUpdatedAt: query.offlineUpdatedAt };
  if (customerReturn.status !== 'open')
    return <FinishedReturn customerReturn={customerReturn} {...layoutProps} />;
  if (!queuedCheckIn) return <OpenReturn key={id} customerReturn={customerReturn} {...layoutProps} />;
  return (
    <FinishedReturn
      customerReturn={applyReturnCheckIn(customerReturn, queuedCheckIn)}
      isQueued
      {...layoutProps}
    />
  );
}
