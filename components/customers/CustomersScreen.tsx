import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactNode } from 'react';

import { ActionMenu, IconButton, SearchBar, SplitView } from '@/components/core';
import { ScreenLayout } from '@/components/shell';
import { useExportAction, useImportAction } from '@/components/spreadsheets';
import type { Customer } from '@/domain/customers/schemas';
import { useBreakpoints } from '@/hooks/useBreakpoints';
import { useSplitSelection } from '@/hooks/useSplitSelection';
import { setSearchParam } from '@/lib/navigation';

import { CustomerList, customerSearchProps } from './CustomerList';
import { CustomerScreen } from './CustomerScreen';

function getCustomerHref(id: string): string {
  return `/customer/${id}`;
}

export function CustomersScreen(): ReactNode {
  const { search = '' } = useLocalSearchParams<{ search?: string }>();
  const { isDesktop } = useBreakpoints();
  const { selectedId, selectItem } = useSplitSelection(getCustomerHref);
  const selectCustomer = useCallback((customer: Customer) => selectItem(customer.id), [selectItem]);
  const importAction = useImportAction('customers');
  const exportAction = useExportAction('exportCustomers', { query: { search } });

  function openNewCustomer(): void {
    router.push({ pathname: '/customer/new', params: search ? { search } : {} });
  }

  const toolbar = (
    <SearchBar
      {...customerSearchProps}
      autoFocus={isDesktop}
      value={search}
      onChange={setSearchParam}
      actions={
        <IconButton
          variant="secondary"
          icon="person-add"
          label="New customer"
          shortcut="create"
          onPress={openNewCustomer}
        />
      }
    />
  );
  return (
    <SplitView
      list={
        <ScreenLayout
          title="Customers"
          backHref="/more"
          actions={<ActionMenu actions={[importAction, exportAction]} />}
          toolbar={toolbar}
          isScrollable={false}
        >
          <CustomerList
            search={search}
            selectedId={selectedId}
            onSelect={selectCustomer}
            onCreate={openNewCustomer}
            importAction={importAction}
          />
        </ScreenLayout>
      }
      detail={selectedId ? <CustomerScreen key={selectedId} id={selectedId} isPane /> : null}
      placeholder={{
        icon: 'people',
        title: 'No customer selected',
        message: "A customer's contact details and orders appear here.",
      }}
    />
  );
}
