import type { IconName } from '@/constants';
import type { ImportKind } from '@/domain/spreadsheets/layouts';

interface KindAppearance {
  /** Follows the word "Import". */
  name: string;
  /** What the result counts. */
  recordName: string;
  icon: IconName;
  summary: string;
  explanation: string;
}

export const kindAppearances: Record<ImportKind, KindAppearance> = {
  products: {
    name: 'products',
    recordName: 'product',
    icon: 'inventory-2',
    summary: 'Your own list, or a Shopify or WooCommerce export',
    explanation:
      'One row per product, or a Shopify or WooCommerce export as it is. A SKU that you already have is updated; a new one needs a name.',
  },
  customers: {
    name: 'customers',
    recordName: 'customer',
    icon: 'people',
    summary: 'Names, contact details and addresses',
    explanation:
      'One row per customer. One that you already have is found by email, or by name with phone or address.',
  },
  stock: {
    name: 'opening stock',
    recordName: 'stock level',
    icon: 'warehouse',
    summary: 'Quantities, reorder points and bins by location',
    explanation:
      'One row per product and location. Each quantity replaces the stock on hand, as a count does.',
  },
  'purchase-orders': {
    name: 'purchase orders',
    recordName: 'purchase order',
    icon: 'shopping-cart',
    summary: 'What your suppliers have still to deliver',
    explanation: 'One row per product ordered. Rows with the same PO number become one purchase order.',
  },
  'tracking-numbers': {
    name: 'tracking numbers',
    recordName: 'tracking number',
    icon: 'local-shipping',
    summary: 'From the labels that you bought at a carrier',
    explanation:
      'One row per packed order, with its number from Loadbay or from the shop. Each is then ready to dispatch.',
  },
};
