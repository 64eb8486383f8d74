import type { TestCompany } from './company';
import { getTestDate, offsetPosition } from './deliveries';
import { createTestCustomer, createTestOrder, createTestProduct, waitUntil } from './records';

/**
 * Creates one confirmed order per entry. `northM` is its distance north of the warehouse; null leaves it
 * without coordinates.
 */
export async function createPlannableOrders(company: TestCompany, entries: object[]) {
  const customer = await createTestCustomer(company);
  const product = await createTestProduct(company, { onHand: entries.length });
  const orders = [];
  for (const { northM = 500, ...fields } of entries) {
    orders.push(
      await createTestOrder(company, {
        status: 'confirmed',
        customerId: customer.id,
        lines: [{ productId: product.id, qty: 1 }],
        ...(northM === null ? { lat: null, lng: null } : offsetPosition(company.location, northM)),
        ...fields,
      }),
    );
  }
  return orders;
}

/** `vehicles` default to one van of `company.driver`, with a shift from 08:00 to 17:00. */
export function startDayPlan(company: TestCompany, orders, { vehicles = [{}], ...fields } = {}) {
  return company.manager.post('/day-plans', {
    date: getTestDate(1),
    locationId: company.location.id,
    orderIds: orders.map((order) => order.id),
    vehicles: vehicles.map((vehicle) => ({
      driverId: company.driver.user.id,
      startTime: '08:00',
      endTime: '17:00',
      ...vehicle,
    })),
    ...fields,
  });
}

export function waitForDayPlan({ manager }: TestCompany, { id }) {
  return waitUntil(
    () => manager.get(`/day-plans/${id}`).then((plan) => plan.status !== 'running' && plan),
    60_000,
  );
}

export function getStopNames({ stops }) {
  return stops.map((stop) => stop.order.customerName);
}
