import { useState, type ReactNode } from 'react';

import { ActionBar, Button, DateField, QueryView, Sheet, Text } from '@/components/core';
import type { RouteSummary } from '@/domain/deliveries/schemas';
import { useDayRoutes } from '@/hooks/planning/usePlanning';
import { formatWeekdayDate } from '@/lib/format';

import { NewRouteSheet, type NewRouteSheetProps } from './RouteFormSheets';
import { RouteRow } from './RouteRow';

interface RouteChoiceSheetProps extends NewRouteSheetProps {
  title: string;
  excludedRouteId?: string;
  onSelect: (route: RouteSummary) => void;
}

/** Offers the routes of any date, or a new one. Mount it only while it is open. */
export function RouteChoiceSheet({
  title,
  excludedRouteId,
  onSelect,
  ...newRouteProps
}: RouteChoiceSheetProps): ReactNode {
  const [date, setDate] = useState(newRouteProps.date);
  const [isCreating, setIsCreating] = useState(false);
  const routesQuery = useDayRoutes(date);
  if (isCreating) return <NewRouteSheet {...newRouteProps} date={date} />;

  function handleSelect(route: RouteSummary): void {
    newRouteProps.onClose();
    onSelect(route);
  }

  return (
    <Sheet
      isOpen
      title={title}
      onClose={newRouteProps.onClose}
      toolbar={
        <DateField label="Date" isLabelHidden value={date} onChange={(value) => setDate(value ?? date)} />
      }
      footer={
        <ActionBar>
          <Button label="New route" icon="add" variant="secondary" onPress={() => setIsCreating(true)} />
        </ActionBar>
      }
    >
      <QueryView query={routesQuery}>
        {(allRoutes) => {
          const routes = allRoutes.filter((route) => route.id !== excludedRouteId);
          if (routes.length === 0)
            return <Text color="muted">No other routes on {formatWeekdayDate(date)}.</Text>;
          return routes.map((route) => <RouteRow key={route.id} route={route} onSelect={handleSelect} />);
        }}
      </QueryView>
    </Sheet>
  );
}
