import type { CreateLocation } from '@/domain/locations/schemas';

export const seedLocations = {
  warehouse: {
    name: 'Feeder Road warehouse',
    address: '42 Feeder Road, Bristol BS2 0SE',
    lat: 51.4497,
    lng: -2.5691,
    type: 'warehouse',
  },
  cliftonStore: {
    name: 'Clifton store',
    address: '18 The Mall, Bristol BS8 4DR',
    lat: 51.4556,
    lng: -2.6207,
    type: 'store',
  },
  bathStore: {
    name: 'Bath store',
    address: '7 Walcot Street, Bath BA1 5BN',
    lat: 51.3852,
    lng: -2.3596,
    type: 'store',
  },
} satisfies Record<string, CreateLocation>;

export type SeedLocationKey = keyof typeof seedLocations;

type ProductRow = [
  sku: string,
  name: string,
  unitPrice: string,
  unitCost: string,
  reorderPoint: number,
  onHand: number,
];

const productRowsBySupplier: Record<string, ProductRow[]> = {
  'Mendip Roasters': [
    ['COF-HSE-1K', 'House espresso beans, 1 kg', '18.50', '10.20', 40, 320],
    ['COF-ETH-250', 'Ethiopia Guji filter coffee, 250 g', '9.75', '5.10', 24, 180],
    ['COF-DEC-1K', 'Sugarcane decaf beans, 1 kg', '21.00', '12.40', 12, 9],
    ['CHO-DRK-2K', 'Drinking chocolate 55%, 2 kg', '27.90', '16.00', 10, 96],
  ],
  'Severn Tea Merchants': [
    ['TEA-BRK-100', 'Breakfast tea pyramids, box of 100', '14.20', '7.30', 20, 210],
    ['TEA-EGY-100', 'Earl Grey pyramids, box of 100', '15.40', '7.90', 15, 140],
    ['TEA-MAT-100', 'Ceremonial matcha, 100 g', '24.00', '13.50', 8, 6],
    ['SYR-VAN-1L', 'Vanilla syrup, 1 l', '7.80', '3.90', 18, 150],
    ['MLK-OAT-6', 'Barista oat drink, 6 × 1 l', '11.40', '7.20', 60, 480],
  ],
  'Kiln & Clay': [
    ['CUP-FLW-160', 'Stoneware flat white cup, 160 ml', '6.50', '2.80', 36, 260],
    ['CUP-MUG-350', 'Speckled mug, 350 ml', '8.90', '3.70', 24, 190],
    ['POT-TEA-900', 'Teapot with infuser, 900 ml', '29.00', '13.20', 6, 64],
  ],
  'Brunel Catering Equipment': [
    ['JUG-MLK-600', 'Steel milk jug, 600 ml', '13.50', '6.10', 10, 85],
    ['SCL-BRW-2K', 'Brewing scale with timer', '46.00', '24.50', 5, 48],
    ['GRN-HND-01', 'Hand grinder with steel burrs', '79.00', '41.00', 4, 3],
    ['FLT-CON-100', 'Cone filter papers, pack of 100', '4.60', '1.90', 50, 600],
    ['CUP-TKA-500', 'Compostable takeaway cups 8 oz, case of 500', '38.00', '23.80', 15, 120],
    ['CLN-ESP-900', 'Espresso machine cleaner, 900 g', '12.30', '5.60', 10, 90],
  ],
};

/** Returns an EAN-13 in the prefix range 20, which GS1 reserves for use inside a company. */
export function createSeedBarcode(itemNumber: number): string {
  const digits = `20${String(itemNumber).padStart(10, '0')}`;
  const checksum = [...digits].reduce((sum, digit, index) => sum + Number(digit) * (index % 2 ? 3 : 1), 0);
  return `${digits}${(10 - (checksum % 10)) % 10}`;
}

export const seedProducts = Object.entries(productRowsBySupplier)
  .flatMap(([supplier, rows]) => rows.map((row) => ({ supplier, row })))
  .map(({ supplier, row: [sku, name, unitPrice, unitCost, reorderPoint, onHand] }, productIndex) => ({
    fields: {
      sku,
      name,
      unitPrice,
      unitCost,
      reorderPoint,
      supplier,
      barcode: createSeedBarcode(4_701 + productIndex),
    },
    onHand,
  }));

type CustomerRow = [name: string, address: string, lat: number, lng: number];

const customerRows: CustomerRow[] = [
  ['Harbourside Pantry', '3 Gaol Ferry Steps, Bristol BS1 6WE', 51.4468, -2.5992],
  ['Priya Nair', '27 Alma Road, Bristol BS8 2BZ', 51.4631, -2.6123],
  ['Little Victories Bakery', '112 Gloucester Road, Bristol BS7 8NT', 51.4752, -2.5905],
  ['Café Zoë', '58 North Street, Bristol BS3 1HJ', 51.4405, -2.6031],
  ['Tomasz Wójcik', '9 Belmont Road, Bristol BS4 3PA', 51.4427, -2.5604],
  ['The Old Library Café', '214 Church Road, Bristol BS5 8AD', 51.4588, -2.5493],
  ['Amara Osei', '41 Chandos Road, Bristol BS6 6PQ', 51.4676, -2.6042],
  ['Redcliffe Wharf Hotel', '1 Redcliffe Parade, Bristol BS1 6SW', 51.4479, -2.5917],
  ['Henleaze Deli', '85 Henleaze Road, Bristol BS9 4JP', 51.4871, -2.6112],
  ['George Whitfield', '16 Ashgrove Avenue, Bristol BS7 9LJ', 51.4759, -2.5802],
  ['Fishponds Community Kitchen', '760 Fishponds Road, Bristol BS16 3UA', 51.4797, -2.5301],
  ['Mei Lin Chen', '5 Hill Street, Bristol BS3 4TP', 51.4421, -2.5809],
];

/** The phone numbers are in a range that Ofcom reserves for fiction. */
export const seedCustomers = customerRows.map(([name, defaultAddress, lat, lng], customerIndex) => ({
  fields: {
    name,
    defaultAddress,
    email: `${name.normalize('NFD').replace(/\W/g, '').toLowerCase()}@example.com`,
    phone: `+44 117 496 0${101 + customerIndex}`,
  },
  position: { lat, lng },
}));
