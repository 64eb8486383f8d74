import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ActionBar, Button, QuantityStepper, Row } from '@/components/core';
import { spacing } from '@/constants';
import { isBeforeDispatch, isOrderOpen } from '@/domain/orders/editRules';
import { MAX_BOX_COUNT, packOrderSchema } from '@/domain/orders/requests';
import type { Order } from '@/domain/orders/schemas';
import { getValidationMessage } from '@/lib/validation/issueMessages';

import type { OrderControls } from './useOrderActions';

/** Says what an order waits for when the user has no next step. */
function getWaitingHint(order: Order): string | null {
  const { status, fulfillmentMethod, isBackordered, openRouteId } = order;
  if (order.needsReview && isBeforeDispatch(order)) return 'On hold until it has been reviewed.';
  switch (status) {
    case 'new':
      return 'Waiting for the office to confirm it.';
    case 'confirmed':
      return isBackordered ? 'Waiting for stock, which is reserved as it arrives.' : null;
    case 'packed':
      return 'Creating the label…';
    case 'dispatched':
      if (fulfillmentMethod !== 'own_delivery') return 'Waiting for the office to mark it delivered.';
      return openRouteId ? 'Waiting for its route to start.' : 'Waiting for a manager to put it on a route.';
    case 'out_for_delivery':
      return 'With the driver.';
    default:
      return null;
  }
}

function PackControls({ controls, onPack }: { controls: OrderControls; onPack: () => void }): ReactNode {
  const { boxCount, setBoxCount, isBusy } = controls;
  const errorMessage = getValidationMessage(packOrderSchema, { boxCount }) ?? undefined;
  return (
    <Row align="end" canWrap>
      <QuantityStepper
        label="Boxes"
        isLabelHidden={false}
        min={1}
        max={MAX_BOX_COUNT}
        value={boxCount}
        errorMessage={errorMessage}
        onChange={setBoxCount}
        onInvalidText={() => setBoxCount(NaN)}
      />
      <Button
        label="Mark packed"
        isDisabled={errorMessage !== undefined}
        isLoading={isBusy}
        onPress={onPack}
        style={styles.packButton}
      />
    </Row>
  );
}

export function OrderActionBar({ order, controls }: { order: Order; controls: OrderControls }): ReactNode {
  const { nextAction, errorMessage, isBusy, isDispatchQueued } = controls;
  if (!nextAction) {
    const hint = isDispatchQueued
      ? 'The dispatch is saved on this device and waiting to be sent.'
      : getWaitingHint(order);
    return hint || errorMessage ? (
      <ActionBar hint={hint} errorMessage={errorMessage}>
        {null}
      </ActionBar>
    ) : null;
  }

  const printAction = nextAction.name === 'dispatch' && controls.printAction;
  return (
    <ActionBar errorMessage={errorMessage}>
      {printAction && <Button variant="secondary" label={printAction.label} onPress={printAction.onPress} />}
      {nextAction.name === 'pack' ? (
        <PackControls controls={controls} onPack={nextAction.onPress} />
      ) : (
        <Button
          variant={isOrderOpen(order) ? 'primary' : 'secondary'}
          icon={nextAction.icon}
          label={nextAction.label}
          isLoading={isBusy}
          onPress={nextAction.onPress}
        />
      )}
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  packButton: { flexGrow: 1, flexBasis: 150, paddingHorizontal: spacing.sm },
});
