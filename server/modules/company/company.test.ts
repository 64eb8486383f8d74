import { expect, test } from 'vitest';

import { setUpTestCompany } from '@/tests/helpers/server';

const { manager, driver } = await setUpTestCompany();

test('the company has the offset of its time zone, and an unknown zone is refused', async () => {
  const expectedFields = { timeZone: 'Asia/Kolkata', utcOffsetMinutes: 330 };
  expect(await manager.patch('/company', { timeZone: 'Asia/Kolkata' })).toMatchObject(expectedFields);
  await expect(manager.patch('/company', { timeZone: 'Asia/Nowhere' })).rejects.toMatchObject({
    errors: [{ field: 'timeZone', code: 'invalid_value' }],
  });
  expect(await driver.get('/company')).toMatchObject(expectedFields);
});
