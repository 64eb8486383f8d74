import type { ReactNode } from 'react';

import { FormSheet } from '@/components/core';
import { FormSupplierField } from '@/components/purchasing/FormSupplierField';
import { createPurchaseOrderSchema } from '@/domain/purchasing/requests';
import { useZodForm } from '@/hooks/useZodForm';

const formSchema = createPurchaseOrderSchema.pick({ supplier: true });

export function SupplierSheet({
  onChoose,
  onClose,
}: {
  onChoose: (supplier: string) => void;
  onClose: () => void;
}): ReactNode {
  const form = useZodForm(formSchema, { supplier: '' });
  const handleSubmit = form.handleSubmit(({ supplier }) => {
    onChoose(supplier);
    onClose();
  });
  return (
    <FormSheet
      control={form.control}
      title="Order from"
      submitLabel="Use this supplier"
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <FormSupplierField control={form.control} name="supplier" />
    </FormSheet>
  );
}
