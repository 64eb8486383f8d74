import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ActionBar, Button, IconButton, Row, type ButtonProps } from '@/components/core';
import { useStepRunner } from '@/components/orders/useStepRunner';
import { spacing } from '@/constants';
import { getPickedOrders } from '@/domain/picking/pickList';
import type { PickLine, PickList } from '@/domain/picking/schemas';
import type { PickFlow } from '@/hooks/picking/usePickFlow';
import { useAssignPickList } from '@/hooks/picking/usePickLists';
import { useOpenTab } from '@/hooks/useOpenTab';
import { useCurrentUser } from '@/hooks/useSession';
import { formatNumber } from '@/lib/format';
import { createPickEntry, getQtyToPick } from '@/lib/picking/pickScans';

import { getPackHref, PICKING_HREF } from '../pickingAppearance';

interface PickActionBarProps {
  list: PickList;
  flow: PickFlow;
  onEnterQuantities: (line: PickLine) => void;
}

export function PickActionBar({ list, flow, onEnterQuantities }: PickActionBarProps): ReactNode {
  const user = useCurrentUser();
  const openTab = useOpenTab();
  const assignPickList = useAssignPickList();
  const { runStep, isRunning } = useStepRunner();
  const { isAssignee, undoLastStep } = flow;
  const [currentLine] = flow.remainingLines;

  function reportShortPick(line: PickLine): Promise<boolean> {
    const entries = line.items
      .filter((item) => item.qtyToPick > 0)
      .map((item) => createPickEntry(item, 0, true));
    return flow.recordEntries(
      entries,
      `${formatNumber(getQtyToPick(line))} × ${line.product.name} reported short`,
    );
  }

  function getButtons(): ButtonProps[] {
    if (currentLine && !isAssignee) {
      const request = { params: { id: list.id }, body: { assigneeId: user.id } };
      return [
        {
          label: 'Take over',
          icon: 'swap-horiz',
          isLoading: assignPickList.isPending,
          onPress: () => runStep(() => assignPickList.submit(request)),
        },
      ];
    }
    if (currentLine) {
      return [
        { label: 'Short', variant: 'secondary', onPress: () => runStep(() => reportShortPick(currentLine)) },
        { label: 'Pick by hand', variant: 'outlined', onPress: () => onEnterQuantities(currentLine) },
      ];
    }
    const [pickedOrder, otherPickedOrder] = getPickedOrders(list);
    if (!pickedOrder)
      return [{ label: 'Next orders', variant: 'secondary', onPress: () => openTab(PICKING_HREF) }];
    return [
      {
        label: otherPickedOrder ? 'Pack orders' : 'Pack order',
        icon: 'inventory-2',
        onPress: () => router.push(getPackHref(list, pickedOrder)),
      },
    ];
  }

  return (
    <ActionBar hint={currentLine && !isAssignee ? `${list.assigneeName} has this list.` : null}>
      <Row canWrap>
        {(undoLastStep !== null || (isAssignee && currentLine)) && (
          <IconButton
            variant="secondary"
            icon="undo"
            label="Undo"
            isDisabled={!undoLastStep || isRunning}
            onPress={() => undoLastStep && runStep(undoLastStep)}
          />
        )}
        {getButtons().map((button) => (
          <Button key={button.label} {...button} isDisabled={isRunning} style={styles.button} />
        ))}
      </Row>
    </ActionBar>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: spacing.lg } });
