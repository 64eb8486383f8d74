import { useState, type ReactNode } from 'react';

import { FormSheet, IconButton, SearchBar, Sheet } from '@/components/core';
import type { Customer } from '@/domain/customers/schemas';

import { CustomerFields } from './CustomerFields';
import { CustomerList, customerSearchProps } from './CustomerList';
import { useNewCustomerForm } from './useNewCustomerForm';

interface PickerCallbacks {
  onSelect: (customer: Customer) => void;
  /** Also called after a choice. */
  onClose: () => void;
}

function NewCustomerSheet({ search, onSelect, onClose }: PickerCallbacks & { search: string }): ReactNode {
  const { form, handleSubmit } = useNewCustomerForm(search, onSelect);
  return (
    <FormSheet
      title="New customer"
      control={form.control}
      submitLabel="Save customer"
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <CustomerFields form={form} duplicateAction={{ label: 'Use this customer', onPress: onSelect }} />
    </FormSheet>
  );
}

function OpenCustomerPicker({ onSelect, onClose }: PickerCallbacks): ReactNode {
  const [search, setSearch] = useState('');
  const [isCreating, setIsCreating] = useState(false);

  function selectCustomer(customer: Customer): void {
    onClose();
    onSelect(customer);
  }

  if (isCreating)
    return (
      <NewCustomerSheet search={search} onSelect={selectCustomer} onClose={() => setIsCreating(false)} />
    );
  return (
    <Sheet
      isOpen
      title="Choose a customer"
      isScrollable={false}
      onClose={onClose}
      toolbar={
        <SearchBar
          {...customerSearchProps}
          autoFocus
          value={search}
          onChange={setSearch}
          actions={
            <IconButton
              variant="secondary"
              icon="person-add"
              label="New customer"
              onPress={() => setIsCreating(true)}
            />
          }
        />
      }
    >
      <CustomerList search={search} onSelect={selectCustomer} onCreate={() => setIsCreating(true)} />
    </Sheet>
  );
}

/** Chooses a customer by search, or creates one. */
export function CustomerPicker({ isOpen, ...callbacks }: PickerCallbacks & { isOpen: boolean }): ReactNode {
  return isOpen ? <OpenCustomerPicker {...callbacks} /> : null;
}
