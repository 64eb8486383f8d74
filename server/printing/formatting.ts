import dayjs from 'dayjs';
import { memoize } from 'es-toolkit';

import type { Company } from '@/domain/company/schemas';

const getCurrencyFormat = memoize(
  (currency: string) => new Intl.NumberFormat('en-GB', { style: 'currency', currency }),
);

const getDateTimeFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-GB', { timeZone, dateStyle: 'medium', timeStyle: 'short' }),
);

/** `amount` is a decimal string. */
export function formatMoney(amount: string, currency: string): string {
  return getCurrencyFormat(currency).format(Number(amount));
}

/** `date` is `YYYY-MM-DD`. */
export function formatDate(date: string): string {
  return dayjs(date).format('ddd D MMM YYYY');
}

export function formatDateTime(instant: string | null, { timeZone }: Company): string | null {
  return instant && getDateTimeFormat(timeZone).format(new Date(instant));
}

export function formatInlineAddress(address: string): string {
  return address.trim().replace(/,?\s*\n\s*/g, ', ');
}

/** The footer of a document whose record can change, which tells two printouts apart. */
export function formatPrintTime(company: Company): string {
  return `Printed ${formatDateTime(new Date().toISOString(), company)}`;
}
