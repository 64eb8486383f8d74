import { useState, type ReactNode } from 'react';

import {
  FormMoneyField,
  FormSheet,
  FormTextField,
  PickerField,
  QuantityStepper,
  SegmentedControl,
  Stack,
  Text,
} from '@/components/core';
import { ProductPicker } from '@/components/inventory';
import {
  MAX_QUANTITY_MULTIPLIER,
  newProductSchema,
  quantityMultiplierSchema,
  type MappingRequest,
  type ProductReference,
  type UnmappedItem,
} from '@/domain/imports/skuMapping';
import { useCompany } from '@/hooks/useCompany';
import { useSaveSkuMappings } from '@/hooks/useImports';
import { useZodForm } from '@/hooks/useZodForm';
import { getErrorMessage } from '@/lib/messages';
import { getValidationMessage } from '@/lib/validation/issueMessages';

const modeOptions = [
  { value: 'existing', label: 'Your product' },
  { value: 'new', label: 'New product' },
] as const;

interface MapItemSheetProps {
  item: UnmappedItem;
  onMapped: () => void;
  onClose: () => void;
}

export function MapItemSheet({ item, onMapped, onClose }: MapItemSheetProps): ReactNode {
  const { connectionId, sourceSku, sourceTitle } = item;
  const currency = useCompany().data?.currency ?? '';
  const saveMappings = useSaveSkuMappings();
  const form = useZodForm(newProductSchema, item.proposedProduct);
  const [mode, setMode] = useState<'existing' | 'new'>('existing');
  const [product, setProduct] = useState<ProductReference | null>(item.suggestedProduct);
  const [quantityMultiplier, setQuantityMultiplier] = useState(1);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const multiplierMessage = getValidationMessage(quantityMultiplierSchema, quantityMultiplier);

  async function saveMapping(target: Pick<MappingRequest, 'productId' | 'newProduct'>): Promise<void> {
    const mappings = [{ connectionId, sourceSku, sourceTitle, quantityMultiplier, ...target }];
    const reply = await saveMappings.submit(
      { body: { mappings } },
      { onError: (error) => form.setError('root', { message: getErrorMessage(error) }) },
    );
    if (reply) onMapped();
  }

  async function handleSubmit(): Promise<void> {
    if (multiplierMessage) return;
    if (mode === 'new') await form.handleSubmit((newProduct) => saveMapping({ newProduct }))();
    else if (product) await saveMapping({ productId: product.id });
    else setIsPickerOpen(true);
  }

  return (
    <FormSheet
      title="Map item"
      control={form.control}
      submitLabel="Save mapping"
      isLoading={saveMappings.isPending}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <Stack gap="xs">
        <Text variant="titleMedium">{sourceTitle}</Text>
        <Text color="muted">{`${sourceSku ?? 'No SKU'} · ${item.connectionName}`}</Text>
      </Stack>
      <SegmentedControl label="Map to" options={modeOptions} value={mode} onChange={setMode} />
      {mode === 'existing' ? (
        <PickerField
          label="Product"
          placeholder="Choose a product"
          valueText={product && `${product.name} (${product.sku})`}
          onPress={() => setIsPickerOpen(true)}
        />
      ) : (
        <>
          <FormTextField control={form.control} name="name" label="Name" />
          <FormTextField control={form.control} name="sku" label="SKU" autoCapitalize="characters" />
          <FormMoneyField control={form.control} name="unitPrice" label="Price" currency={currency} />
        </>
      )}
      <QuantityStepper
        label="Units per item sold"
        hint="More than 1 for a multipack."
        isLabelHidden={false}
        min={1}
        max={MAX_QUANTITY_MULTIPLIER}
        value={quantityMultiplier}
        errorMessage={multiplierMessage ?? undefined}
        onChange={setQuantityMultiplier}
      />
      <ProductPicker
        isOpen={isPickerOpen}
        subtitle={sourceTitle}
        onSelect={setProduct}
        onClose={() => setIsPickerOpen(false)}
      />
    </FormSheet>
  );
}
