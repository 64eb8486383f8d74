import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow, Section } from '@/components/core';
import { getOwnCodeType } from '@/domain/barcodes/ownCodes';
import { useOpenTab } from '@/hooks/useOpenTab';
import { usePermission } from '@/hooks/useSession';

/** What the user's role can do with a code that identifies no record. */
export function UnknownCodeActions({
  code,
  onLinkBarcode,
}: {
  code: string;
  onLinkBarcode: () => void;
}): ReactNode {
  const openTab = useOpenTab();
  const canReadOrders = usePermission('orders.read');
  const canBeProduct = getOwnCodeType(code) === null;
  const canCreateProduct = usePermission('products.manage') && canBeProduct;
  const canLinkBarcode = usePermission('warehouse.operate') && canBeProduct;

  if (!canReadOrders) {
    return (
      <Section title="Not on your routes" caption={`No stop of yours has the code ${code}.`}>
        <ListRow icon="local-shipping" title="See your stops" onPress={() => openTab('/deliveries')} />
      </Section>
    );
  }
  return (
    <Section title="What you can do" caption={`Nothing in Loadbay has the code ${code}.`}>
      {canLinkBarcode && <ListRow icon="link" title="Link to a product" onPress={onLinkBarcode} />}
      {canCreateProduct && (
        <ListRow
          icon="add"
          title="Create a product"
          onPress={() => router.replace({ pathname: '/product/new', params: { barcode: code } })}
        />
      )}
      <ListRow
        icon="receipt-long"
        title="Search orders"
        onPress={() => openTab({ pathname: '/orders', params: { search: code } })}
      />
      <ListRow icon="inventory" title="Search inventory" onPress={() => router.replace('/inventory')} />
    </Section>
  );
}
