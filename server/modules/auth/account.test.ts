import { expect, test } from 'vitest';

import { enrollClient, generateUnusedCode } from '@/tests/helpers/accounts';
import { signInClient, TEST_PASSWORD as password } from '@/tests/helpers/company';
import { createHttpClient } from '@/tests/helpers/httpClient';
import { setUpTestCompany } from '@/tests/helpers/server';

const newPassword = 'otter lantern gravel';

const company = await setUpTestCompany();
const { manager } = company;
await manager.patch('/company', { name: 'Kiln and Clay' });

async function getSessionStatuses(...clients) {
  const replies = await Promise.all(clients.map((client) => client.sendRequest('GET', '/auth/me')));
  return replies.map((reply) => reply.status);
}

test.each([
  ['Password1', 'common_password'],
  ['qwertyuiop', 'common_password'],
  ['xyxyxyxyxyxy', 'common_password'],
  ['Loadbay2030', 'predictable_password'],
  ['p.lindqvist1', 'predictable_password'],
  ['Lindqvist99!', 'predictable_password'],
  ['KilnAndClay1', 'predictable_password'],
])('the password %s is refused as %s', async (weakPassword, code) => {
  const user = { username: 'p.lindqvist', name: 'Pia Lindqvist', role: 'driver', password: weakPassword };
  await expect(manager.post('/users', user)).rejects.toMatchObject({
    status: 422,
    errors: [{ field: 'password', code }],
  });
});

test.each([
  ['warehouse2', 'warehouse-password-123'],
  ['office2', 'loadbay-test-password'],
  ['driver-4f9c21', 'Pw-driver-4f9c21!'],
])('the user %s may have the password %s', async (username, allowedPassword) => {
  await manager.post('/users', {
    username,
    name: 'Warehouse Test',
    role: 'warehouse',
    password: allowedPassword,
  });
  expect((await signInClient(company, username, allowedPassword)).user.username).toBe(username);
});

test("an enrolled user's password change needs a code, which a refused password does not use up", async () => {
  const client = await company.createUserClient('office', 'enrolled');
  const code = await generateUnusedCode(company, (await enrollClient(client)).secret);
  await expect(client.post('/auth/password', { password, newPassword })).rejects.toMatchObject({
    errors: [{ field: 'code' }],
  });
  await expect(
    client.post('/auth/password', { password, newPassword: 'iloveyou', code }),
  ).rejects.toMatchObject({
    errors: [{ field: 'newPassword' }],
  });
  expect(await client.post('/auth/password', { password, newPassword, code })).toMatchObject({
    user: client.user,
  });
});

test('a sign-in ends the session that an offline sign-out left on the same device', async () => {
  const clients = [];
  for (const username of ['warehouse', 'office']) {
    const { token } = await company.anonymous.post('/auth/login', {
      username,
      password,
      deviceToken: 'd'.repeat(32),
    });
    clients.push(createHttpClient(company, token));
  }
  expect(await getSessionStatuses(...clients, company.warehouse)).toEqual([401, 200, 200]);
});

test('a password change needs the current password and ends the other sessions', async () => {
  const client = await company.createUserClient('driver', 'changing');
  const otherClient = await signInClient(company, 'changing');
  await expect(client.post('/auth/password', { password: 'incorrect', newPassword })).rejects.toMatchObject({
    errors: [{ field: 'password', code: 'incorrect_password' }],
  });
  await expect(client.post('/auth/password', { password, newPassword: 'iloveyou' })).rejects.toMatchObject({
    errors: [{ field: 'newPassword', code: 'common_password' }],
  });
  await client.post('/auth/password', { password, newPassword });
  await expect(signInClient(company, 'changing')).rejects.toMatchObject({ status: 401 });
  const newClient = await signInClient(company, 'changing', newPassword);
  expect(await getSessionStatuses(client, otherClient, newClient)).toEqual([200, 401, 200]);
});

test("a manager's own credentials cannot be reset without the current password", async () => {
  const path = `/users/${manager.user.id}`;
  await expect(manager.patch(path, { password: newPassword })).rejects.toMatchObject({
    code: 'own_credentials',
  });
  await expect(manager.post(`${path}/reset-code`)).rejects.toMatchObject({ code: 'own_credentials' });
});

test("a user lists and ends only their own sessions, and a manager ends anyone's", async () => {
  const { driver, office } = company;
  const secondClient = await signInClient(company, 'driver');
  const thirdClient = await signInClient(company, 'driver');
  const { sessions } = await secondClient.get('/auth/security');
  expect(sessions.map((session) => session.isCurrent)).toEqual([true, false, false]);

  await office.post('/auth/sessions/end', { password, sessionId: sessions[0].id });
  expect(await getSessionStatuses(secondClient)).toEqual([200]);
  await driver.post('/auth/sessions/end', { password, sessionId: sessions[0].id });
  expect(await getSessionStatuses(driver, secondClient, thirdClient)).toEqual([200, 401, 200]);
  await driver.post('/auth/sessions/end', { password });
  expect(await getSessionStatuses(driver, thirdClient)).toEqual([200, 401]);
  await manager.post(`/users/${driver.user.id}/end-sessions`);
  expect(await getSessionStatuses(driver, office)).toEqual([401, 200]);
});
