import type { ReactNode } from 'react';

import { Avatar, Card, ListRow, Row, Section, Stack, Text } from '@/components/core';
import type { Customer } from '@/domain/customers/schemas';
import { formatDate } from '@/lib/format';
import { callPhoneNumber, hasNavigationApp, openLink, openNavigationApp } from '@/lib/links';

/** The address is encoded, because `?` and `&` in it would add headers to the message. */
function composeEmail(email: string): void {
  openLink(`mailto:${encodeURIComponent(email).replace('%40', '@')}`);
}

function openDirections(address: string): void {
  openNavigationApp(address, null);
}

const contactMethods = [
  {
    field: 'phone',
    icon: 'call',
    actionLabel: 'Call',
    emptyLabel: 'Add a phone number',
    onPress: callPhoneNumber,
  },
  {
    field: 'email',
    icon: 'mail',
    actionLabel: 'Email',
    emptyLabel: 'Add an email address',
    onPress: composeEmail,
  },
  {
    field: 'defaultAddress',
    icon: 'place',
    actionLabel: hasNavigationApp() ? 'Directions' : 'Copy',
    emptyLabel: 'Add an address',
    onPress: openDirections,
  },
] as const;

export function CustomerProfile({ customer, onEdit }: { customer: Customer; onEdit: () => void }): ReactNode {
  return (
    <>
      <Card>
        <Row gap="lg">
          <Avatar name={customer.name} size={64} />
          <Stack isFlexible gap="xs">
            <Text role="heading" aria-level={2} variant="titleLarge" selectable>
              {customer.name}
            </Text>
            <Text color="muted">Added {formatDate(customer.createdAt)}</Text>
          </Stack>
        </Row>
      </Card>
      <Section title="Contact">
        {contactMethods.map(({ field, icon, actionLabel, emptyLabel, onPress }) => {
          const value = customer[field];
          return value ? (
            <ListRow
              key={field}
              icon={icon}
              title={value}
              subtitle={actionLabel}
              onPress={() => onPress(value)}
            />
          ) : (
            <ListRow key={field} icon="add" tone="neutral" title={emptyLabel} onPress={onEdit} />
          );
        })}
      </Section>
    </>
  );
}
