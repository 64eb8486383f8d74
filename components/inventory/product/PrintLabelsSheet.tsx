import { uniqBy } from 'es-toolkit';
import type { ReactNode } from 'react';

import { ActionBar, Button, FormQuantityStepper, FormRadioGroup, Sheet } from '@/components/core';
import { formatPackQty } from '@/components/inventory/stockTexts';
import { MAX_LABEL_COUNT, productLabelLineSchema, type Product } from '@/domain/inventory/schemas';
import { usePrintProductLabels } from '@/hooks/usePrintLabels';
import { useZodForm } from '@/hooks/useZodForm';

export function PrintLabelsSheet({ product, onClose }: { product: Product; onClose: () => void }): ReactNode {
  const { printProductLabels, isPrinting } = usePrintProductLabels();
  const form = useZodForm(productLabelLineSchema, {
    productId: product.id,
    code: product.barcode ?? product.sku,
    qty: 1,
  });
  const handlePrint = form.handleSubmit((line) => printProductLabels([line]));
  const options = [
    ...product.barcodes.map(({ code, packQty }) => ({
      value: code,
      label: code,
      description: formatPackQty(packQty),
    })),
    { value: product.sku, label: product.sku, description: 'SKU' },
  ];

  return (
    <Sheet
      isOpen
      title="Print barcodes"
      subtitle={product.name}
      onClose={onClose}
      footer={
        <ActionBar>
          <Button icon="print" label="Print" isLoading={isPrinting} onPress={() => void handlePrint()} />
        </ActionBar>
      }
    >
      <FormRadioGroup
        control={form.control}
        name="code"
        label="Code"
        options={uniqBy(options, (option) => option.value)}
      />
      <FormQuantityStepper
        control={form.control}
        name="qty"
        label="Labels"
        hint="Each is 2.25 × 1.25 in (57 × 32 mm)."
        isLabelHidden={false}
        min={1}
        max={MAX_LABEL_COUNT}
      />
    </Sheet>
  );
}
