import type { TestCompany } from './company';
import { createTestProduct } from './records';

/** A 1 × 1 pixel PNG. */
export const TEST_IMAGE = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

export function createTestStore({ manager }: TestCompany, name = 'Clifton shop') {
  const address = '18 The Mall, Bristol BS8 4DR';
  return manager.post('/locations', { name, address, lat: 51.4556, lng: -2.6205, type: 'store' });
}

export async function createBinnedProduct(company: TestCompany, { binCode = null, ...fields }) {
  const product = await createTestProduct(company, fields);
  const path = `/products/${product.id}/locations/${fields.locationId ?? company.location.id}`;
  return company.manager.put(path, { binCode });
}

export function subtractHours(hourCount: number) {
  return new Date(Date.now() - hourCount * 3_600_000).toISOString();
}
