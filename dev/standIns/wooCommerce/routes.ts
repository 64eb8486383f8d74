import { Hono, type Context } from 'hono';

import { MAX_OBJECT_COUNT, sendPage, throwRestError } from './replies';
import { serializeOrder, serializeProduct, serializeRefunds, serializeVariation } from './resources';
import type { ShopItemInput, ShopStore, StoredOrder, StoredProduct } from './store';

interface BatchRequest {
  update: { id: number; manage_stock?: boolean; stock_quantity: number }[];
}

/** A bound is UTC only with `dates_are_gmt`; one with `Z` is first converted to shop time, as before version 11.3. */
function parseModifiedAfter(
  { modified_after, dates_are_gmt }: Record<string, string>,
  utcOffsetMs: number,
): number {
  if (!modified_after) return -Infinity;
  const boundMs = modified_after.endsWith('Z')
    ? Date.parse(modified_after) + utcOffsetMs
    : Date.parse(`${modified_after}Z`);
  return dates_are_gmt === 'true' ? boundMs : boundMs - utcOffsetMs;
}

export function createOrderRoutes(store: ShopStore, utcOffsetMs: number): Hono {
  function getOrder(id: string): StoredOrder {
    return (
      store.getOrder(Number(id)) ??
      throwRestError(404, 'woocommerce_rest_shop_order_invalid_id', `unknown id ${id}`)
    );
  }

  return new Hono()
    .get('/', (context) => {
      const status = context.req.query('status') ?? 'any';
      const modifiedAfterMs = parseModifiedAfter(context.req.query(), utcOffsetMs);
      const orders = store
        .getOrders()
        .filter((order) => (status === 'any' ? order.status !== 'trash' : order.status === status))
        .filter((order) => order.modifiedAtMs > modifiedAfterMs);
      return sendPage(context, orders, (order) => serializeOrder(order, store.getProducts(), utcOffsetMs));
    })
    .get('/:id', (context) =>
      context.json(serializeOrder(getOrder(context.req.param('id')), store.getProducts(), utcOffsetMs)),
    )
    .put('/:id', async (context) => {
      const { status } = await context.req.json<{ status: string }>();
      const order = store.updateOrder(getOrder(context.req.param('id')).id, { status });
      return context.json(serializeOrder(order, store.getProducts(), utcOffsetMs));
    })
    .get('/:id/refunds', (context) =>
      sendPage(context, serializeRefunds(getOrder(context.req.param('id'))), (refund) => refund),
    )
    .get('/:id/notes', (context) => context.json(getOrder(context.req.param('id')).notes))
    .post('/:id/notes', async (context) => {
      const { note, customer_note = false } = await context.req.json<{
        note: string;
        customer_note?: boolean;
      }>();
      const { notes } = getOrder(context.req.param('id'));
      const storedNote = { id: notes.length + 1, note, customer_note };
      notes.push(storedNote);
      return context.json(storedNote, 201);
    });
}

async function applyStockBatch(
  context: Context,
  items: (ShopItemInput & { id: number })[],
  errorCode: string,
): Promise<Response> {
  const { update } = await context.req.json<BatchRequest>();
  if (update.length > MAX_OBJECT_COUNT) {
    throwRestError(413, 'woocommerce_rest_request_entity_too_large', `batch of ${update.length} objects`);
  }
  const results = update.map(({ id, manage_stock, stock_quantity }) => {
    const item = items.find((candidate) => candidate.id === id);
    if (!item) return { id, error: { code: errorCode, message: `unknown id ${id}`, data: { status: 400 } } };
    if (manage_stock ?? item.stockQty !== undefined) item.stockQty = stock_quantity;
    return { id, stock_quantity: item.stockQty ?? null };
  });
  return context.json({ update: results });
}

export function createProductRoutes(store: ShopStore): Hono {
  function getVariations(productId: string): StoredProduct['variations'] {
    return store.getProduct(Number(productId))?.variations ?? [];
  }

  return new Hono()
    .get('/', (context) => sendPage(context, store.getProducts(), serializeProduct))
    .post('/batch', (context) =>
      applyStockBatch(context, store.getProducts(), 'woocommerce_rest_product_invalid_id'),
    )
    .get('/:id/variations', (context) => {
      const product = store.getProduct(Number(context.req.param('id')));
      if (!product) return context.json([]);
      return sendPage(context, product.variations, (variation) => serializeVariation(variation, product));
    })
    .post('/:id/variations/batch', (context) =>
      applyStockBatch(
        context,
        getVariations(context.req.param('id')),
        'woocommerce_rest_product_variation_invalid_id',
      ),
    );
}
