import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, NoteBanner, Row, Stack } from '@/components/core';
import { LocationField } from '@/components/locations';
import { spacing } from '@/constants';
import type { ReceivingOrder } from '@/domain/purchasing/schemas';
import { updateReceiptDraft, useReceiptDraft } from '@/hooks/purchasing/useReceiptDraft';
import { addOutstandingQuantities } from '@/lib/purchasing/receiptDraft';

export function ReceiptOptions({ order }: { order: ReceivingOrder }): ReactNode {
  const chosenLocationId = useReceiptDraft(order.id, (draft) => draft.locationId);
  return (
    <>
      <Row canWrap justify="end">
        <Stack style={styles.location}>
          <LocationField
            isLabelHidden
            value={chosenLocationId ?? order.locationId}
            onChange={(locationId) => updateReceiptDraft(order.id, (draft) => ({ ...draft, locationId }))}
          />
        </Stack>
        {order.qtyOutstanding > 0 && (
          <Button
            variant="text"
            isCompact
            label="Receive all"
            onPress={() =>
              updateReceiptDraft(order.id, (draft) => addOutstandingQuantities(draft, order.lines))
            }
            style={styles.button}
          />
        )}
      </Row>
      {order.note ? <NoteBanner note={order.note} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  location: { flexGrow: 1, flexBasis: 180 },
  button: { paddingHorizontal: spacing.sm },
});
