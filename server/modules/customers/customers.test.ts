import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { setUpTestCompany } from '@/tests/helpers/server';

const { office, manager, pool } = await setUpTestCompany();

function createCustomer(name: string, fields = {}, options = {}) {
  return office.post('/customers', { name, defaultAddress: '', ...fields }, options);
}

async function listItems(path: string, query: Record<string, string>) {
  return (await office.get(`${path}?${new URLSearchParams(query)}`)).items;
}

const zoe = await createCustomer('Zoë Müller', { email: 'Zoe.M@Example.com', phone: '+44 (0)117 496 0123' });
const sean = await createCustomer('Seán O’Brien', { phone: '020 7946 0958 ext. 12' });
const lukasz = await createCustomer('łukasz Weiß', { phone: '(415) 555-0132' });
const store = await createCustomer('24/7 Stores 100%', { phone: '32 12 34 56' });
const olga = await createCustomer('Ольга Иванова');

test.each([
  ['zoe muller', zoe],
  ['MÜLLER ZOË', zoe],
  ['Z', zoe],
  ['we', lukasz],
  ['ller', zoe],
  ['zoe.m@example', zoe],
  ["sean o'brien", sean],
  ['Lukasz weiss', lukasz],
  ['ОЛЬГА', olga],
  ['24/7', store],
  ['%', store],
  ['01174960123', zoe],
  ['+441174960123', zoe],
  ['0044 117 496 0123', zoe],
  ['496-0123', zoe],
  ['+44 20 7946 0958', sean],
  ['+44 (0)20 7946', sean],
  ['442079460958', sean],
  ['1-415-555-0132', lukasz],
  ['+1 415.555.0132', lukasz],
  ['+4532123456', store],
])('search "%s" finds only the expected customer', async (search, customer) => {
  expect(await listItems('/customers', { search })).toEqual([customer]);
});

test('the list is alphabetical whatever the case and accents', async () => {
  expect(await listItems('/customers', {})).toEqual([store, lukasz, sean, zoe, olga]);
});

test('a search pages through matches inside and beyond the rows that are scanned first', async () => {
  await pool.query(`
    insert into customers (name, default_address)
    select 'Branch ' || to_char(n, 'FM0000') || case when n <= 12 or n % 400 = 0 then ' Cafe' else '' end, ''
    from generate_series(1, 1200) as n`);
  const branchNumbers = [];
  let cursor;
  do {
    const page = await office.get(`/customers?search=cafe&pageSize=5${cursor ? `&cursor=${cursor}` : ''}`);
    branchNumbers.push(...page.items.map((item) => Number(item.name.split(' ')[1])));
    cursor = page.nextCursor;
  } while (cursor);
  expect(branchNumbers).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 400, 800, 1200]);
});

test('likely duplicates are ranked by e-mail, phone and name, and need a whole value', async () => {
  const query = { name: 'LUKASZ WEISS', email: 'zoe.m@example.com', phone: '+44 20 7946 0958 x3' };
  expect(await listItems('/customers/duplicates', query)).toEqual([
    { ...zoe, matchedField: 'email' },
    { ...sean, matchedField: 'phone' },
    { ...lukasz, matchedField: 'name' },
  ]);
  expect(await listItems('/customers/duplicates', { name: zoe.name, excludedId: zoe.id })).toEqual([]);
  expect(
    await listItems('/customers/duplicates', { name: 'Zoë', email: 'zoe.m@', phone: '0117 49' }),
  ).toEqual([]);
  expect(await listItems('/customers/duplicates', {})).toEqual([]);
});

test('creation trims text, stores blank contact details as null, and is idempotent', async () => {
  const request = ['  Ada Byrne ', { email: ' ', phone: '' }, { idempotencyKey: randomUUID() }];
  const customer = await createCustomer(...request);
  expect(customer).toMatchObject({ name: 'Ada Byrne', email: null, phone: null, version: 1 });
  expect(await createCustomer(...request)).toEqual(customer);
  expect(await office.get(`/customers/${customer.id}`)).toEqual(customer);
});

test('a blank name and a malformed e-mail address are refused at their fields', async () => {
  await expect(createCustomer(' ', { email: 'ada.example.com' })).rejects.toMatchObject({
    status: 422,
    errors: [{ field: 'name' }, { field: 'email' }],
  });
});

test('an edit changes only the fields sent, and one of two concurrent edits is stale', async () => {
  const { id, version } = await createCustomer('Ivo Novak', {
    email: 'ivo@example.com',
    phone: '0161 496 0000',
  });
  const body = { version, name: 'Ivo Horvat', phone: '' };
  const replies = await Promise.all(
    [office, manager].map((client) => client.sendRequest('PATCH', `/customers/${id}`, { body })),
  );
  expect(replies.flatMap((reply) => reply.body.code ?? [])).toEqual(['stale_version']);
  expect(await listItems('/customers', { search: 'horvat' })).toMatchObject([
    { id, email: 'ivo@example.com', phone: null, version: 2 },
  ]);
});
