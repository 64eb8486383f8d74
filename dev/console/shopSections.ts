import { html } from 'hono/html';

import type { MarketplaceStandIn } from '@/dev/standIns/marketplace';
import type { MarketplaceOrder } from '@/dev/standIns/marketplaceExport';
import type { FaultSwitch } from '@/dev/standIns/marketplaceFaults';
import type { WooCommerceStandIn } from '@/dev/standIns/wooCommerce';

import { renderChoices, type ConsoleSection, type Html } from './page';

const KNOWN_LINE = { sku: 'COF-HSE-1K', title: 'House espresso beans', qty: 2, unitPrice: '18.50' };
const UNKNOWN_LINE = { sku: 'MUG-SET-4', title: 'Speckled mugs, set of 4', qty: 1, unitPrice: '32.00' };

interface ShopControls extends Pick<FaultSwitch, 'setFault'> {
  addOrder: (id: number, lines: MarketplaceOrder['lines']) => unknown;
  updateLastOrder: (changes: { status?: 'cancelled'; lines?: MarketplaceOrder['lines'] }) => void;
}

function createShopSection(title: string, renderStatus: () => Html, controls: ShopControls): ConsoleSection {
  // Starts from the clock, so that no id repeats after a restart.
  let lastId = Math.floor(Date.now() / 1000) % 100_000_000;
  const actionsByChoice: Record<string, () => unknown> = {
    'Add an order': () => controls.addOrder((lastId += 1), [KNOWN_LINE]),
    'Add one with an unknown SKU': () => controls.addOrder((lastId += 1), [KNOWN_LINE, UNKNOWN_LINE]),
    'Edit the last': () => controls.updateLastOrder({ lines: [{ ...KNOWN_LINE, qty: 5 }] }),
    'Cancel the last': () => controls.updateLastOrder({ status: 'cancelled' }),
    'Fail the next request': () => controls.setFault({ kind: 'html', failureCount: 1 }),
  };
  return {
    title,
    renderContent: () =>
      html`<p>${renderStatus()}</p>
        ${renderChoices(Object.keys(actionsByChoice))}`,
    handleSubmit: ({ choice = '' }) => void actionsByChoice[choice]?.(),
  };
}

export function createMarketplaceSection(marketplace: MarketplaceStandIn): ConsoleSection {
  return createShopSection(
    'Marketplace',
    () =>
      html`<a href="${marketplace.url}">The feed</a> has ${marketplace.getOrders().length} orders. Tap “Fetch
        new orders” in the app, or download it to try an upload.`,
    {
      setFault: marketplace.setFault,
      addOrder: (id, lines) => marketplace.addOrders([{ name: `#${id}`, lines }]),
      updateLastOrder: (changes) => {
        const order = marketplace.getOrders().at(-1);
        if (order) marketplace.updateOrder(order.name, changes);
      },
    },
  );
}

export function createWooCommerceSection(shop: WooCommerceStandIn): ConsoleSection {
  const { consumerKey, consumerSecret } = shop.credentials;
  return createShopSection(
    'WooCommerce',
    () =>
      html`Connect it under More › Connections, with address <code>${shop.url}</code>, key
        <code>${consumerKey}</code> and secret <code>${consumerSecret}</code>.
        ${shop.getOrders().map(({ id, status, notes }) => html`<br />Order ${id}: ${status}. ${notes.map(({ note }) => note)}`)}`,
    {
      setFault: shop.setFault,
      addOrder: (id, lines) => shop.addOrder({ id, lines }),
      updateLastOrder: (changes) => {
        const order = shop.getOrders().at(-1);
        if (order) shop.updateOrder(order.id, changes);
      },
    },
  );
}
