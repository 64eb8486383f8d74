import { keyBy } from 'es-toolkit';
import { useMemo, type ReactNode } from 'react';

import { Text } from '@/components/core';
import { SignatureImage } from '@/components/deliveries/proof/ProofSection';
import { ProductQtyText, RejectedCountLines } from '@/components/stocktakes/RejectedCountLines';
import { canApplyCommand, parseStoredRequest, type StoredRequest } from '@/domain/incidents/rejectedCommands';
import type { RejectedCommand } from '@/domain/incidents/schemas';
import type { ReceiveTransfer } from '@/domain/inventory/transferSchemas';
import { matchReceiptLines } from '@/domain/purchasing/receipts';
import type { CreateReceipt } from '@/domain/purchasing/requests';
import { applyReturnCheckIn } from '@/domain/returns/rules';
import type { CheckInReturn } from '@/domain/returns/schemas';
import { usePurchaseOrder } from '@/hooks/usePurchaseOrders';
import { useReturn } from '@/hooks/useReturns';
import { useTransfer } from '@/hooks/useTransfers';

function describeConsequence(command: RejectedCommand, { endpointName }: StoredRequest): string {
  if (!canApplyCommand(command)) return "This can't be applied. Check where the goods are, then close it.";
  if (command.problem.code === 'order_not_dispatched')
    return 'It is saved by itself when the order is dispatched, unless the stop, boxes or label change first.';
  if (endpointName === 'confirmDispatch')
    return 'Apply dispatches the order with these boxes and this label, and voids any newer ones.';
  if (endpointName === 'createReceipt') return 'Apply adds these units to stock.';
  if (endpointName === 'receiveTransfer')
    return 'Check that nobody else received the same goods. Apply adds these units at the destination, and takes any that the sender still holds off its stock.';
  if (endpointName === 'checkInReturn')
    return 'Apply restores the return, checks it in and adds its resellable units to stock.';
  if (command.subject.entityType === 'stocktake')
    return "Check that nobody else counted the same units. Apply adds this to the stocktake's other counts, and corrects the stock.";
  return `Apply records ${command.userName}'s whole visit, and takes the order off any other route.`;
}

function ReceiptLines({ poId, lines }: CreateReceipt): ReactNode {
  const { data: order } = usePurchaseOrder(poId);
  if (!order) return null;
  return matchReceiptLines(order, lines).map(({ id, qty, name }) => (
    <Text key={id}>{`${qty} × ${name}`}</Text>
  ));
}

function TransferLines({ id, lines }: ReceiveTransfer & { id: string }): ReactNode {
  const { data: transfer } = useTransfer(id);
  if (!transfer) return null;
  const sentLines = keyBy(transfer.lines, (line) => line.productId);
  return lines.map(({ productId, qty }) => (
    <Text key={productId}>{`${qty} × ${sentLines[productId]?.product.name}`}</Text>
  ));
}

function ReturnLines({ id, ...checkIn }: CheckInReturn & { id: string }): ReactNode {
  const { data: customerReturn } = useReturn(id);
  if (!customerReturn) return null;
  return applyReturnCheckIn(customerReturn, checkIn).lines.map(({ productId, condition, qty, name }) => (
    <Text key={productId + condition}>{`${qty} × ${name}, ${condition}`}</Text>
  ));
}

/** What a manager needs to decide on an open rejected command. */
export function RejectedCommandDetails({ command }: { command: RejectedCommand }): ReactNode {
  const request = useMemo(() => parseStoredRequest(command), [command]);
  return (
    <>
      {request.endpointName === 'signStop' && <SignatureImage {...request.body} />}
      {request.endpointName === 'createReceipt' && <ReceiptLines {...request.body} />}
      {request.endpointName === 'receiveTransfer' && <TransferLines {...request.params} {...request.body} />}
      {request.endpointName === 'checkInReturn' && <ReturnLines {...request.params} {...request.body} />}
      {request.endpointName === 'addStocktakeCounts' && <RejectedCountLines {...request.body} />}
      {request.endpointName === 'correctStocktakeCount' && (
        <ProductQtyText productId={request.params.productId} qty={request.body.qty ?? 0} />
      )}
      {request.endpointName === 'confirmDispatch' && (
        <Text isTabular>{[...request.body.boxMarks, request.body.trackingNo].join(' · ')}</Text>
      )}
      {'note' in request.body && request.body.note ? (
        <Text>{`Driver's note: “${request.body.note}”`}</Text>
      ) : null}
      <Text color="muted">{describeConsequence(command, request)}</Text>
    </>
  );
}
