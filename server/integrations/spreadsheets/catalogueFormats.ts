import { decodeHTMLStrict } from 'entities';
import { compact } from 'es-toolkit';

import type { Notation } from '@/domain/imports/sourceErrors';
import { importLayouts } from '@/domain/spreadsheets/layouts';
import { hasHeaderNames, type TableFile, type TableRow } from '@/server/integrations/tables';

const MAX_DESCRIPTION_LENGTH = 5_000;
const OPTION_KEYS = ['option1', 'option2', 'option3'] as const;

type CatalogueKey = 'sku' | 'name' | 'shopId' | 'shopType' | (typeof OPTION_KEYS)[number];
type CatalogueRow = Pick<
  TableRow<CatalogueKey>,
  'hasValue' | 'getRawIdentifier' | 'readText' | 'readIdentifier'
>;

/** Returns null for a row that is not a stocked item. */
type ItemReader = (row: CatalogueRow) => { sku: string | null; name: string | null } | null;

/** What distinguishes a shop's product export from a plain table of products or stock. */
interface CatalogueFormat {
  columns: Partial<Record<CatalogueKey, readonly string[]>>;
  notation?: Notation;
  createItemReader: (rows: readonly CatalogueRow[]) => ItemReader;
  convertDescription: (description: string) => string;
}

function convertHtmlToText(html: string): string {
  const text = html
    .replace(/<(style|script)\b[^<>]*>[^<]*/gi, '')
    .replace(/<(?:br|\/p|\/li|\/div|\/tr|\/h\d)\b[^<>]*>/gi, '\n')
    .replace(/<\/t[dh]>/gi, ' ')
    .replace(/<[a-z/!][^<>]*>/gi, '');
  return decodeHTMLStrict(text)
    .replace(/\s+/g, (whitespace) => (whitespace.includes('\n') ? '\n' : ' '))
    .slice(0, MAX_DESCRIPTION_LENGTH)
    .replace(/\p{Surrogate}$/u, '')
    .trim();
}

const plainFormat: CatalogueFormat = {
  columns: {},
  createItemReader: () => (row) => ({ sku: row.readIdentifier('sku'), name: row.readText('name') }),
  convertDescription: (description) => description,
};

/** The rows of a product share a handle, and one of them has its title. A row without options is an image. */
const shopifyFormat: CatalogueFormat = {
  columns: {
    name: importLayouts.products.columns.name,
    shopId: ['Handle', 'URL handle'],
    option1: ['Option1 Value'],
    option2: ['Option2 Value'],
    option3: ['Option3 Value'],
  },
  notation: { decimalSeparator: 'point' },
  createItemReader(rows) {
    const titleRows = new Map(
      rows.filter((row) => row.hasValue('name')).map((row) => [row.getRawIdentifier('shopId'), row]),
    );
    return (row) => {
      const sku = row.readIdentifier('sku');
      if (!sku && !row.hasValue('option1') && !row.hasValue('name')) return null;
      const handle = row.getRawIdentifier('shopId');
      const title = row.readText('name') ?? titleRows.get(handle)?.readText('name') ?? null;
      const options = compact(OPTION_KEYS.map((key) => row.readText(key))).filter(
        (option) => option.toLowerCase() !== 'default title' && option !== title,
      );
      return {
        sku: sku ?? (handle && [handle, ...options].join('-').replace(/\s+/g, '-').toUpperCase()),
        name: title && compact([title, options.join(' / ')]).join(' - '),
      };
    };
  },
  convertDescription: convertHtmlToText,
};

const wooCommerceFormat: CatalogueFormat = {
  columns: { shopId: ['ID'], shopType: ['Type'] },
  createItemReader: () => (row) => {
    if (/\b(?:variable|grouped|external|virtual)\b/i.test(row.readText('shopType') ?? '')) return null;
    const shopId = row.readIdentifier('shopId');
    const name = row.readText('name');
    return {
      sku: row.readIdentifier('sku') ?? (shopId && `WOO-${shopId}`),
      name: name && decodeHTMLStrict(name),
    };
  },
  convertDescription: (description) => convertHtmlToText(description.replaceAll('\\n', '\n')),
};

export function detectCatalogueFormat(file: TableFile): CatalogueFormat {
  if (hasHeaderNames(file, ['Title', 'Option1 Value'])) return shopifyFormat;
  return hasHeaderNames(file, ['Type', 'Regular price']) ? wooCommerceFormat : plainFormat;
}
