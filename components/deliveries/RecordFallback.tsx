import type { ReactNode } from 'react';

import { EmptyState, QueryView } from '@/components/core';
import { ScreenLayout } from '@/components/shell';
import type { RecordQuery } from '@/hooks/deliveries/useDeliveries';
import { useOpenTab } from '@/hooks/useOpenTab';

const textsByRecordType = {
  route: {
    title: "This route isn't available",
    message: 'It may have been discarded or given to another driver.',
  },
  stop: {
    title: "This stop isn't available",
    message: 'It may have been cancelled or moved to another route.',
  },
};

interface RecordFallbackProps {
  title: string;
  recordType: keyof typeof textsByRecordType;
  query: RecordQuery<unknown>;
  isPane?: boolean;
}

/** The screen of a route or stop that is loading, unreachable or gone. */
export function RecordFallback({ title, recordType, query, isPane }: RecordFallbackProps): ReactNode {
  const openTab = useOpenTab();
  return (
    <ScreenLayout title={title} backHref="/deliveries" isPane={isPane}>
      {query.isMissing ? (
        <EmptyState
          icon="wrong-location"
          {...textsByRecordType[recordType]}
          action={isPane ? undefined : { label: 'Back to Deliveries', onPress: () => openTab('/deliveries') }}
        />
      ) : (
        <QueryView query={query}>{() => null}</QueryView>
      )}
    </ScreenLayout>
  );
}
