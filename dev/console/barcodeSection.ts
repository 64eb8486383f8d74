import bwipjs from 'bwip-js/node';
import { html, raw } from 'hono/html';
import type { Pool } from 'pg';

import type { ConsoleSection, Html } from './page';

interface BarcodeGroup {
  title: string;
  barcodes: { code: string; caption: string }[];
}

const ORDER_BARCODES_QUERY = `
  select number || ', ' || orders.status as title,
    jsonb_build_object('code', tracking_no, 'caption', 'Label')
      || jsonb_agg(jsonb_build_object('code', mark, 'caption', 'Box ' || seq) order by seq) as barcodes
  from orders
  join shipments on shipments.order_id = orders.id and shipments.voided_at is null
  join boxes on boxes.order_id = orders.id and boxes.voided_at is null
  where orders.status in ('labelled', 'dispatched', 'out_for_delivery')
  group by orders.id, tracking_no order by orders.status, orders.created_at desc limit 30`;

const PRODUCT_BARCODES_QUERY = `
  select name as title, jsonb_agg(jsonb_build_object('code', code, 'caption', sku || ' × ' || pack_qty)) as barcodes
  from products join product_barcodes on product_id = products.id
  group by products.id order by name limit 40`;

function renderGroup({ title, barcodes }: BarcodeGroup): Html {
  return html`<details name="barcodes">
    <summary>${title}</summary>
    ${barcodes.map(
      ({ code, caption }) =>
        html`<figure>
          ${raw(bwipjs.toSVG({ bcid: 'qrcode', text: code }))}
          <figcaption>${caption}<br />${code}</figcaption>
        </figure>`,
    )}
  </details>`;
}

export function createBarcodeSection(pool: Pool): ConsoleSection {
  return {
    title: 'Barcodes',
    renderContent: async () => {
      const orderGroups = await pool.query<BarcodeGroup>(ORDER_BARCODES_QUERY);
      const productGroups = await pool.query<BarcodeGroup>(PRODUCT_BARCODES_QUERY);
      return html`<p>Scan these with a phone, or type them after “Enter code”.</p>
        <h3>Orders</h3>
        ${orderGroups.rows.map(renderGroup)}
        <h3>Products</h3>
        ${productGroups.rows.map(renderGroup)}`;
    },
  };
}
