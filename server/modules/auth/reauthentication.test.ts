import { beforeEach, expect, test } from 'vitest';

import { backdateSessions, enrollClient, generateUnusedCode } from '@/tests/helpers/accounts';
import { signInClient, TEST_PASSWORD as password } from '@/tests/helpers/company';
import { createHttpClient } from '@/tests/helpers/httpClient';
import { setUpTestCompany } from '@/tests/helpers/server';

const expectedProblem = { status: 401, code: 'reauthentication_required' };

const company = await setUpTestCompany();
const { anonymous, manager, driver, office } = company;
const driverPath = `/users/${driver.user.id}`;

beforeEach(() => backdateSessions(company, '0'));

async function createManagerOnDevice(username: string) {
  await manager.post('/users', { username, name: username, role: 'manager', password });
  const deviceToken = username.padEnd(32, '0');
  return createHttpClient(
    company,
    (await anonymous.post('/auth/login', { username, password, deviceToken })).token,
  );
}

test('15 minutes after sign-in, a device changes accounts only with a new token', async () => {
  const client = await createManagerOnDevice('desk');
  await backdateSessions(company, '14 minutes');
  await client.patch(driverPath, { name: 'Dana Ivanova' });

  await backdateSessions(company, '16 minutes');
  await expect(client.post('/auth/reauthenticate', { password: 'incorrect' })).rejects.toMatchObject({
    errors: [{ field: 'password' }],
  });
  const newClient = createHttpClient(
    company,
    (await client.post('/auth/reauthenticate', { password })).token,
  );
  for (const [method, path, body] of [
    ['POST', '/users', { username: 'pia', name: 'Pia', role: 'manager', password }],
    ['PATCH', driverPath, { role: 'office' }],
    ['PATCH', driverPath, { password }],
    ['POST', `${driverPath}/reset-code`],
    ['PATCH', '/company', { isCodeRequired: false }],
  ]) {
    expect((await client.sendRequest(method, path, { body })).body).toMatchObject(expectedProblem);
    expect((await newClient.sendRequest(method, path, { body })).status).toBe(200);
  }
  await client.patch('/company', { name: 'Kiln and Clay' });

  await backdateSessions(company, '16 minutes');
  await expect(newClient.patch(driverPath, { role: 'driver' })).rejects.toMatchObject(expectedProblem);
});

test('a script changes accounts for 12 hours after sign-in', async () => {
  await backdateSessions(company, '11 hours');
  await company.createUserClient('warehouse', 'scripted');
  await manager.patch(driverPath, { role: 'driver', password });
  await backdateSessions(company, '13 hours');
  await expect(manager.patch(driverPath, { active: false })).rejects.toMatchObject(expectedProblem);
});

test('an enrolled user reauthenticates with both factors', async () => {
  const client = await createManagerOnDevice('enrolled');
  const code = await generateUnusedCode(company, (await enrollClient(client)).secret);
  await expect(client.post('/auth/reauthenticate', { password })).rejects.toMatchObject({
    errors: [{ field: 'code' }],
  });
  expect((await client.post('/auth/reauthenticate', { password, code })).user.username).toBe('enrolled');
});

test("a manager's password ends every session but the current one", async () => {
  const otherClient = await signInClient(company, 'manager');
  await expect(manager.post('/users/end-sessions', { password: 'incorrect' })).rejects.toMatchObject({
    errors: [{ field: 'password' }],
  });
  await office.get('/auth/me');

  await manager.post('/users/end-sessions', { password });
  for (const client of [office, otherClient])
    await expect(client.get('/auth/me')).rejects.toMatchObject({ code: 'unauthenticated' });
  expect((await manager.get('/audit-log?pageSize=1')).items).toMatchObject([
    { action: 'all_sessions_ended', actorName: manager.user.name },
  ]);
});

test("after everyone is signed out, a deactivated user's device is still told to erase its cache", async () => {
  const client = await company.createUserClient('driver', 'leaver');
  const userPath = `/users/${client.user.id}`;
  await manager.patch(userPath, { active: false });
  await manager.post('/users/end-sessions', { password });
  await expect(client.get('/auth/me')).rejects.toMatchObject({ code: 'deactivated' });

  await manager.patch(userPath, { active: true });
  await expect(client.get('/auth/me')).rejects.toMatchObject({ code: 'unauthenticated' });
});
