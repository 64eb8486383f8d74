import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, Card, OutcomeRow, Text } from '@/components/core';
import { statuses, type IconName, type Tone } from '@/constants';
import type { DispatchOrder } from '@/domain/dispatch/schemas';
import type { DispatchOutcome } from '@/hooks/dispatch/useDispatchFlow';
import { formatBoxCount, formatDateTime, joinDetails } from '@/lib/format';

import { describeHandover } from './orderTexts';

interface OutcomeAppearance {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  link?: { label: string; href: string };
}

function describeOutcome(order: DispatchOrder, outcome: DispatchOutcome): OutcomeAppearance {
  const orderLink = { label: 'View order', href: `/order/${order.id}` };
  switch (outcome.state) {
    case 'dispatched':
      return {
        icon: 'check-circle',
        tone: 'success',
        title: 'Dispatched',
        message: `${formatBoxCount(order.boxMarks.length)} · ${describeHandover(order).text}`,
      };
    case 'queued':
      return {
        ...statuses.flag.queued,
        title: 'Queued',
        message: 'Kept on this device until the server has it. You can carry on.',
      };
    case 'rejected':
      return {
        icon: 'sync-problem',
        tone: 'danger',
        title: 'Not saved',
        message: outcome.reason,
        link: { label: 'Open Sync problems', href: '/sync-problems' },
      };
    case 'on_hold':
      return {
        ...statuses.flag.needsReview,
        title: 'Needs review',
        message: 'This order has changed in the shop. Set its boxes aside until the office has reviewed it.',
        link: orderLink,
      };
    case 'not_ready':
      return order.status === 'cancelled'
        ? {
            ...statuses.order.cancelled,
            title: 'This order is cancelled',
            message: "Don't load its boxes.",
            link: orderLink,
          }
        : {
            icon: 'label-off',
            tone: 'warning',
            title: 'Not ready to dispatch',
            message:
              order.status === 'packed' ? 'It needs a label first.' : 'It needs packing and a label first.',
            link: orderLink,
          };
  }
}

export function DispatchOutcomeCard({
  order,
  outcome,
}: {
  order: DispatchOrder;
  outcome: DispatchOutcome;
}): ReactNode {
  const { icon, tone, title, message, link } = describeOutcome(order, outcome);
  return (
    <Card aria-label="Dispatch result">
      <OutcomeRow
        icon={icon}
        tone={tone}
        label={title}
        message={message}
        role={tone === 'danger' ? 'alert' : 'status'}
      >
        {outcome.state === 'dispatched' && order.dispatchedAt ? (
          <Text variant="bodySmall" color="muted">
            {joinDetails([order.dispatchedByName, formatDateTime(order.dispatchedAt)])}
          </Text>
        ) : null}
      </OutcomeRow>
      {link && (
        <Button variant="secondary" isCompact label={link.label} onPress={() => router.push(link.href)} />
      )}
    </Card>
  );
}
