import { sql } from 'drizzle-orm';

/**
 * The indexed expressions by which an imported order finds its customer. The last ten digits of a phone
 * number are the same with and without a country code; fewer than seven digits identify nobody.
 */
export const customerMatchKeys = {
  email: sql`lower(email)`,
  phone: sql`right(substring(regexp_replace(phone, '[^0-9]', '', 'g') from '[1-9][0-9]{6,}'), 10)`,
  nameAndAddress: sql`md5(regexp_replace(normalize_text(name || '|' || nullif(default_address, '')), '[[:space:],.]+', ' ', 'g'))`,
};
