import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  EmptyState,
  IconBox,
  ProgressBar,
  QueryFallback,
  Row,
  Stack,
  Text,
} from '@/components/core';
import { contentWidths } from '@/constants';
import { useCancelDayPlan, useDayPlan } from '@/hooks/planning/useDayPlan';
import { formatCount, formatPercent } from '@/lib/format';

import { DayPlanReview } from './DayPlanReview';

function openSettings(): void {
  router.setParams({ planId: undefined });
}

export function DayPlanResult({ id }: { id: string }): ReactNode {
  const planQuery = useDayPlan(id);
  const cancelPlan = useCancelDayPlan();
  const plan = planQuery.data;

  async function handleCancel(): Promise<void> {
    if (await cancelPlan.submit({ params: { id } })) openSettings();
  }

  if (!plan) {
    return (
      <Stack padding="xl">
        <QueryFallback query={planQuery} />
      </Stack>
    );
  }
  switch (plan.status) {
    case 'running':
      return (
        <Stack padding="xl" justify="center" isFlexible style={styles.column}>
          <Card>
            <Row gap="md">
              <IconBox icon="auto-awesome" tone="info" />
              <Stack gap="none" isFlexible>
                <Text variant="titleLarge">Planning routes</Text>
                <Text color="muted">
                  {formatCount(plan.orderCount, 'order')},{' '}
                  {formatCount(plan.settings.vehicles.length, 'driver')}
                </Text>
              </Stack>
              <Text variant="titleMedium" isTabular>
                {formatPercent(Math.floor(plan.progress * 100) / 100)}
              </Text>
            </Row>
            <ProgressBar label="Planning progress" value={plan.progress} max={1} />
            <Text color="muted">You can leave this screen. The drafts will be in the Route Planner.</Text>
            <Button
              label="Cancel"
              variant="secondary"
              isLoading={cancelPlan.isPending}
              onPress={() => void handleCancel()}
            />
          </Card>
        </Stack>
      );
    case 'cancelled':
      return (
        <EmptyState
          icon="cancel"
          title="This plan was discarded"
          action={{ label: 'Plan again', onPress: openSettings }}
        />
      );
    case 'failed':
      return (
        <EmptyState
          icon="error"
          tone="danger"
          title="Planning didn't finish"
          message="No routes were made."
          action={{ label: 'Try again', onPress: openSettings }}
        />
      );
    default:
      return (
        <DayPlanReview
          plan={plan}
          isDiscarding={cancelPlan.isPending}
          onDiscard={() => void handleCancel()}
        />
      );
  }
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', width: '100%', maxWidth: contentWidths.form },
});
