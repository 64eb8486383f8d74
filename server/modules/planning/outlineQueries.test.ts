import { expect, test } from 'vitest';

import { createTestRoute, offsetPosition } from '@/tests/helpers/deliveries';
import { createPlannableOrders } from '@/tests/helpers/planning';
import { setUpTestCompany } from '@/tests/helpers/server';

const company = await setUpTestCompany();
const { manager, location } = company;

test("an outline follows its route's stops, and omits those without a position", async () => {
  const orders = await createPlannableOrders(company, [
    { northM: 500 },
    { northM: null, shipAddress: '3 Unknown Lane' },
    { northM: 900 },
  ]);
  const { id, stops } = await createTestRoute(company, { stage: 'draft', orders });
  async function expectOutline(northDistancesM: number[]) {
    const { polyline } = await manager.get(`/routes/${id}`);
    const stopPositions = northDistancesM.map((northM) => offsetPosition(location, northM));
    expect(await manager.get(`/route-outlines?ids=${id},${location.id}`)).toEqual({
      items: [{ id, polyline, stopPositions }],
    });
  }
  await expectOutline([500, 900]);

  await manager.put(`/orders/${orders[1].id}/position`, offsetPosition(location, 700));
  await expectOutline([500, 700, 900]);

  await manager.post(`/routes/${id}/reorder`, { stopIds: stops.map((stop) => stop.id).reverse() });
  await expectOutline([900, 700, 500]);

  await manager.post(`/stops/${stops[2].id}/remove`);
  await expectOutline([700, 500]);
});
