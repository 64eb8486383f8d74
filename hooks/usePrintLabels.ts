import type { ApiRequest, BoundEndpoint } from '@/apis/client/types';
import { dispatchApi } from '@/apis/dispatch';
import { inventoryApi } from '@/apis/inventory';
import { printingApi } from '@/apis/printing';
import type { Endpoint, FileResponse } from '@/domain/api/endpoint';
import type { LabelPart } from '@/domain/dispatch/schemas';
import type { ProductLabels } from '@/domain/inventory/schemas';
import type { LabelFormat } from '@/domain/printing/schemas';
import { useSettingsStore } from '@/store/settings';

import { useApiFile } from './useApiFile';

/** Applies the device's label format. A print dialog cannot send ZPL, so that file is saved or shared. */
function useLabelPrinter<E extends Endpoint & { response: FileResponse }>(
  endpoint: BoundEndpoint<E>,
): { print: (request: ApiRequest<E>) => void; format: LabelFormat; isPrinting: boolean } {
  const format = useSettingsStore((settings) => settings.labelFormat);
  const { print, save, isPending } = useApiFile(endpoint);
  return { print: format === 'pdf' ? print : save, format, isPrinting: isPending };
}

export function usePrintLabels(): {
  /** Prints each order's shipping label and then its box marks, or only `parts`. Reports failures. */
  printLabels: (orderIds: readonly string[], parts?: readonly LabelPart[]) => void;
  isPrinting: boolean;
} {
  const { print, format, isPrinting } = useLabelPrinter(dispatchApi.getOrderLabels);
  return { printLabels: (orderIds, parts) => print({ query: { orderIds, parts, format } }), isPrinting };
}

export function usePrintProductLabels(): {
  printProductLabels: (lines: ProductLabels['lines']) => void;
  isPrinting: boolean;
} {
  const { print, format, isPrinting } = useLabelPrinter(inventoryApi.renderProductLabels);
  return { printProductLabels: (lines) => print({ body: { lines, format } }), isPrinting };
}

export function usePrintBinLabels(): {
  printBinLabels: (binCodes: readonly string[], locationId?: string | null) => void;
  isPrinting: boolean;
} {
  const { print, format, isPrinting } = useLabelPrinter(printingApi.renderBinLabels);
  return {
    printBinLabels: (binCodes, locationId) =>
      print({ body: { binCodes: [...binCodes], locationId, format } }),
    isPrinting,
  };
}
