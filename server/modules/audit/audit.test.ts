import { expect, test } from 'vitest';

import { signInClient } from '@/tests/helpers/company';
import { setUpTestCompany } from '@/tests/helpers/server';

const company = await setUpTestCompany();
const { manager, location } = company;

async function listEntries(query: string) {
  return (await manager.get(`/audit-log?${query}`)).items;
}

test('a change is recorded with its actor and only the fields that differ', async () => {
  const carrier = await manager.post('/carriers', { name: 'Parcelway' });
  await manager.patch(`/carriers/${carrier.id}`, { active: false });
  await manager.patch(`/locations/${location.id}`, { ...location, name: 'North depot' });
  await manager.patch('/company', { currency: 'EUR' });
  await manager.patch('/company', { currency: 'EUR' });
  await manager.patch(`/users/${company.office.user.id}`, { role: 'driver' });
  await expect(manager.patch(`/users/${manager.user.id}`, { role: 'driver' })).rejects.toThrow();

  expect(await listEntries('pageSize=5')).toMatchObject([
    {
      action: 'user_updated',
      actorName: 'Maya Okafor',
      subjectName: 'Omar Farouk',
      changes: [{ field: 'role', before: 'office', after: 'driver' }],
    },
    { action: 'company_updated', changes: [{ field: 'currency', before: 'USD', after: 'EUR' }] },
    { action: 'location_updated', changes: [{ field: 'name', after: 'North depot' }] },
    { action: 'carrier_updated', changes: [{ field: 'active', after: false }] },
    { action: 'carrier_created', subjectName: 'Parcelway' },
  ]);
  const { nextCursor } = await manager.get('/audit-log?pageSize=4');
  expect(await listEntries(`pageSize=1&cursor=${nextCursor}`)).toMatchObject([{ action: 'carrier_created' }]);
});

test('sign-ins are recorded with their address, except for an unknown username', async () => {
  await expect(signInClient(company, 'driver', 'incorrect')).rejects.toThrow();
  await expect(signInClient(company, 'mistyped-password')).rejects.toThrow();
  expect(await listEntries('category=sign_in&search=dana')).toMatchObject([
    { action: 'password_refused', clientAddress: '127.0.0.1' },
    { action: 'signed_in', clientAddress: '127.0.0.1' },
  ]);
  expect(await listEntries('search=mistyped')).toEqual([]);
});

test('password and connection changes are recorded without their secrets', async () => {
  await manager.patch(`/users/${company.driver.user.id}`, { password: 'confidential gravel' });
  const { id, version } = await manager.post('/connections', {
    code: 'feed',
    name: 'Feed',
    type: 'feed',
    channel: 'marketplace',
    fulfillmentMethod: 'carrier',
    fulfillmentLocationId: location.id,
    url: `${company.apiUrl}/feed?token=confidential`,
    intervalMinutes: null,
  });
  await manager.patch(`/connections/${id}`, {
    version,
    isPaused: true,
    url: `${company.apiUrl}/feed?token=confidential2`,
  });

  const entries = await listEntries('pageSize=4');
  expect(entries.map((entry) => entry.action)).toEqual([
    'connection_updated',
    'connection_access_replaced',
    'connection_created',
    'password_reset',
  ]);
  expect(JSON.stringify(entries)).not.toMatch(/confidential|argon2/);
});
