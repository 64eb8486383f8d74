import { expect, test } from 'vitest';

import { createTestRoute } from '@/tests/helpers/deliveries';
import { setUpTestCompany } from '@/tests/helpers/server';

const company = await setUpTestCompany();
const { driver, manager, office } = company;

test('the office sees and closes only incidents about orders, and a second note is added to the first', async () => {
  const [stop] = (await createTestRoute(company)).stops;
  await driver.post(`/stops/${stop.id}/checkin`, { note: 'No signal' });
  await driver.post(`/stops/${stop.id}/fail`, { reason: 'absent' });

  const { items } = await manager.get(`/incidents?search=${stop.order.number}`);
  expect(items).toMatchObject([{ type: 'failed_delivery' }, { type: 'flagged_checkin' }]);
  const [failure, checkIn] = items;
  expect((await office.get('/incidents')).items).toEqual([failure]);
  expect((await office.get('/dashboard')).openIncidentCount).toBe(1);
  expect((await manager.get('/dashboard')).openIncidentCount).toBe(2);

  await expect(office.post(`/incidents/${checkIn.id}/close`, { note: 'Fine' })).rejects.toMatchObject({
    status: 404,
  });
  await expect(office.post(`/incidents/${failure.id}/close`, { note: ' ' })).rejects.toMatchObject({
    status: 422,
  });
  const { closedAt } = await office.post(`/incidents/${failure.id}/close`, { note: 'Rang them' });
  await manager.post(`/incidents/${failure.id}/close`, { note: 'Collecting on Friday' });

  expect((await manager.get('/incidents')).items).toEqual([checkIn]);
  expect((await manager.get('/incidents?isClosed=true')).items).toMatchObject([
    { id: failure.id, closedAt, closedByName: 'Omar Farouk', closingNote: 'Rang them\nCollecting on Friday' },
  ]);
});
