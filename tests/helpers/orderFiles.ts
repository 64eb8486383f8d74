import { readOrderFile } from '@/server/integrations/orderFiles/readOrderFile';

export async function readLines(...lines) {
  const file = await readOrderFile(Buffer.from(lines.join('\r\n')), { timeZone: 'America/New_York' });
  return { ...file, orders: [...file.orders] };
}

export function getOutcomes({ orders }) {
  return orders.map((order) => order.skipReason ?? order.problem?.code ?? order.outcome);
}
