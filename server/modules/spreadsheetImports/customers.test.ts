import { expect, test } from 'vitest';

import { createTestCustomer } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';
import { importFile, listErrors } from '@/tests/helpers/spreadsheets';

const company = await setUpTestCompany();

async function searchCustomers(search: string) {
  return (await company.office.get(`/customers?search=${search}`)).items;
}

test('name and address parts are joined, and a file with fewer columns removes nothing', async () => {
  await importFile(company, 'customers', [
    'First name,Last name,E-mail,Phone,Street,Town,Zip',
    'Ada,Byrne,ada@example.com,07700900123,2 Mill Lane,Boston,02108',
  ]);
  const expected = { name: 'Ada Byrne', phone: '07700900123', defaultAddress: '2 Mill Lane, Boston, 02108' };
  for (const lines of [
    ['Name,Email,Street', 'Ada Byrne,ada@example.com,2 Mill Lane'],
    ['Name,Phone,Town', 'Ada Byrne,07700900123,Boston'],
    ['Name,Phone', 'Ada Byrne,7700900123'],
  ]) {
    expect((await importFile(company, 'customers', lines)).unchangedCount).toBe(1);
  }
  expect(await searchCustomers('ada')).toMatchObject([expected]);

  await importFile(company, 'customers', [
    'name,email,defaultAddress',
    'Ada Cole,ada@example.com,9 Quay Street',
  ]);
  expect(await searchCustomers('ada')).toMatchObject([
    { ...expected, name: 'Ada Cole', defaultAddress: '9 Quay Street' },
  ]);
});

test('rows that share contact details or have none stay separate customers in every import', async () => {
  const lines = [
    'Name,Email,Phone,Address',
    'Corner Shop,accounts@example.com,0117 496 0001,1 North Street',
    'Corner Shop,accounts@example.com,0117 496 0001,2 South Street',
    'Corner Cafe,accounts@example.com,0117 496 0001,',
    'Corner Shop,,,',
    'corner shop,,,',
    'Corner Bar,not an address,,',
  ];
  const result = await importFile(company, 'customers', lines);
  expect(result.createdCount).toBe(4);
  expect(listErrors(result)).toEqual([
    [6, 'Name', 'duplicate_row'],
    [7, 'Email', 'invalid_value'],
  ]);
  expect(await importFile(company, 'customers', lines)).toMatchObject({
    createdCount: 0,
    updatedCount: 0,
    unchangedCount: 4,
  });
});

test('an equal phone number or an equal name alone does not overwrite a customer', async () => {
  const customer = await createTestCustomer(company, { name: 'Sam Reed', phone: '0117 496 0555' });
  const lines = ['Name,Phone,Address', 'Kim Reed,0117 496 0555,', 'Sam Reed,,7 Other Road'];
  expect((await importFile(company, 'customers', lines)).createdCount).toBe(2);
  expect(await company.office.get(`/customers/${customer.id}`)).toMatchObject(customer);
});

test('a shipping address is read whole, and never mixed with another address', async () => {
  await importFile(company, 'customers', ['Name,Shipping address,Shipping city', 'Quill,9 Depot Road,York']);
  await importFile(company, 'customers', [
    'Name,Address,Shipping address,Shipping city',
    'Zorn,2 Mill Lane,9 Depot Road,York',
  ]);
  expect(await searchCustomers('Quill')).toMatchObject([{ defaultAddress: '9 Depot Road, York' }]);
  expect(await searchCustomers('Zorn')).toMatchObject([{ defaultAddress: '2 Mill Lane' }]);
});
