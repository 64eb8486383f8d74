import type { Order } from '@/domain/orders/schemas';

export const RETURN_STEPS = ['Order', 'Items', 'Reason'] as const;

export function getStepLayoutProps(order: Order): Record<'title' | 'subtitle' | 'backHref', string> {
  return { title: 'New return', subtitle: `${order.number} · ${order.customerName}`, backHref: '/returns' };
}
