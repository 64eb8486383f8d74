import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { EmptyState, PagedList, SegmentedControl } from '@/components/core';
import { ScreenLayout } from '@/components/shell';
import type { Incident } from '@/domain/incidents/schemas';
import { useBusinessClock } from '@/hooks/useBusinessClock';
import { useIncidents } from '@/hooks/useIncidents';

import { CloseIncidentSheet } from './CloseIncidentSheet';
import { IncidentCard } from './IncidentCard';

const viewOptions = [
  { value: 'open', label: 'Open' },
  { value: 'closed', label: 'Closed' },
];

export function IncidentsScreen(): ReactNode {
  const isClosed = useLocalSearchParams<{ view?: string }>().view === 'closed';
  const query = useIncidents(isClosed);
  const { nowMs } = useBusinessClock();
  const [closingIncident, setClosingIncident] = useState<Incident | null>(null);
  return (
    <ScreenLayout
      title="Needs attention"
      isScrollable={false}
      toolbar={
        <SegmentedControl
          label="Show"
          options={viewOptions}
          value={isClosed ? 'closed' : 'open'}
          onChange={(view) => router.setParams({ view })}
        />
      }
    >
      <PagedList
        query={query}
        getItemKey={(incident) => incident.id}
        renderItem={(incident) => (
          <IncidentCard incident={incident} nowMs={nowMs} onClose={setClosingIncident} />
        )}
        empty={
          isClosed ? (
            <EmptyState
              icon="history"
              title="Nothing closed yet"
              message="Problems that were resolved or closed are kept here."
            />
          ) : (
            <EmptyState
              icon="check-circle"
              tone="success"
              title="Nothing needs attention"
              message="Failed deliveries, failed imports and other problems appear here as they happen."
            />
          )
        }
      />
      {closingIncident && (
        <CloseIncidentSheet incident={closingIncident} onClose={() => setClosingIncident(null)} />
      )}
    </ScreenLayout>
  );
}
