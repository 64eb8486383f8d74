import type { SourceOrder } from '@/domain/imports/sourceOrder';
import {
  FileError,
  hasHeaderNames,
  openTableFile,
  type TableFile,
  type TableOptions,
} from '@/server/integrations/tables';

import { amazonFormat } from './formats/amazon';
import { ebayFormat } from './formats/ebay';
import { etsyFormat } from './formats/etsy';
import { readJsonOrders } from './formats/plainJson';
import { createPlainTableFormat } from './formats/plainTable';
import { shopifyFormat } from './formats/shopify';
import { readFormatOrders } from './orderFormat';
import { REPORT_NAMES } from './reportNames';

export interface OrderFile {
  format: 'shopify' | 'amazon' | 'ebay' | 'etsy' | 'plain_table' | 'plain_json';
  /** Can be iterated once. It is lazy, so that a large file's orders are never all in memory. */
  orders: Iterable<SourceOrder>;
}

const JSON_START_PATTERN = /^\s*(?:\{|\[\s*[{\]])/;

/** Reports that are easily downloaded by mistake, by the headers that identify them. */
const UNUSABLE_REPORTS = [
  { headers: ['amazon-order-id'], lacks: 'addresses', reportToDownload: REPORT_NAMES.amazon },
  { headers: ['settlement-id'], lacks: 'addresses', reportToDownload: REPORT_NAMES.amazon },
  { headers: ['Transaction creation date'], lacks: 'addresses', reportToDownload: REPORT_NAMES.ebay },
  { headers: ['Sale Date', 'Number of Items'], lacks: 'lines', reportToDownload: REPORT_NAMES.etsy },
  { headers: ['Kind', 'Gateway'], lacks: 'lines', reportToDownload: REPORT_NAMES.shopify },
] as const;

function readOrderTable(file: TableFile, options: TableOptions): OrderFile {
  function hasAnyHeader(...names: string[]): boolean {
    return hasHeaderNames(file, [names]);
  }

  if (hasAnyHeader('Lineitem quantity', 'Lineitem name')) {
    return { format: 'shopify', orders: readFormatOrders(shopifyFormat, file, options) };
  }
  for (const { headers, ...values } of UNUSABLE_REPORTS) {
    if (hasHeaderNames(file, headers)) throw new FileError({ code: 'wrong_report', ...values });
  }
  if (hasAnyHeader('quantity-purchased', 'quantity-to-ship')) {
    return { format: 'amazon', orders: readFormatOrders(amazonFormat, file, options) };
  }
  if (hasAnyHeader('Sales Record Number', 'Paid On Date')) {
    return { format: 'ebay', orders: readFormatOrders(ebayFormat, file, options) };
  }
  if (hasAnyHeader('Listing ID', 'Listings Type') || hasHeaderNames(file, ['Sale Date', 'Date Paid'])) {
    return { format: 'etsy', orders: readFormatOrders(etsyFormat, file, options) };
  }
  const plainTableFormat = createPlainTableFormat(file);
  if (hasAnyHeader(...(plainTableFormat.layout.columns.orderNumber ?? []))) {
    return { format: 'plain_table', orders: readFormatOrders(plainTableFormat, file, options) };
  }
  throw new FileError({ code: 'unknown_order_format' });
}

/** Recognises an order file by its content. Throws `FileError`, as does iterating its orders. */
export async function readOrderFile(bytes: Uint8Array, options: TableOptions): Promise<OrderFile> {
  const file = await openTableFile(bytes);
  if (file.text !== null && JSON_START_PATTERN.test(file.text)) {
    return { format: 'plain_json', orders: readJsonOrders(file.text, options.timeZone) };
  }
  return readOrderTable(file, options);
}
