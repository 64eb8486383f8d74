import { compact } from 'es-toolkit';
import { memo, useCallback, type ReactNode } from 'react';

import { Avatar, EmptyState, getRecordKey, ListRow, PagedList, type MenuAction } from '@/components/core';
import type { Customer } from '@/domain/customers/schemas';
import { useCustomers } from '@/hooks/useCustomers';

interface CustomerListProps {
  search: string;
  selectedId?: string;
  onSelect: (customer: Customer) => void;
  onCreate: () => void;
  importAction?: MenuAction;
}

interface CustomerRowProps extends Pick<CustomerListProps, 'onSelect'> {
  customer: Customer;
  isSelected: boolean;
}

export const customerSearchProps = { label: 'Search customers', placeholder: 'Name, email or phone' };

const CustomerRow = memo(function CustomerRow({
  customer,
  isSelected,
  onSelect,
}: CustomerRowProps): ReactNode {
  const { name, phone, email, defaultAddress } = customer;
  const [street] = defaultAddress.split(/[,\n]/);
  return (
    <ListRow
      isCard
      leading={<Avatar name={name} />}
      title={name}
      subtitle={compact([phone, email, street]).slice(0, 2)}
      isSelected={isSelected}
      onPress={() => onSelect(customer)}
    />
  );
});

export function CustomerList({
  search,
  selectedId,
  onSelect,
  onCreate,
  importAction,
}: CustomerListProps): ReactNode {
  const query = useCustomers(search);
  const renderCustomer = useCallback(
    (customer: Customer) => (
      <CustomerRow customer={customer} isSelected={customer.id === selectedId} onSelect={onSelect} />
    ),
    [selectedId, onSelect],
  );

  const emptyState = search ? (
    <EmptyState
      icon="search-off"
      title="No matching customers"
      message="Try part of the name, email address or phone number."
      action={{ label: 'Add as a new customer', icon: 'person-add', onPress: onCreate }}
    />
  ) : (
    <EmptyState
      icon="people"
      title="No customers yet"
      message="Customers also arrive with imported orders."
      secondaryAction={importAction}
      action={{ label: 'Add a customer', icon: 'person-add', onPress: onCreate }}
    />
  );
  return <PagedList query={query} getItemKey={getRecordKey} renderItem={renderCustomer} empty={emptyState} />;
}
