import { compact, countBy, deburr, mapValues, pick } from 'es-toolkit';

import { idSchema } from '@/domain/common/schemas';
import { getSignificantDigits } from '@/domain/customers/phone';
import { createCustomerSchema } from '@/domain/customers/schemas';
import { formatAddress } from '@/domain/imports/sourceOrder';
import { importLayouts, RECORD_ID_HEADER, type ColumnKey } from '@/domain/spreadsheets/layouts';
import { addDeliveryPrefixes, hasHeaderNames, type TableRow } from '@/server/integrations/tables';

import { parseCell, registerIdentity, type Sheet } from './sheet';

type CustomerRow = TableRow<ColumnKey<'customers'> | 'id'>;

export interface CustomerRecord {
  row: number;
  id: string | null;
  name: string;
  email: string | null;
  phone: string | null;
  defaultAddress: string | null;
  hasStreet: boolean;
  /** The match keys whose value another row has too, and which therefore identify nobody. */
  sharedKeys: string[];
}

const ADDRESS_KEYS = ['defaultAddress', 'address2', 'city', 'region', 'postcode', 'country'] as const;

const matchKeyGetters: Record<string, (record: CustomerRecord) => string> = {
  email: ({ email }) => email?.toLowerCase() ?? '',
  phone: ({ phone }) => getSignificantDigits(phone ?? ''),
  nameAndAddress: ({ name, defaultAddress }) =>
    deburr(`${name}|${defaultAddress}`)
      .toLowerCase()
      .replace(/[\s,.]+/g, ''),
};

/** The name column can hold a whole name or only the first name. */
function readName(row: CustomerRow): string {
  const name = row.readText('name');
  const firstName = row.hasColumn('firstName') ? row.readText('firstName') : name;
  const lastName = row.readText('lastName');
  if (name && (name !== firstName || name.endsWith(` ${lastName}`))) return name;
  return compact([firstName, lastName]).join(' ');
}

function readAddress(row: CustomerRow): string {
  return formatAddress({
    streetLines: [row.readText('defaultAddress'), row.readText('address2')],
    city: row.readText('city'),
    region: row.readText('region'),
    postcode: row.readIdentifier('postcode'),
    country: row.readText('country'),
  });
}

export function readCustomers(sheet: Sheet): CustomerRecord[] {
  const { shape } = createCustomerSchema;
  const { columns, requiredColumns } = importLayouts.customers;
  // The parts of two addresses must not be mixed.
  const deliveryColumns = hasHeaderNames(sheet.file, [columns.name, columns.defaultAddress])
    ? {}
    : mapValues(pick(columns, ADDRESS_KEYS), (names) => [...addDeliveryPrefixes(names), ...names]);
  const rows = sheet.readRows({
    columns: { ...columns, ...deliveryColumns, id: [RECORD_ID_HEADER] },
    requiredColumns,
  });
  const identities = new Set<string>();

  const records = sheet.collectRecords(rows, (row): CustomerRecord => {
    const id = parseCell(row, 'id', idSchema);
    const values = {
      name: parseCell(row, 'name', shape.name, readName(row)) ?? row.throwMissingValue('name'),
      email: parseCell(row, 'email', shape.email),
      phone: parseCell(row, 'phone', shape.phone, row.readIdentifier('phone')),
      defaultAddress: parseCell(row, 'defaultAddress', shape.defaultAddress, readAddress(row)),
    };
    registerIdentity(identities, id ?? JSON.stringify(values).toLowerCase(), row, 'name');
    return { row: row.rowNumber, id, ...values, hasStreet: row.hasValue('defaultAddress'), sharedKeys: [] };
  });

  for (const [key, getValue] of Object.entries(matchKeyGetters)) {
    const values = records.map(getValue);
    const rowCounts = countBy(values, (value) => value);
    for (const [index, value] of values.entries())
      if (rowCounts[value] !== 1) records[index]?.sharedKeys.push(key);
  }
  return records;
}
