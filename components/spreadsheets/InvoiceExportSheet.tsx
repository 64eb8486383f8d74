import type { ReactNode } from 'react';

import { ActionBar, Button, FormDateField, Sheet, Text } from '@/components/core';
import { invoicePeriodSchema } from '@/domain/spreadsheets/endpoints';
import { useBusinessClock } from '@/hooks/useBusinessClock';
import { useCsvExport } from '@/hooks/useCsvExport';
import { useZodForm } from '@/hooks/useZodForm';

export function InvoiceExportSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }): ReactNode {
  const { today } = useBusinessClock();
  const form = useZodForm(invoicePeriodSchema, { from: today.replace(/\d\d$/, '01'), to: today });
  const { save, isPending } = useCsvExport('exportInvoiceLines');
  const handleSubmit = form.handleSubmit((query) => {
    save({ query });
    onClose();
  });
  return (
    <Sheet
      isOpen={isOpen}
      title="Export for invoicing"
      onClose={onClose}
      footer={
        <ActionBar>
          <Button
            label="Export"
            icon="file-download"
            isLoading={isPending}
            onPress={() => void handleSubmit()}
          />
        </ActionBar>
      }
    >
      <Text color="muted">
        One row per product dispatched. Returned and undelivered items have negative amounts.
      </Text>
      <FormDateField control={form.control} name="from" label="First day" />
      <FormDateField control={form.control} name="to" label="Last day" />
    </Sheet>
  );
}
