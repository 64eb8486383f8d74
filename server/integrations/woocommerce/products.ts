import type { z } from 'zod';

import type { ValueProblem } from '@/domain/imports/sourceErrors';
import { convertZodError } from '@/domain/imports/sourceOrder';

import { listPages, listResources, type Resource } from './paging';
import type { RestApi } from './restApi';
import { productSchema, variationSchema, type ShopVariation } from './schemas';

/** These types list other products or link to another shop. */
const STOCKLESS_TYPES = ['grouped', 'external'];

export interface ShopProductKey {
  productId: number;
  variationId: number | null;
}

/** A physical product, or one variation of it. */
export interface ShopProduct extends ShopProductKey {
  sku: string | null;
  name: string;
  barcode: string | null;
  unitPrice: string | null;
  /** Null unless the shop counts stock for exactly this product or variation. */
  stockQty: number | null;
}

export interface ProductBatch {
  products: ShopProduct[];
  errors: { resourceId: number; problem: ValueProblem }[];
}

function convertItem(item: ShopVariation): Omit<ShopProduct, keyof ShopProductKey | 'name'> {
  return {
    sku: item.sku,
    barcode: item.global_unique_id,
    unitPrice: item.price?.toFixed(2) ?? null,
    stockQty: item.manage_stock === true ? item.stock_quantity : null,
  };
}

async function readBatch(api: RestApi, productResources: Resource[]): Promise<ProductBatch> {
  const batch: ProductBatch = { products: [], errors: [] };

  function parsePhysicalItems<Item extends ShopVariation>(
    resources: Resource[],
    schema: z.ZodType<Item>,
  ): Item[] {
    return resources.flatMap((resource) => {
      const { data, error } = schema.safeParse(resource, { reportInput: true });
      if (error) batch.errors.push({ resourceId: resource.id, problem: convertZodError(error) });
      return data && !data.virtual ? [data] : [];
    });
  }

  for (const product of parsePhysicalItems(productResources, productSchema)) {
    const { id: productId, type } = product;
    const name = product.name ?? product.sku ?? String(productId);
    if (type === 'variable') {
      const variations = parsePhysicalItems(
        await listResources(api, `/products/${productId}/variations`),
        variationSchema,
      );
      for (const variation of variations) {
        const options = variation.attributes.flatMap(({ option }) => option ?? []).join(', ');
        batch.products.push({
          ...convertItem(variation),
          productId,
          variationId: variation.id,
          name: options ? `${name} - ${options}` : name,
          // A variation without a SKU of its own reports its parent's.
          sku: variation.sku === product.sku ? null : variation.sku,
        });
      }
    } else if (!STOCKLESS_TYPES.includes(type)) {
      batch.products.push({ ...convertItem(product), productId, variationId: null, name });
    }
  }
  return batch;
}

/** Yields the shop's physical products, with a variable product replaced by its variations. */
export async function* listProducts(api: RestApi): AsyncGenerator<ProductBatch> {
  for await (const { resources } of listPages(api, '/products')) yield await readBatch(api, resources);
}
