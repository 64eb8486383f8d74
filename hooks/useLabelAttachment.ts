import { useRef } from 'react';
import { z } from 'zod';

import { normalizeTrackingNo } from '@/domain/barcodes/normalize';
import type { Scan } from '@/domain/barcodes/scan';
import { getProblem } from '@/lib/errors';
import { getErrorMessage } from '@/lib/messages';
import type { ScanResult } from '@/lib/scanner/types';

import { useCarriers } from './useCarriers';
import { useDraft } from './useDraft';
import { useRequestLabel } from './useOrderMutations';

const OTHER_CARRIER = 'other';
const carrierChoiceSchema = z.string();

export interface LabelAttachment {
  /** The props of a choice control. Null for a company without carriers. */
  carrierChoice: {
    options: { value: string; label: string }[];
    value: string | undefined;
    onChange: (value: string) => void;
  } | null;
  isLoading: boolean;
  /** Stores the scan as the order's tracking number. */
  attachLabel: (orderId: string, scan: Scan) => Promise<ScanResult>;
}

function getAttachErrorMessage(error: unknown): string {
  const code = getProblem(error)?.code;
  if (code === 'duplicate_value') return 'That label is already on another order.';
  return code === 'invalid_input' ? "That isn't a carrier's tracking number." : getErrorMessage(error);
}

async function findTrackingNoWarning({ text, symbology }: Scan): Promise<string | null> {
  const { isMistypedTrackingNo, parseBarcode } = await import('@/domain/barcodes/parseBarcode');
  if (isMistypedTrackingNo(text)) return 'That number looks mistyped.';
  return parseBarcode(text, symbology).kind === 'gtin' ? "That looks like a product's barcode." : null;
}

export function useLabelAttachment(): LabelAttachment {
  const requestLabel = useRequestLabel();
  const refusedTextRef = useRef<string>(null);
  const { data: carriers = [], isLoading } = useCarriers();
  const lastChoice = useDraft('label-carrier', carrierChoiceSchema, '');
  const options = [
    ...carriers.flatMap(({ id, name, active }) => (active ? { value: id, label: name } : [])),
    { value: OTHER_CARRIER, label: 'Other' },
  ];
  // The carrier decides when delivery is assumed, so only a company's sole carrier is preselected.
  const defaultOption = options.length === 2 ? options[0] : options.at(-1);
  const choice = (options.find((option) => option.value === lastChoice.value) ?? defaultOption)?.value;

  async function attachLabel(id: string, scan: Scan): Promise<ScanResult> {
    const warning = scan.text !== refusedTextRef.current && (await findTrackingNoWarning(scan));
    if (warning) {
      refusedTextRef.current = scan.text;
      return { outcome: 'mismatch', message: `${warning} Check it, or enter it again to use it.` };
    }
    const body = {
      trackingNo: normalizeTrackingNo(scan.text),
      carrierId: choice === OTHER_CARRIER ? null : choice,
    };
    let result: ScanResult = { outcome: 'duplicate', message: 'Already scanned' };
    const reply = await requestLabel.submit(
      { params: { id }, body },
      { onError: (error) => (result = { outcome: 'mismatch', message: getAttachErrorMessage(error) }) },
    );
    return reply ? { outcome: 'match', title: 'Label attached', message: body.trackingNo } : result;
  }

  const carrierChoice = {
    options,
    value: choice,
    onChange: (value: string) => lastChoice.update(() => value),
  };
  return { carrierChoice: options.length > 1 ? carrierChoice : null, isLoading, attachLabel };
}
