import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { planningApi } from '@/apis/planning';
import type { DayPlan } from '@/domain/planning/dayPlan';
import { apiCache } from '@/store/queryCache';

import { useApiMutation, type ApiMutation } from '../useApiMutation';
import { useApiQuery } from '../useApiQuery';

const POLL_INTERVAL_MS = 500;

/** Polls while the plan is running. */
export function useDayPlan(id: string): UseQueryResult<DayPlan> {
  const query = useApiQuery(planningApi.getDayPlan, { params: { id } });
  const { refetch } = query;
  const isRunning = query.data?.status === 'running';
  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => void refetch({ cancelRefetch: false }), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRunning, refetch]);
  return query;
}

export function useLatestDayPlan(): UseQueryResult<{ plan: DayPlan | null }> {
  return useApiQuery(planningApi.getLatestDayPlan, {});
}

function cacheDayPlan(plan: DayPlan): void {
  apiCache.setReply(planningApi.getDayPlan, { params: { id: plan.id } }, plan);
  apiCache.setReply(planningApi.getLatestDayPlan, {}, { plan });
}

const dayPlanOptions = { entityTypes: ['route', 'order'], cacheReply: cacheDayPlan } as const;

export function useCreateDayPlan(): ApiMutation<typeof planningApi.createDayPlan> {
  return useApiMutation(planningApi.createDayPlan, dayPlanOptions);
}

export function useCancelDayPlan(): ApiMutation<typeof planningApi.cancelDayPlan> {
  return useApiMutation(planningApi.cancelDayPlan, dayPlanOptions);
}

export function usePublishDayPlan(): ApiMutation<typeof planningApi.publishDayPlan> {
  return useApiMutation(planningApi.publishDayPlan, dayPlanOptions);
}
