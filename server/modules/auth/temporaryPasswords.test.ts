import { expect, test } from 'vitest';

import { signInClient, TEST_PASSWORD as password } from '@/tests/helpers/company';
import { createHttpClient } from '@/tests/helpers/httpClient';
import { setUpTestCompany } from '@/tests/helpers/server';

const newPassword = 'otter lantern gravel';

const company = await setUpTestCompany();
const { manager, pool } = company;

test('a temporary password allows nothing but its replacement', async () => {
  const profile = { username: 'pia', name: 'Pia Lindqvist', role: 'office' };
  await manager.post('/users', { ...profile, password, isPasswordTemporary: true });
  const client = await signInClient(company, 'pia');
  const expectedProblem = { status: 403, code: 'password_change_required' };
  await expect(client.get('/orders')).rejects.toMatchObject(expectedProblem);
  await expect(client.post('/auth/reauthenticate', { password })).rejects.toMatchObject(expectedProblem);
  await expect(client.post('/auth/password', { password, newPassword: password })).rejects.toMatchObject({
    errors: [{ field: 'newPassword', code: 'unchanged_password' }],
  });

  const { token } = await client.post('/auth/password', { password, newPassword });
  expect((await createHttpClient(company, token).get('/orders')).items).toEqual([]);
  expect((await client.get('/auth/security')).passwordExpiresAt).toBeNull();
});

test('a temporary password and its sessions expire after 7 days, until the next reset', async () => {
  const path = `/users/${company.driver.user.id}`;
  await manager.patch(path, { password, isPasswordTemporary: true });
  await manager.patch(path, { name: 'Dana Ivanova' });
  const { passwordExpiresAt } = await manager.get(`${path}/security`);
  expect((Date.parse(passwordExpiresAt) - Date.now()) / 86_400_000).toBeCloseTo(7, 1);
  const client = await signInClient(company, 'driver');

  await pool.query(`update users set password_expires_at = password_expires_at - interval '7 days'`);
  await expect(client.post('/auth/password', { password, newPassword })).rejects.toMatchObject({
    code: 'unauthenticated',
  });
  await expect(signInClient(company, 'driver')).rejects.toMatchObject({ code: 'password_expired' });
  await expect(signInClient(company, 'driver', 'incorrect')).rejects.toMatchObject({
    code: 'invalid_credentials',
  });

  await manager.patch(path, { password });
  expect((await (await signInClient(company, 'driver')).get('/todos')).items).toEqual([]);
});

test('isPasswordTemporary requires a password', async () => {
  await expect(
    manager.patch(`/users/${company.office.user.id}`, { isPasswordTemporary: true }),
  ).rejects.toMatchObject({ errors: [{ field: 'password' }] });
});

test('each reply with a new token names the next set-up step', async () => {
  const credentials = { username: 'ravi', password };
  await manager.post('/users', {
    ...credentials,
    name: 'Ravi Nair',
    role: 'office',
    isPasswordTemporary: true,
  });
  expect(await company.anonymous.post('/auth/login', { username: 'office', password })).toEqual({
    token: expect.any(String),
    user: company.office.user,
  });
  await manager.patch('/company', { isCodeRequired: true });

  const { token, setupStep } = await company.anonymous.post('/auth/login', credentials);
  expect(setupStep).toBe('password_change_required');
  expect(
    await createHttpClient(company, token).post('/auth/password', { password, newPassword }),
  ).toMatchObject({
    setupStep: 'enrollment_required',
  });
});
