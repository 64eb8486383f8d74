import { useState, type ReactNode } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';

import { Banner, Button, DetailRow } from '@/components/core';
import { createActiveProductHandler, ProductPicker } from '@/components/inventory';
import { FormLocationField } from '@/components/locations';
import type { Product } from '@/domain/inventory/schemas';
import type { Order } from '@/domain/orders/schemas';
import { useHardwareScanner } from '@/hooks/scanner/useHardwareScanner';
import { useScanQueue } from '@/hooks/scanner/useScanQueue';
import { useCompany } from '@/hooks/useCompany';
import { formatMoney } from '@/lib/format';

import { LineEditor } from './LineEditor';
import { sumValidLines, type OrderForm } from './orderFormValues';
import { useLineSupply } from './useLineSupply';

interface LineFieldsProps {
  form: OrderForm;
  currency: string;
  editedOrder?: Order;
}

export function LineFields({ form, currency, editedOrder }: LineFieldsProps): ReactNode {
  const { control } = form;
  const companyCurrency = useCompany().data?.currency;
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const { errors } = useFormState({ control, name: 'lines' });
  const { lines, hints, supplyByProductId, shortages } = useLineSupply(form, editedOrder);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function addProduct(
    { id, sku, name, unitPrice }: Pick<Product, 'id' | 'sku' | 'name' | 'unitPrice'>,
    qty: number,
  ): void {
    const index = form.getValues('lines').findIndex((line) => line.productId === id);
    if (index < 0) {
      const line = {
        productId: id,
        sku,
        name,
        qty,
        unitPrice: currency === companyCurrency ? unitPrice : '',
      };
      return append(line, { shouldFocus: false });
    }
    const qtyName = `lines.${index}.qty` as const;
    form.setValue(qtyName, (form.getValues(qtyName) || 0) + qty, { shouldDirty: true, shouldValidate: true });
  }

  const { enqueueScan, lastScan } = useScanQueue(createActiveProductHandler(addProduct));
  useHardwareScanner(enqueueScan);

  const total = sumValidLines(lines);
  const listErrorMessage = errors.lines?.message ?? errors.lines?.root?.message;
  return (
    <>
      <FormLocationField control={control} name="fulfillmentLocationId" label="Take stock from" />
      {fields.map(({ id, productId, sku, name }, index) => (
        <LineEditor
          key={id}
          form={form}
          index={index}
          productId={productId}
          sku={sku}
          name={name}
          unitPrice={lines[index]?.unitPrice ?? ''}
          currency={currency}
          hint={hints.get(productId ?? '')}
          hasPriceSuggestions={currency === companyCurrency}
          availableQty={supplyByProductId.get(productId ?? '')}
          isShort={shortages.some((shortage) => shortage.productId === productId)}
          onRemove={remove}
        />
      ))}
      {lastScan?.outcome === 'mismatch' && (
        <Banner tone="danger" message={`${lastScan.message}: ${lastScan.scan.text}`} />
      )}
      {listErrorMessage ? (
        <Banner tone="danger" message={`${listErrorMessage} ${fields.length === 0 ? 'item' : 'items'}.`} />
      ) : null}
      <Button variant="outlined" icon="add" label="Add item" onPress={() => setIsPickerOpen(true)} />
      {fields.length > 0 && (
        <DetailRow isTotal isCompact label="Total" value={total && formatMoney(total, currency)} />
      )}
      <ProductPicker
        isOpen={isPickerOpen}
        title="Add item"
        locationId={form.getValues('fulfillmentLocationId')}
        onSelect={addProduct}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
