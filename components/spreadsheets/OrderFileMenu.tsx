import { useState, type ReactNode } from 'react';

import { ActionMenu, type ButtonProps, type MenuAction } from '@/components/core';
import type { CsvExportRequest } from '@/hooks/useCsvExport';
import { usePermission } from '@/hooks/useSession';

import { useExportAction, useImportAction } from './fileActions';
import { InvoiceExportSheet } from './InvoiceExportSheet';

type OrderFileMenuProps = CsvExportRequest<'exportOrders'> & Pick<ButtonProps, 'variant'>;

export function OrderFileMenu({ query, variant }: OrderFileMenuProps): ReactNode {
  const [isInvoiceSheetOpen, setIsInvoiceSheetOpen] = useState(false);
  const invoiceAction: MenuAction = {
    label: 'Export for invoicing',
    icon: 'request-quote',
    description: 'Everything dispatched and returned in a period',
    onPress: () => setIsInvoiceSheetOpen(true),
  };
  const actions = [
    useExportAction('exportOrders', { query }),
    useExportAction('exportAddresses', { query }, 'Export addresses', 'For buying labels at a carrier'),
    useImportAction('tracking-numbers'),
    useExportAction(
      'exportShipments',
      { query },
      'Export shipped orders',
      'With tracking numbers, for a marketplace',
    ),
    usePermission('orders.manage') && invoiceAction,
  ];
  return (
    <>
      <ActionMenu
        label="Import and export"
        title="Import and export"
        icon="file-download"
        variant={variant}
        actions={actions}
      />
      <InvoiceExportSheet isOpen={isInvoiceSheetOpen} onClose={() => setIsInvoiceSheetOpen(false)} />
    </>
  );
}
