import { useState, type ReactNode } from 'react';

import { FormQuantityStepper, FormSheet } from '@/components/core';
import { extractProductCode } from '@/domain/inventory/productCodes';
import { linkBarcodeSchema, type Product } from '@/domain/inventory/schemas';
import { useLinkBarcode } from '@/hooks/useProducts';
import { useZodForm } from '@/hooks/useZodForm';

import { FormBarcodeField } from './FormBarcodeField';
import { ProductPicker } from './ProductPicker';

type ProductName = Pick<Product, 'id' | 'name'>;

interface LinkBarcodeSheetProps {
  /** The scanned text. Without it the sheet asks for the barcode. */
  code?: string;
  /** Without it the sheet asks for the product first. */
  product?: ProductName;
  /** The current pack quantity, when a linked barcode is being changed. */
  packQty?: number;
  onLinked?: (product: Product, packQty: number) => void;
  /** Also called after the barcode is linked. */
  onClose: () => void;
}

function LinkBarcodeForm({
  code = '',
  product,
  packQty,
  onLinked,
  onClose,
}: LinkBarcodeSheetProps & { product: ProductName }): ReactNode {
  const linkBarcode = useLinkBarcode();
  const form = useZodForm(linkBarcodeSchema, { code: extractProductCode(code), packQty: packQty ?? 1 });

  const handleSubmit = form.handleSubmit(async (body) => {
    const linkedProduct = await linkBarcode.submit({ params: { id: product.id }, body }, { form });
    if (!linkedProduct) return;
    onClose();
    onLinked?.(linkedProduct, body.packQty);
  });

  return (
    <FormSheet
      control={form.control}
      title={packQty ? 'Edit barcode' : 'Link barcode'}
      subtitle={product.name}
      submitLabel={packQty ? 'Save' : 'Link barcode'}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <FormBarcodeField control={form.control} name="code" label="Barcode" isDisabled={code !== ''} />
      <FormQuantityStepper
        control={form.control}
        name="packQty"
        label="Units per scan"
        hint="1 for a single item. For a case, the number of items in it."
        isLabelHidden={false}
        min={1}
      />
    </FormSheet>
  );
}

/** Links a barcode to a product, which needs `warehouse.operate`. Mount it only while it is open. */
export function LinkBarcodeSheet(props: LinkBarcodeSheetProps): ReactNode {
  const [product, setProduct] = useState(props.product);
  if (product) return <LinkBarcodeForm {...props} product={product} />;
  return (
    <ProductPicker
      isOpen
      isKeptOpen
      title="Which product is it?"
      subtitle={props.code}
      onSelect={(item) => setProduct(item)}
      onClose={props.onClose}
    />
  );
}
