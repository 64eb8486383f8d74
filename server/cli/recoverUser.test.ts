import { expect, test } from 'vitest';

import { enrollClient, runUserCommand } from '@/tests/helpers/accounts';
import { signInClient } from '@/tests/helpers/company';
import { setUpTestCompany } from '@/tests/helpers/server';

const company = await setUpTestCompany();

test('user:recover lets the only manager back in without their password and code', async () => {
  await enrollClient(company.manager);
  const command = 'user:recover -- --username Manager --reset-password --reset-code';
  const password = await runUserCommand(command, company.databaseUrl);

  await expect(company.manager.get('/auth/me')).rejects.toMatchObject({ status: 401 });
  await expect(signInClient(company, 'manager')).rejects.toMatchObject({ code: 'invalid_credentials' });
  const manager = await signInClient(company, 'manager', password);
  await expect(manager.get('/users')).rejects.toMatchObject({ code: 'password_change_required' });
  await manager.post('/auth/password', { password, newPassword: 'otter lantern gravel' });
  expect((await manager.get('/audit-log?category=user&pageSize=3')).items).toMatchObject([
    { action: 'password_changed' },
    { action: 'authenticator_removed', actorName: null },
    { action: 'password_reset', actorName: null },
  ]);
});
