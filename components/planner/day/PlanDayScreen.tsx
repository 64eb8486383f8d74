import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { QueryFallback, Stack } from '@/components/core';
import { ScreenLayout } from '@/components/shell';
import { dateSchema, idSchema } from '@/domain/common/schemas';
import { useLatestDayPlan } from '@/hooks/planning/useDayPlan';
import { useDrivers } from '@/hooks/planning/usePlanning';
import { useBusinessClock } from '@/hooks/useBusinessClock';

import { DayPlanForm, type OrderChoices } from './DayPlanForm';
import { DayPlanResult } from './DayPlanResult';

export function PlanDayScreen(): ReactNode {
  const params = useLocalSearchParams();
  const { today } = useBusinessClock();
  const latestPlanQuery = useLatestDayPlan();
  const driversQuery = useDrivers();
  // Held here, so that discarding a plan returns to the same selection.
  const [orderChoices, setOrderChoices] = useState<OrderChoices>({});
  const planId = idSchema.safeParse(params.planId).data;

  function renderContent(): ReactNode {
    if (planId) return <DayPlanResult key={planId} id={planId} />;
    if (!latestPlanQuery.data || !driversQuery.data) {
      return (
        <Stack padding="xl">
          <QueryFallback query={latestPlanQuery.data ? driversQuery : latestPlanQuery} />
        </Stack>
      );
    }
    return (
      <DayPlanForm
        initialDate={dateSchema.safeParse(params.date).data ?? today}
        latestPlan={latestPlanQuery.data.plan}
        drivers={driversQuery.data}
        orderChoices={orderChoices}
        onChangeOrderChoices={setOrderChoices}
      />
    );
  }

  return (
    <ScreenLayout title="Plan the day" backHref="/planner" width="full" isScrollable={false}>
      {renderContent()}
    </ScreenLayout>
  );
}
