import { range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';

import { enrollClient, generateUnusedCode } from '@/tests/helpers/accounts';
import { signInClient, TEST_PASSWORD as password } from '@/tests/helpers/company';
import { createHttpClient } from '@/tests/helpers/httpClient';
import { setUpTestCompany, startApiInstance } from '@/tests/helpers/server';

const company = await setUpTestCompany({ TRUSTED_PROXY_COUNT: '1' });
const { anonymous, manager, pool } = company;

async function createEnrolledUser(username: string) {
  const client = await company.createUserClient('office', username);
  async function sendCode(code?: string, address = '127.0.0.1') {
    const headers = { 'x-forwarded-for': address };
    const { body } = await anonymous.sendRequest('POST', '/auth/login', {
      body: { username, password, code },
      headers,
    });
    return body.token ? 'signed_in' : body.code;
  }
  return { client, sendCode, ...(await enrollClient(client)) };
}

test('an enrollment needs the password, has no effect until confirmed, and then ends other sessions', async () => {
  const client = await company.createUserClient('office', 'enrolling');
  await expect(client.post('/auth/authenticator', { password: 'incorrect' })).rejects.toMatchObject({
    errors: [{ field: 'password' }],
  });
  await client.post('/auth/authenticator', { password });
  await expect(client.post('/auth/authenticator/confirm', { code: '12345' })).rejects.toMatchObject({
    errors: [{ field: 'code' }],
  });
  const otherClient = await signInClient(company, 'enrolling');

  const { secret, recoveryCodes } = await enrollClient(client);
  await expect(otherClient.get('/auth/me')).rejects.toMatchObject({ status: 401 });
  await expect(client.post('/auth/authenticator', { password })).rejects.toMatchObject({
    code: 'already_enrolled',
  });
  const storedText = JSON.stringify((await pool.query('select * from authenticators')).rows);
  expect(storedText).not.toContain(secret);
  expect(storedText).not.toContain(recoveryCodes[0].replaceAll('-', ''));
});

test('a TOTP code is required, and is accepted once even in parallel', async () => {
  const { sendCode, secret, usedCode } = await createEnrolledUser('totp');
  expect(await sendCode()).toBe('code_required');
  expect(await sendCode(usedCode)).toBe('invalid_credentials');
  const code = (await generateUnusedCode(company, secret)).replace(/\d{3}/, '$& ');
  const outcomes = await Promise.all(range(4).map(() => sendCode(code)));
  expect(outcomes.filter((outcome) => outcome === 'signed_in')).toHaveLength(1);
});

test('a TOTP code is valid from the start of its time step until 10 s after the end', async ({
  onTestFinished,
}) => {
  const { sendCode, secret } = await createEnrolledUser('lifetime');
  const stepStartMs = Math.floor(Date.now() / 30_000) * 30_000;
  const clock = vi.spyOn(Date, 'now');
  onTestFinished(() => clock.mockRestore());
  const outcomes: string[] = [];
  for (const ageMs of [-1, 0, 39_999, 40_000]) {
    clock.mockReturnValue(stepStartMs + ageMs);
    outcomes.push(await sendCode(await generateUnusedCode(company, secret, stepStartMs)));
  }
  expect(outcomes).toEqual(['invalid_credentials', 'signed_in', 'signed_in', 'invalid_credentials']);
});

test('a recovery code is accepted once, and new codes replace the old ones', async () => {
  const { client, sendCode, recoveryCodes } = await createEnrolledUser('recovering');
  const outcomes = await Promise.all(range(3).map(() => sendCode(recoveryCodes[0])));
  expect(outcomes.filter((outcome) => outcome === 'signed_in')).toHaveLength(1);
  expect((await client.get('/auth/security')).recoveryCodeCount).toBe(7);

  const reply = await client.post('/auth/recovery-codes', { password, code: recoveryCodes[1] });
  expect(await sendCode(recoveryCodes[2])).toBe('invalid_credentials');
  expect(await sendCode(reply.recoveryCodes[0].replaceAll('-', ''))).toBe('signed_in');
});

test('guessed codes are limited per account, whatever their addresses', async () => {
  const { sendCode } = await createEnrolledUser('guessed');
  const outcomes = await Promise.all(range(23).map((index) => sendCode('12345', `127.0.2.${index}`)));
  expect(outcomes.filter((outcome) => outcome === 'throttled')).toHaveLength(3);
});

test('a recovery code still works after SECRET_KEY changes', async () => {
  const { secret, recoveryCodes } = await createEnrolledUser('rekeyed');
  const instance = await startApiInstance(company.databaseUrl, { SECRET_KEY: 'z'.repeat(32) });
  const statuses: number[] = [];
  for (const code of [await generateUnusedCode(company, secret), recoveryCodes[0]]) {
    const body = { username: 'rekeyed', password, code };
    statuses.push((await createHttpClient(instance).sendRequest('POST', '/auth/login', { body })).status);
  }
  await instance.stopInstance();
  expect(statuses).toEqual([401, 200]);
});

test('removing an authenticator needs a code or a manager, and a password reset keeps it', async () => {
  const { client, sendCode, secret } = await createEnrolledUser('removing');
  await expect(client.post('/auth/authenticator/remove', { password, code: '12345' })).rejects.toMatchObject({
    status: 422,
  });
  await client.post('/auth/authenticator/remove', {
    password,
    code: await generateUnusedCode(company, secret),
  });
  expect(await sendCode()).toBe('signed_in');

  await enrollClient(client);
  await manager.patch(`/users/${client.user.id}`, { password });
  expect(await sendCode()).toBe('code_required');
  await manager.post(`/users/${client.user.id}/reset-code`);
  expect(await sendCode()).toBe('signed_in');
});

test('while the company requires a code, an unenrolled user can only enroll', async () => {
  const { driver } = company;
  await enrollClient(manager);
  await manager.patch('/company', { isCodeRequired: true });
  await expect(driver.post('/todos', { text: 'Refuel' })).rejects.toMatchObject({
    status: 403,
    code: 'enrollment_required',
  });
  await driver.post('/auth/authenticator', { password });
  await expect(driver.get('/todos')).rejects.toMatchObject({ code: 'enrollment_required' });
  await enrollClient(driver);
  expect((await driver.get('/todos')).items).toEqual([]);

  await manager.patch('/company', { isCodeRequired: false });
  expect((await company.office.get('/todos')).items).toEqual([]);
});
