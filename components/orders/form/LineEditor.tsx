import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  ChipRow,
  FilterChip,
  FormMoneyField,
  FormQuantityStepper,
  IconButton,
  Row,
  Stack,
  StatusChip,
  Text,
} from '@/components/core';
import type { StatusAppearance } from '@/constants';
import type { LineHint } from '@/domain/orders/schemas';
import { formatDate, formatMoney, formatNumber } from '@/lib/format';

import type { LineValues, OrderForm } from './orderFormValues';

interface LineEditorProps extends Pick<LineValues, 'productId' | 'sku' | 'name' | 'unitPrice'> {
  form: OrderForm;
  index: number;
  currency: string;
  hint: LineHint | undefined;
  /** False when the hint's prices are in another currency than the order. */
  hasPriceSuggestions: boolean;
  /** The units of the product that this order can have. Undefined until `hint` has loaded. */
  availableQty: number | undefined;
  isShort: boolean;
  onRemove: (index: number) => void;
}

function getStockStatus({
  productId,
  hint,
  availableQty,
  isShort,
}: LineEditorProps): StatusAppearance | null {
  if (!productId) return { label: 'Unknown SKU', tone: 'warning', icon: 'flag' };
  if (hint?.isArchived) return { label: 'Archived', tone: 'danger', icon: 'archive' };
  if (availableQty === undefined) return null;
  if (availableQty === 0) return { label: 'Out of stock', tone: 'warning', icon: 'trending-down' };
  const label = `${formatNumber(availableQty)} available`;
  return isShort
    ? { label: `Only ${label}`, tone: 'warning', icon: 'trending-down' }
    : { label, tone: 'success', icon: 'check' };
}

/** The customer's last price and the list price, each of which one tap applies. */
function listPriceSuggestions({
  hint,
  unitPrice,
  currency,
  hasPriceSuggestions,
}: LineEditorProps): { label: string; price: string }[] {
  if (!hint || !hasPriceSuggestions) return [];
  const { lastSale, listPrice } = hint;
  const listSuggestion = { label: `List ${formatMoney(listPrice, currency)}`, price: listPrice };
  if (!lastSale) return unitPrice === listPrice ? [] : [listSuggestion];
  const label = `Last paid ${formatMoney(lastSale.unitPrice, currency)}, ${formatDate(lastSale.orderedAt)}`;
  return [
    { label, price: lastSale.unitPrice },
    ...(lastSale.unitPrice === listPrice ? [] : [listSuggestion]),
  ];
}

export const LineEditor = memo(function LineEditor(props: LineEditorProps): ReactNode {
  const { form, index, sku, name, unitPrice, currency, onRemove } = props;
  const stockStatus = getStockStatus(props);
  const priceSuggestions = listPriceSuggestions(props);
  return (
    <Card isCompact aria-label={name}>
      <Row align="start">
        <Stack isFlexible gap="xs">
          <Text variant="titleMedium">{name}</Text>
          <Row canWrap style={styles.details}>
            <Text color="muted">{sku}</Text>
            {stockStatus && <StatusChip {...stockStatus} />}
          </Row>
        </Stack>
        <IconButton icon="close" label={`Remove ${name}`} onPress={() => onRemove(index)} />
      </Row>
      <Row align="start" justify="between" canWrap>
        <View style={styles.quantity}>
          <FormQuantityStepper
            control={form.control}
            name={`lines.${index}.qty`}
            label="Quantity"
            isLabelHidden={false}
            min={1}
          />
        </View>
        <View style={styles.price}>
          <FormMoneyField
            control={form.control}
            name={`lines.${index}.unitPrice`}
            label="Price each"
            currency={currency}
            selectTextOnFocus
          />
        </View>
      </Row>
      {priceSuggestions.length > 0 && (
        <ChipRow>
          {priceSuggestions.map(({ label, price }) => (
            <FilterChip
              key={label}
              role="radio"
              label={label}
              isSelected={unitPrice !== '' && Number(unitPrice) === Number(price)}
              onPress={() =>
                form.setValue(`lines.${index}.unitPrice`, price, { shouldDirty: true, shouldValidate: true })
              }
            />
          ))}
        </ChipRow>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  details: { minHeight: 24 },
  quantity: { maxWidth: '100%' },
  price: { flexGrow: 1, flexBasis: 120, maxWidth: 200 },
});
