import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ActionBar, Button, DateField, EmptyState, QueryFallback, VirtualList } from '@/components/core';
import { formatWeekdayDate } from '@/lib/format';

import type { PaneProps } from './PaneProps';
import { NewRouteSheet } from './RouteFormSheets';
import { RouteRow } from './RouteRow';

export function RouteListPane({ planner, map }: PaneProps): ReactNode {
  const { date, routesQuery, selectRoute } = planner;
  const [isCreating, setIsCreating] = useState(false);
  return (
    <>
      <VirtualList
        items={routesQuery.data ?? []}
        getItemKey={(route) => route.id}
        renderItem={(route, index) => (
          <RouteRow
            route={route}
            colorIndex={index}
            detail={route.date !== date && `From ${formatWeekdayDate(route.date)}`}
            onSelect={selectRoute}
          />
        )}
        onRefresh={routesQuery.refetch}
        header={
          <>
            <DateField
              label="Date"
              isLabelHidden
              value={date}
              onChange={(value) => router.setParams({ date: value ?? undefined })}
            />
            {map}
          </>
        }
        empty={
          routesQuery.data ? (
            <EmptyState
              icon="route"
              title="No routes yet"
              message="Start a route yourself, or let Plan the day share the orders between your drivers."
            />
          ) : (
            <QueryFallback query={routesQuery} />
          )
        }
      />
      <ActionBar>
        <Button
          label="Plan the day"
          variant="secondary"
          onPress={() => router.push(`/plan-day?date=${date}`)}
        />
        <Button label="New route" onPress={() => setIsCreating(true)} />
      </ActionBar>
      {isCreating && (
        <NewRouteSheet date={date} onCreated={selectRoute} onClose={() => setIsCreating(false)} />
      )}
    </>
  );
}
