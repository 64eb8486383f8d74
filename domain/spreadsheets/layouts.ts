import { z } from 'zod';

export const importKindSchema = z.enum([
  'products',
  'customers',
  'stock',
  'purchase-orders',
  'tracking-numbers',
]);
export type ImportKind = z.infer<typeof importKindSchema>;

export interface ImportLayout {
  /** The accepted headers of each column, in order of preference. Screens and templates use the first. */
  columns: Record<string, readonly [string, ...string[]]>;
  requiredColumns: readonly string[];
  /** Maps a required column to one whose presence makes it optional. */
  alternativeColumns?: Partial<Record<string, string>>;
}

/** The column by which an import recognises the records of an export. */
export const RECORD_ID_HEADER = 'Loadbay ID';

function splitNames(preferredName: string, synonyms: string): [string, ...string[]] {
  return [preferredName, ...synonyms.split(', ')];
}

const sku = splitNames(
  'SKU',
  'Variant SKU, Product code, Item code, Stock code, Item number, Part number, Code, Product ID, Item ID',
);
const reorderPoint = splitNames('Reorder point', 'Reorder level, Minimum stock, Min stock, Low stock amount');
const unitCost = splitNames('Cost', 'Unit cost, Cost price, Cost per item, Purchase price, Cost of goods');
const supplier = splitNames('Supplier', 'Supplier name, Vendor, Vendor name');
const location = splitNames('Location', 'Location name, Warehouse, Store, Site, Location ID');

export const importLayouts = {
  products: {
    columns: {
      sku,
      name: splitNames('Name', 'Product name, Item name, Title, Product, Item'),
      unitPrice: splitNames(
        'Price',
        'Unit price, Variant price, Regular price, Selling price, Sales price, Retail price',
      ),
      barcode: splitNames('Barcode', 'Variant barcode, EAN, EAN13, UPC, GTIN'),
      reorderPoint,
      unitCost,
      supplier,
      description: splitNames('Description', 'Product description, Body (HTML)'),
    },
    requiredColumns: ['sku'],
  },
  customers: {
    columns: {
      name: splitNames(
        'Name',
        'Customer name, Company name, Business name, Full name, Company, Customer, Contact name, First name',
      ),
      firstName: splitNames('First name', 'Forename, Given name'),
      lastName: splitNames('Last name', 'Surname, Family name'),
      email: splitNames('Email', 'Email address, Customer email'),
      phone: splitNames('Phone', 'Phone number, Telephone, Telephone number, Tel, Mobile, Customer phone'),
      defaultAddress: splitNames(
        'Address',
        'Default address, Address 1, Address line 1, Street, Street address, Default address address1',
      ),
      address2: splitNames('Address 2', 'Address line 2, Default address address2'),
      city: splitNames('City', 'Town, Town/City, Default address city'),
      region: splitNames('Region', 'County, State, Province, Default address province code'),
      postcode: splitNames('Postcode', 'Postal code, Zip, Zip code, Default address zip'),
      country: splitNames('Country', 'Country code, Default address country code'),
    },
    requiredColumns: ['name'],
  },
  stock: {
    columns: {
      sku,
      onHand: splitNames(
        'On hand',
        'Qty on hand, Quantity on hand, Qty counted, Opening stock, Quantity, Qty, Stock, Units in stock, Count, Variant inventory qty, Inventory quantity',
      ),
      location,
      reorderPoint,
      binCode: splitNames('Bin', 'Bin code, Bin name, Bin location, Shelf'),
    },
    requiredColumns: ['sku', 'onHand'],
    alternativeColumns: { onHand: 'binCode' },
  },
  'purchase-orders': {
    columns: {
      reference: splitNames(
        'PO number',
        'PO no, PO #, PO, Purchase order, Purchase order number, Order number, Number, Reference',
      ),
      supplier,
      expectedDate: splitNames('Expected date', 'Expected, Expected delivery, Delivery date, Due date, ETA'),
      sku,
      qtyOrdered: splitNames('Quantity', 'Qty, Qty ordered, Quantity ordered, Ordered'),
      unitCost: [...unitCost, 'Unit price', 'Price'],
      location,
      note: splitNames('Note', 'Notes, Comment'),
    },
    requiredColumns: ['supplier', 'expectedDate', 'sku', 'qtyOrdered'],
  },
  'tracking-numbers': {
    columns: {
      orderNumber: splitNames(
        'Order number',
        'Order no, Order #, Order, Order ID, Order reference, Reference, Source number',
      ),
      trackingNo: splitNames(
        'Tracking number',
        'Tracking no, Tracking #, Tracking, Tracking code, Tracking ID, Consignment number, Parcel number',
      ),
      carrier: splitNames('Carrier', 'Carrier name, Courier'),
    },
    requiredColumns: ['orderNumber', 'trackingNo'],
  },
} as const satisfies Record<ImportKind, ImportLayout>;

export type ColumnKey<Kind extends ImportKind> = keyof (typeof importLayouts)[Kind]['columns'] & string;

/** Returns `key` itself when it is not a column of `kind`. */
export function getColumnLabel(kind: ImportKind, key: string): string {
  const { columns }: ImportLayout = importLayouts[kind];
  return (Object.keys(columns).includes(key) && columns[key]?.[0]) || key;
}
