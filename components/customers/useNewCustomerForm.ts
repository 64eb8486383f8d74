import { isPhoneLike } from '@/domain/customers/phone';
import { createCustomerSchema, type Customer } from '@/domain/customers/schemas';
import { useCreateCustomer } from '@/hooks/useCustomers';
import { useZodForm } from '@/hooks/useZodForm';

import type { CustomerForm, CustomerFormValues } from './CustomerFields';

function getSearchedField(search: string): keyof CustomerFormValues {
  if (isPhoneLike(search)) return 'phone';
  return search.includes('@') ? 'email' : 'name';
}

/** `search` is the text that found nobody. It prefills the field that it looks like. */
export function useNewCustomerForm(
  search: string,
  onCreated: (customer: Customer) => void,
): { form: CustomerForm; handleSubmit: () => Promise<void> } {
  const createCustomer = useCreateCustomer();
  const form = useZodForm(createCustomerSchema, {
    name: '',
    email: '',
    phone: '',
    defaultAddress: '',
    [getSearchedField(search)]: search,
  });

  const handleSubmit = form.handleSubmit(async (body) => {
    const customer = await createCustomer.submit({ body }, { form });
    if (customer) onCreated(customer);
  });
  return { form, handleSubmit };
}
