import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Avatar, DetailRow, ListRow, Section } from '@/components/core';
import type { Order } from '@/domain/orders/schemas';
import { usePermission } from '@/hooks/useSession';
import { formatDateTime, formatEnumLabel, joinDetails } from '@/lib/format';
import { callPhoneNumber } from '@/lib/links';

export function CustomerSection({ order }: { order: Order }): ReactNode {
  const { customer } = order;
  const { phone } = customer;
  const canOpenCustomer = usePermission('customers.manage');
  return (
    <Section title="Customer">
      <ListRow
        leading={<Avatar name={customer.name} />}
        title={customer.name}
        subtitle={customer.email}
        onPress={canOpenCustomer ? () => router.push(`/customer/${customer.id}`) : undefined}
      />
      {phone ? (
        <ListRow
          icon="call"
          title={phone}
          aria-label={`Call ${phone}`}
          trailing={null}
          onPress={() => callPhoneNumber(phone)}
        />
      ) : null}
      <DetailRow label="Channel" value={joinDetails([formatEnumLabel(order.channel), order.sourceNumber])} />
      <DetailRow label="Ordered" value={formatDateTime(order.createdAt)} />
      {order.customerReference ? <DetailRow label="Their reference" value={order.customerReference} /> : null}
    </Section>
  );
}
