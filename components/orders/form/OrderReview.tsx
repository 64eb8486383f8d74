import type { ReactNode } from 'react';

import { Avatar, Banner, DetailRow, ListRow, NoteBanner, Section } from '@/components/core';
import { sumLineValues } from '@/domain/common/money';
import { formatEnumLabel, formatMoney, formatNumber, joinDetails } from '@/lib/format';

import { DestinationSection } from '../detail/DestinationSection';
import { orderFormSchema, type OrderForm } from './orderFormValues';
import { useLineSupply } from './useLineSupply';
import type { EntryStep } from './useOrderEntry';

interface OrderReviewProps {
  form: OrderForm;
  currency: string;
  onOpenStep: (step: EntryStep) => void;
}

export function OrderReview({ form, currency, onOpenStep }: OrderReviewProps): ReactNode {
  const { lines, shortages } = useLineSupply(form);
  const order = orderFormSchema.safeParse(form.getValues()).data;
  if (!order) return <Banner tone="danger" message="Some details are missing. Go back and check them." />;

  const shortageDetails = shortages.map(({ productId, qtyRequired, qtyAvailable }) => {
    const name = lines.find((line) => line.productId === productId)?.name;
    return `${name}: ${formatNumber(qtyRequired - qtyAvailable)} short.`;
  });

  return (
    <>
      {shortages.length > 0 && (
        <Banner
          tone="warning"
          title="Not enough stock"
          message={[...shortageDetails, 'A backorder reserves what there is and waits for the rest.'].join(
            '\n',
          )}
        />
      )}
      <Section
        title="Customer"
        action={{ label: 'Change', 'aria-label': 'Change customer', onPress: () => onOpenStep('customer') }}
      >
        <ListRow
          leading={<Avatar name={order.customerName} />}
          title={order.customerName}
          subtitle={joinDetails([`${formatEnumLabel(order.channel)} order`, order.customerReference])}
        />
      </Section>
      <Section
        title="Items"
        action={{ label: 'Change', 'aria-label': 'Change items', onPress: () => onOpenStep('items') }}
      >
        {order.lines.map((line, index) => (
          <ListRow
            key={index}
            title={line.name}
            subtitle={`${formatNumber(line.qty)} × ${formatMoney(line.unitPrice, currency)}`}
            value={formatMoney(sumLineValues([line]), currency)}
          />
        ))}
        <DetailRow isTotal label="Total" value={formatMoney(sumLineValues(order.lines), currency)} />
        {order.amountDue ? (
          <DetailRow label="To collect" color="warning" value={formatMoney(order.amountDue, currency)} />
        ) : null}
      </Section>
      <DestinationSection order={order} onEdit={() => onOpenStep('delivery')} />
      {order.note ? <NoteBanner note={order.note} /> : null}
    </>
  );
}
