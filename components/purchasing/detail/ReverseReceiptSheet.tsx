import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { FormQuantityStepper, FormSelectField, FormSheet, FormTextField, Text } from '@/components/core';
import { sumQty } from '@/domain/common/quantities';
import { qtySchema, reasonSchema } from '@/domain/common/schemas';
import { getReversibleLines, validateReversal } from '@/domain/purchasing/receipts';
import type { PurchaseOrder, Receipt } from '@/domain/purchasing/schemas';
import { useReverseReceipt } from '@/hooks/usePurchaseOrders';
import { useZodForm } from '@/hooks/useZodForm';
import { formatCount } from '@/lib/format';
import { getProblemMessage } from '@/lib/messages';

const WHOLE_RECEIPT = 'whole_receipt';

const formSchema = z
  .object({ poLineId: z.string(), qty: z.number().or(z.nan()), reason: reasonSchema })
  .refine(({ poLineId, qty }) => poLineId === WHOLE_RECEIPT || qtySchema.safeParse(qty).success, {
    path: ['qty'],
  });

interface ReverseReceiptSheetProps {
  order: PurchaseOrder;
  receipt: Receipt;
  onClose: () => void;
}

export function ReverseReceiptSheet({ order, receipt, onClose }: ReverseReceiptSheetProps): ReactNode {
  const reverseReceipt = useReverseReceipt();
  const form = useZodForm(formSchema, { poLineId: WHOLE_RECEIPT, qty: 1, reason: '' });
  const { control } = form;
  const chosenLineId = useWatch({ control, name: 'poLineId' });
  const reversibleLines = getReversibleLines(order, receipt.id);
  const chosenLine = reversibleLines.find((line) => line.id === chosenLineId);
  const wholeReceipt = {
    id: WHOLE_RECEIPT,
    name: 'The whole receipt',
    qty: sumQty(reversibleLines),
  };
  const options = [wholeReceipt, ...reversibleLines].map(({ id, name, qty }) => ({
    value: id,
    label: name,
    description: formatCount(qty, 'unit'),
  }));

  const handleSubmit = form.handleSubmit(async ({ poLineId, qty, reason }) => {
    const lines = poLineId === WHOLE_RECEIPT ? undefined : [{ poLineId, qty }];
    const violation = lines && validateReversal(reversibleLines, lines);
    if (violation)
      return form.setError(chosenLine ? 'qty' : 'poLineId', { message: getProblemMessage(violation) });
    const savedOrder = await reverseReceipt.submit(
      { params: { id: receipt.id }, body: { reason, lines } },
      { form },
    );
    if (savedOrder) onClose();
  });

  return (
    <FormSheet
      control={control}
      title="Reverse receipt"
      submitLabel="Reverse"
      isDestructive
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <Text color="subtle">
        The units come off the stock of {receipt.locationName}. If they have been counted since, the count
        stands.
      </Text>
      <FormSelectField control={control} name="poLineId" label="What was wrong" options={options} />
      {chosenLine && (
        <FormQuantityStepper
          control={control}
          name="qty"
          label="Units to reverse"
          isLabelHidden={false}
          min={1}
          max={chosenLine.qty}
          total={chosenLine.qty}
        />
      )}
      <FormTextField
        control={control}
        name="reason"
        label="Reason"
        placeholder="Scanned a case twice"
        onSubmitEditing={() => void handleSubmit()}
      />
    </FormSheet>
  );
}
