import { sum } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Icon, LastUpdated, Row, SegmentBar, Text, Touchable } from '@/components/core';
import { radius, spacing, statuses } from '@/constants';
import { getTodayFilters } from '@/domain/dashboard/listFilters';
import { orderStatusSchema } from '@/domain/orders/transitions';
import { useBreakpoints } from '@/hooks/useBreakpoints';
import { usePermission } from '@/hooks/useSession';
import { formatNumber, formatWeekdayDate } from '@/lib/format';

import { CardRow } from './CardRow';
import type { DashboardCardProps } from './DashboardCardProps';
import { HeroFigure } from './HeroFigure';
import { useListOpener } from './useListOpener';

export function TodayOrdersCard({
  today,
  dashboard,
  updatedAt,
}: DashboardCardProps & { today: string }): ReactNode {
  const { openOrders } = useListOpener();
  const { isPhone, hasLargeText } = useBreakpoints();
  const canManageOrders = usePermission('orders.manage');
  // Offline, the saved counts can be those of an earlier day.
  const isToday = dashboard.date >= today;
  const counts = dashboard.todayOrderCounts;
  if (!counts) return null;

  const total = sum(Object.values(counts));
  const presentStatuses = orderStatusSchema.options.filter((status) => counts[status] > 0);
  return (
    <Card title={isToday ? "Today's orders" : `Orders on ${formatWeekdayDate(dashboard.date)}`}>
      <HeroFigure
        value={total}
        caption={total === 1 ? 'order received' : 'orders received'}
        onPress={() => openOrders(getTodayFilters(dashboard))}
      />
      <SegmentBar
        segments={presentStatuses.map((status) => ({
          weight: counts[status],
          tone: statuses.order[status].tone,
        }))}
      />
      {total > 0 && (
        <Row gap="none" align="stretch" canWrap style={styles.statusGrid}>
          {presentStatuses.map((status) => {
            const { label, icon, tone } = statuses.order[status];
            return (
              <Touchable
                key={status}
                onPress={() => openOrders(getTodayFilters(dashboard, status))}
                style={[styles.status, !hasLargeText && (isPhone ? styles.phoneStatus : styles.wideStatus)]}
              >
                <Row>
                  <Icon name={icon} size={16} color={tone} />
                  <Text variant="titleLarge" isTabular>
                    {formatNumber(counts[status])}
                  </Text>
                </Row>
                <Text variant="bodySmall" color="subtle">
                  {label}
                </Text>
              </Touchable>
            );
          })}
        </Row>
      )}
      {total === 0 && canManageOrders && (
        <CardRow
          icon="add"
          title="Nothing has come in today"
          subtitle="Fetch or create one in Orders"
          onPress={() => openOrders({})}
        />
      )}
      <LastUpdated at={updatedAt} />
    </Card>
  );
}

const styles = StyleSheet.create({
  statusGrid: { margin: -spacing.sm },
  status: { padding: spacing.sm, borderRadius: radius.control },
  phoneStatus: { width: '33.33%' },
  wideStatus: { width: '20%' },
});
