import { dispatchApi } from '@/apis/dispatch';
import type { LabelPart } from '@/domain/dispatch/schemas';

import { useApiFile } from './useApiFile';

interface LabelPrinter {
  /** Prints each order's shipping label and then its box marks, or only `parts`. Reports failures. */
  printLabels: (orderIds: readonly string[], parts?: readonly LabelPart[]) => void;
  isPrinting: boolean;
}

export function usePrintLabels(): LabelPrinter {
  const { print, isPending } = useApiFile(dispatchApi.getOrderLabels);
  return { printLabels: (orderIds, parts) => print({ query: { orderIds, parts } }), isPrinting: isPending };
}
