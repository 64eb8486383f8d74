import { getBusinessDate } from '@/domain/company/businessDay';
import type { Product, ProductLabels } from '@/domain/inventory/schemas';
import type { ServerContext } from '@/server/context';
import { createInputError, createUnknownReferenceError } from '@/server/http/problems';
import type { FileReply } from '@/server/http/route';
import { getCompany } from '@/server/modules/company/queries';
import { describeLabelFile, renderDocumentFile } from '@/server/modules/printing/documentFile';
import type { BusinessDocument } from '@/server/printing/documents/types';
import { formatDate } from '@/server/printing/formatting';
import type { ItemLabel } from '@/server/printing/itemLabels';

import { getProductsById } from './queries';
import { getTransfer } from './transferQueries';

function createItemLabel(
  product: Product | undefined,
  line: ProductLabels['lines'][number],
  lineIndex: number,
): ItemLabel {
  if (!product) throw createUnknownReferenceError(`lines.${lineIndex}.productId`, line.productId);
  const { sku } = product;
  const code = line.code ?? product.barcode ?? sku;
  const packQty = code === sku ? 1 : product.barcodes.find((barcode) => barcode.code === code)?.packQty;
  if (packQty === undefined) {
    const detail = `${code} is neither a barcode nor the SKU of product ${sku}`;
    throw createInputError([{ field: `lines.${lineIndex}.code`, code: 'invalid_value', detail }]);
  }
  return {
    title: product.name,
    code,
    detail: packQty > 1 ? `${sku} · Pack of ${packQty}` : sku,
    copyCount: line.qty,
  };
}

export async function renderProductLabels(
  { db, adapters }: ServerContext,
  { lines, format }: ProductLabels,
): Promise<FileReply> {
  const productsById = await getProductsById(
    db,
    lines.map((line) => line.productId),
  );
  const labels = lines.map((line, lineIndex) =>
    createItemLabel(productsById[line.productId], line, lineIndex),
  );
  return {
    ...describeLabelFile('product-barcodes', format),
    body: await adapters.workerPool.runTask('renderItemLabels', { labels, format }),
  };
}

export async function renderTransferNote(context: ServerContext, id: string): Promise<FileReply> {
  const { db } = context;
  const [transfer, company] = await Promise.all([getTransfer(db, id), getCompany(db)]);
  const document: BusinessDocument = {
    title: transfer.status === 'cancelled' ? 'Cancelled transfer note' : 'Transfer note',
    reference: transfer.number,
    barcode: transfer.number,
    companyName: company.name ?? transfer.fromLocationName,
    blocks: [
      {
        type: 'facts',
        columnCount: 2,
        facts: [
          { label: 'From', value: transfer.fromLocationName },
          { label: 'To', value: transfer.toLocationName },
          { label: 'Sent on', value: formatDate(getBusinessDate(transfer.sentAt, company.timeZone)) },
          { label: 'Sent by', value: transfer.sentByName },
        ],
      },
      {
        type: 'table',
        columns: [
          { header: 'Product', weight: 6 },
          { header: 'Sent', weight: 1, align: 'right' },
          { header: 'Checked', weight: 1, align: 'right' },
        ],
        rows: transfer.lines.map(({ product, qtySent }) => [
          { text: product.name, detail: product.sku },
          String(qtySent),
          { isChecked: false },
        ]),
        totalRow: ['Total', String(transfer.qtySent), ''],
      },
      ...(transfer.note ? [{ type: 'paragraph', heading: 'Note', text: transfer.note } as const] : []),
    ],
  };
  return renderDocumentFile(context, transfer.number, [document]);
}
