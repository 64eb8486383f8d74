import { orderBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { ActionBar, ActionMenu, Button, ConfirmDialog, Row, Stack } from '@/components/core';
import { useBulkPickAction } from '@/components/picking/useBulkPickAction';
import type { IconName } from '@/constants';
import { getBulkOrderActions, type BulkOrderAction } from '@/domain/orders/actions';
import type { OrderSummary } from '@/domain/orders/schemas';
import { hasPackingSlip } from '@/domain/printing/rules';
import {
  useConfirmOrders,
  useMarkOrdersDelivered,
  usePackOrders,
  useRequestLabels,
} from '@/hooks/useOrderMutations';
import { usePrintDocument } from '@/hooks/usePrintDocument';
import { usePrintLabels } from '@/hooks/usePrintLabels';
import { useBreakpoints } from '@/hooks/useBreakpoints';
import { useCurrentUser } from '@/hooks/useSession';
import { formatCount } from '@/lib/format';
import { showToast } from '@/lib/toast';

import { useStepRunner } from '../useStepRunner';
import { RefusalSheet, type RefusalReport } from './RefusalSheet';

const bulkActions: {
  action: BulkOrderAction;
  icon: IconName;
  label: string;
  noun: string;
  result: string;
}[] = [
  { action: 'confirm', icon: 'check', label: 'Confirm', noun: 'order', result: 'confirmed' },
  { action: 'pack', icon: 'inventory-2', label: 'Mark packed', noun: 'order', result: 'packed' },
  { action: 'request_label', icon: 'label', label: 'Request labels', noun: 'label', result: 'requested' },
  { action: 'deliver', icon: 'check-circle', label: 'Mark delivered', noun: 'order', result: 'delivered' },
];

interface BulkActionBarProps {
  orders: readonly OrderSummary[];
  onOpenOrder: (id: string) => void;
}

export function BulkActionBar({ orders, onOpenOrder }: BulkActionBarProps): ReactNode {
  const { role } = useCurrentUser();
  const { isDesktop } = useBreakpoints();
  const mutations = {
    confirm: useConfirmOrders(),
    pack: usePackOrders(),
    request_label: useRequestLabels(),
    deliver: useMarkOrdersDelivered(),
  };
  const { printLabels, isPrinting } = usePrintLabels();
  const packingSlips = usePrintDocument('renderPackingSlips');
  const pickAction = useBulkPickAction(orders);
  const { runStep, isRunning } = useStepRunner();
  const [report, setReport] = useState<RefusalReport | null>(null);
  const [deliveryIds, setDeliveryIds] = useState<string[]>([]);

  function runBulkAction(action: BulkOrderAction, orderIds: string[], allowBackorder = false): void {
    runStep(async () => {
      const request = { body: action === 'confirm' ? { orderIds, allowBackorder } : { orderIds } };
      const reply = await mutations[action].submit(request);
      const wording = bulkActions.find((entry) => entry.action === action);
      setDeliveryIds([]);
      if (!reply || !wording) return;
      const subject =
        reply.orders.length > 0 ? formatCount(reply.orders.length, wording.noun) : `No ${wording.noun}s`;
      const title = `${subject} ${wording.result}`;
      setReport(reply.refusals.length > 0 ? { action, title, refusals: reply.refusals } : null);
      if (reply.refusals.length === 0) showToast({ title });
    });
  }

  const labelledIds = orders.filter((order) => order.status === 'labelled').map((order) => order.id);
  const stepChoices = [
    ...bulkActions.map(({ action, icon, label }) => {
      const eligibleOrders = orders.filter((order) => getBulkOrderActions(order, role).includes(action));
      // Blocked orders at the same stage are sent too, so that the reply explains why they are refused.
      const orderIds = orders
        .filter((order) => order.status === eligibleOrders[0]?.status)
        .map((order) => order.id);
      return {
        icon,
        label,
        count: eligibleOrders.length,
        onPress: () =>
          action === 'deliver'
            ? setDeliveryIds(eligibleOrders.map((order) => order.id))
            : runBulkAction(action, orderIds),
      };
    }),
    pickAction,
    {
      icon: 'print' as const,
      label: 'Print labels',
      count: labelledIds.length,
      onPress: () => printLabels(labelledIds),
    },
  ];
  const slipOrderIds = orders.filter(hasPackingSlip).map((order) => order.id);
  const slipChoice = {
    icon: 'print' as const,
    label: 'Print packing slips',
    count: slipOrderIds.length,
    onPress: () => packingSlips.print({ query: { orderIds: slipOrderIds } }),
  };
  const [mainChoice, ...otherChoices] = [...orderBy(stepChoices, ['count'], ['desc']), slipChoice].flatMap(
    (choice) => (choice.count > 0 ? { ...choice, label: `${choice.label} (${choice.count})` } : []),
  );
  const emptyHint =
    orders.length === 0
      ? 'Select orders to confirm, pack, label or print together.'
      : 'These orders have no step that you can do together.';

  return (
    <>
      <ActionBar hint={mainChoice ? null : emptyHint}>
        {mainChoice && (
          <Row>
            <ActionMenu
              label="Bulk actions"
              actions={isDesktop ? [mainChoice, ...otherChoices] : otherChoices}
            />
            <Stack isFlexible>
              <Button
                icon={mainChoice.icon}
                label={mainChoice.label}
                isLoading={isRunning || isPrinting || packingSlips.isPending}
                onPress={mainChoice.onPress}
              />
            </Stack>
          </Row>
        )}
      </ActionBar>
      <ConfirmDialog
        isOpen={deliveryIds.length > 0}
        icon="check-circle"
        title={`Mark ${formatCount(deliveryIds.length, 'order')} delivered?`}
        message="This can't be undone."
        confirmLabel="Mark delivered"
        isLoading={isRunning}
        onConfirm={() => runBulkAction('deliver', deliveryIds)}
        onClose={() => setDeliveryIds([])}
      />
      {report && (
        <RefusalSheet
          report={report}
          isLoading={isRunning}
          onBackorder={(orderIds) => runBulkAction('confirm', orderIds, true)}
          onOpenOrder={onOpenOrder}
          onClose={() => setReport(null)}
        />
      )}
    </>
  );
}
