import { formatBinBarcode } from '@/domain/barcodes/binBarcodes';
import type { BinLabels } from '@/domain/printing/schemas';
import type { ServerContext } from '@/server/context';
import type { FileReply } from '@/server/http/route';
import { getLocation } from '@/server/modules/locations/queries';

import { describeLabelFile } from './documentFile';

export async function renderBinLabels(
  { db, adapters }: ServerContext,
  { binCodes, locationId, format }: BinLabels,
): Promise<FileReply> {
  const location = locationId ? await getLocation(db, locationId) : null;
  const labels = binCodes.map((binCode) => ({
    title: binCode,
    code: formatBinBarcode(binCode),
    detail: location?.name,
  }));
  return {
    ...describeLabelFile('bin-labels', format),
    body: await adapters.workerPool.runTask('renderItemLabels', { labels, kind: 'bin', format }),
  };
}
