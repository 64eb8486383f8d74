import { type ReactNode, useRef } from 'react';
import { z } from 'zod';

import { ChoiceChips, Sheet } from '@/components/core';
import { ScannerViewfinder, type ScanResult } from '@/components/scanner';
import { normalizeTrackingNo } from '@/domain/barcodes/normalize';
import type { Scan } from '@/domain/barcodes/scan';
import type { Order } from '@/domain/orders/schemas';
import { useCarriers } from '@/hooks/useCarriers';
import { useDraft } from '@/hooks/useDraft';
import { useRequestLabel } from '@/hooks/useOrderMutations';
import { getProblem } from '@/lib/errors';
import { getErrorMessage } from '@/lib/messages';
import { showToast } from '@/lib/toast';

const OTHER_CARRIER = 'other';
const carrierChoiceSchema = z.string();

function getAttachErrorMessage(error: unknown): string {
  const code = getProblem(error)?.code;
  if (code === 'duplicate_value') return 'That label is already on another order.';
  return code === 'invalid_input' ? "That isn't a carrier's tracking number." : getErrorMessage(error);
}

export function AttachLabelSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactNode {
  const requestLabel = useRequestLabel();
  const refusedTextRef = useRef<string>(null);
  const carriersQuery = useCarriers();
  const lastChoice = useDraft('label-carrier', carrierChoiceSchema, '');
  const options = [
    ...(carriersQuery.data ?? []).flatMap(({ id, name, active }) =>
      active ? { value: id, label: name } : [],
    ),
    { value: OTHER_CARRIER, label: 'Other' },
  ];
  // The carrier decides when delivery is assumed, so only a company's sole carrier is preselected.
  const defaultOption = options.length === 2 ? options[0] : options.at(-1);
  const choice = (options.find((option) => option.value === lastChoice.value) ?? defaultOption)?.value;

  async function attachLabel(text: string): Promise<ScanResult> {
    const body = {
      trackingNo: normalizeTrackingNo(text),
      carrierId: choice === OTHER_CARRIER ? null : choice,
    };
    let result: ScanResult = { outcome: 'duplicate', message: 'Already scanned' };
    const reply = await requestLabel.submit(
      { params: { id: order.id }, body },
      { onError: (error) => (result = { outcome: 'mismatch', message: getAttachErrorMessage(error) }) },
    );
    if (!reply) return result;
    showToast({ title: 'Label attached', message: body.trackingNo });
    onClose();
    return { outcome: 'match', message: 'Label attached' };
  }

  async function handleScan({ text }: Scan): Promise<ScanResult> {
    const { isMistypedTrackingNo } = await import('@/domain/barcodes/parseBarcode');
    if (!isMistypedTrackingNo(text) || text === refusedTextRef.current) return attachLabel(text);
    refusedTextRef.current = text;
    return {
      outcome: 'mismatch',
      message: 'That number looks mistyped. Check it, or enter it again to use it.',
    };
  }

  return (
    <Sheet
      isOpen
      title="Attach carrier label"
      subtitle={`${order.number} · ${order.shipName ?? order.customerName}`}
      onClose={onClose}
    >
      {options.length > 1 && (
        <ChoiceChips
          label="Carrier"
          options={options}
          value={choice}
          onChange={(value) => lastChoice.update(() => value)}
        />
      )}
      {!carriersQuery.isLoading && (
        <ScannerViewfinder hint="Scan the tracking barcode, or enter its number" onScan={handleScan} />
      )}
    </Sheet>
  );
}
