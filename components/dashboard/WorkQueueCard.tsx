import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card, LastUpdated } from '@/components/core';
import { getListAppearance } from '@/components/picking/pickingAppearance';
import type { IconName, Tone } from '@/constants';
import { hasPermission, type Permission } from '@/domain/auth/permissions';
import { getFigureFilters } from '@/domain/dashboard/listFilters';
import type { OrderFigure } from '@/domain/dashboard/schemas';
import { useOwnPickLists } from '@/hooks/picking/usePickLists';
import { useCurrentUser } from '@/hooks/useSession';
import { formatNumber } from '@/lib/format';

import { CardRow } from './CardRow';
import type { DashboardCardProps } from './DashboardCardProps';
import { useListOpener } from './useListOpener';

const queues: { figure: OrderFigure; title: string; icon: IconName; tone?: Tone; permission: Permission }[] =
  [
    { figure: 'toReview', title: 'To review', icon: 'flag', tone: 'warning', permission: 'orders.manage' },
    { figure: 'toConfirm', title: 'To confirm', icon: 'inbox', permission: 'orders.manage' },
    { figure: 'toPack', title: 'To pack', icon: 'inventory-2', permission: 'orders.pack' },
    { figure: 'toLabel', title: 'To label', icon: 'label', permission: 'orders.pack' },
    { figure: 'toDispatch', title: 'To dispatch', icon: 'outbox', permission: 'warehouse.operate' },
    {
      figure: 'backordered',
      title: 'Waiting for stock',
      icon: 'schedule',
      tone: 'neutral',
      permission: 'orders.read',
    },
  ];

/** The orders of any date that wait for a step which the user's role can take. */
export function WorkQueueCard({ dashboard, updatedAt }: DashboardCardProps): ReactNode {
  const { role } = useCurrentUser();
  const { openOrders } = useListOpener();
  const pickLists = useOwnPickLists();
  const counts = dashboard.orderCounts;
  const waitingQueues = queues.filter(
    ({ figure, permission }) => counts?.[figure] && hasPermission(role, permission),
  );
  if (!counts || waitingQueues.length + pickLists.length === 0) return null;

  return (
    <Card title="All open orders">
      {pickLists.map((list) => {
        const { label, ...appearance } = getListAppearance(list);
        return (
          <CardRow
            key={list.id}
            {...appearance}
            title={`Your pick list ${list.number}`}
            subtitle={label}
            onPress={() => router.push(`/pick-list/${list.id}`)}
          />
        );
      })}
      {waitingQueues.map(({ figure, permission, ...appearance }) => (
        <CardRow
          key={figure}
          {...appearance}
          value={formatNumber(counts[figure])}
          onPress={() => openOrders(getFigureFilters(dashboard, figure))}
        />
      ))}
      <LastUpdated at={updatedAt} />
    </Card>
  );
}
