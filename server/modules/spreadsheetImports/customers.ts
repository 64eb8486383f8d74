import { sql, type SQL } from 'drizzle-orm';
import { v7 as createId } from 'uuid';

import type { Customer } from '@/domain/customers/schemas';
import type { Database } from '@/server/db/pool';
import type { Transaction } from '@/server/db/transaction';
import type { RowUpdate } from '@/server/db/updateRows';
import type { CustomerRecord } from '@/server/integrations/spreadsheets/customers';
import { customerMatchKeys } from '@/server/modules/customers/matchKeys';
import { insertCustomers, updateCustomers } from '@/server/modules/customers/service';

import type { BatchWriter, ImportRun } from './importRun';

type CustomerFields = Omit<Customer, 'version' | 'createdAt'>;

function selectUnsharedKey(key: keyof typeof customerMatchKeys): SQL {
  return sql`case when ${key} <> all("sharedKeys") then ${customerMatchKeys[key]} end`;
}

/**
 * Returns each row's customer: the one with its id or e-mail, or with its name and its phone number or
 * address, or with every value that the row has. A phone number alone is no match, since it would rename a colleague.
 */
async function matchCustomers(
  db: Database,
  records: readonly CustomerRecord[],
): Promise<Map<number, CustomerFields>> {
  const { email, phone, nameAndAddress } = customerMatchKeys;
  const inputs = records.map(({ defaultAddress, ...record }) => ({
    ...record,
    default_address: defaultAddress,
  }));
  const { rows } = await db.execute<CustomerFields & { row: number }>(sql`
    with input as materialized (
      select *, ${selectUnsharedKey('email')} as email_key, ${selectUnsharedKey('phone')} as phone_key,
        ${selectUnsharedKey('nameAndAddress')} as address_key
      from json_to_recordset(${JSON.stringify(inputs)}) as fields (
        "row" int, id uuid, name text, email text, phone text, default_address text, "sharedKeys" text[])
    )
    select input."row", customer.* from input cross join lateral (
      select id, name, email, phone, default_address as "defaultAddress" from (
        select 1 as priority, * from customers where id = input.id
        union all select 2, * from customers where ${email} = email_key
        union all select 3, * from customers where ${phone} = phone_key and lower(name) = lower(input.name collate "und-x-icu")
        union all select 4, * from customers where ${nameAndAddress} = address_key
        union all select 5, * from customers where name = input.name
          and (email, phone, default_address) is not distinct from
            (coalesce(input.email, email), coalesce(input.phone, phone), coalesce(input.default_address, default_address))
      ) as candidates
      order by priority, num_nonnulls(email, phone, nullif(default_address, '')), created_at, id limit 1
    ) as customer`);
  return new Map(rows.map((customer) => [customer.row, customer]));
}

function splitAddressWords(address: string): string[] {
  return address.split(/[\s,]+/);
}

/** Whether the row has only some parts of the stored address, as when the file lacks the postcode column. */
function isPartialAddress({ defaultAddress, hasStreet }: CustomerRecord, storedAddress: string): boolean {
  if (!defaultAddress || !storedAddress) return false;
  const storedWords = splitAddressWords(storedAddress);
  const [street = ''] = defaultAddress.split(',');
  return (
    !hasStreet ||
    (splitAddressWords(street).every((word, index) => word === storedWords[index]) &&
      splitAddressWords(defaultAddress).every((word) => storedWords.includes(word)))
  );
}

/** Whether `phone` is the stored number after a spreadsheet removed its leading zero or plus sign. */
function isStrippedPhone(phone: string | null, storedPhone: string | null): boolean {
  return phone === storedPhone?.replace(/\D/g, '').replace(/^0+/, '');
}

export async function planCustomers(
  tx: Transaction,
  records: CustomerRecord[],
  { report, matchedIds }: ImportRun,
): Promise<BatchWriter> {
  const customersByRow = await matchCustomers(tx.db, records);
  const newCustomers: CustomerFields[] = [];
  const updates: RowUpdate[] = [];

  report.planRecords(records, (record) => {
    const { row, name, email } = record;
    const stored = customersByRow.get(row);
    const id = stored?.id ?? createId();
    if (matchedIds.has(id)) throw report.createError(record, 'name', 'duplicate_row');
    matchedIds.add(id);
    const phone = stored && isStrippedPhone(record.phone, stored.phone) ? null : record.phone;
    const defaultAddress =
      stored && isPartialAddress(record, stored.defaultAddress) ? null : record.defaultAddress;
    const changes = report.addRecord(row, stored?.name ?? name, stored, {
      name,
      email,
      phone,
      defaultAddress,
    });
    if (!stored) newCustomers.push({ id, name, email, phone, defaultAddress: defaultAddress ?? '' });
    else if (changes) updates.push({ ...changes, id });
  });

  return async () => {
    insertCustomers(tx, newCustomers);
    await updateCustomers(tx, updates);
  };
}
