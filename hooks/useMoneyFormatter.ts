import { formatMoney } from '@/lib/format';

import { useCompany } from './useCompany';

/** Formats an amount in the company's currency. Until that is known, the amount has no symbol. */
export function useMoneyFormatter(): (amount: string) => string {
  const currency = useCompany().data?.currency;
  return (amount) => (currency ? formatMoney(amount, currency) : amount);
}
