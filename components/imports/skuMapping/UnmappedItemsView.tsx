import { xor } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import {
  ActionBar,
  Button,
  Checkbox,
  EmptyState,
  ListRow,
  NoMatchesState,
  QueryView,
  Text,
  VirtualList,
} from '@/components/core';
import { ProductPicker } from '@/components/inventory';
import { ScreenLayout } from '@/components/shell';
import type { UnmappedItem } from '@/domain/imports/skuMapping';
import { useSaveSkuMappings, useUnmappedItems } from '@/hooks/useImports';
import { formatCount, formatNumber } from '@/lib/format';
import { goBack, setSearchParam } from '@/lib/navigation';
import { showToast } from '@/lib/toast';

import { MapAllDialog } from './MapAllDialog';
import { MapItemSheet } from './MapItemSheet';

interface UnmappedItemsViewProps {
  orderId: string | undefined;
  search: string;
  toolbar: ReactNode;
}

function formatItemDetails({ sourceSku, connectionName, orderCount }: UnmappedItem): string {
  return [sourceSku ?? 'No SKU', connectionName, formatCount(orderCount, 'order')].join(' · ');
}

export function UnmappedItemsView({ orderId, search, toolbar }: UnmappedItemsViewProps): ReactNode {
  const query = useUnmappedItems({ orderId, search });
  const saveMappings = useSaveSkuMappings();
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const [openItem, setOpenItem] = useState<UnmappedItem | null>(null);
  const [itemsToCreate, setItemsToCreate] = useState<UnmappedItem[] | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { items = [], totalCount = 0 } = query.data ?? {};
  const checkedItems = items.filter((item) => checkedIds.includes(item.id));
  const backHref = orderId ? (`/order/${orderId}` as const) : '/orders';

  function handleMapped(itemCount: number): void {
    setOpenItem(null);
    setItemsToCreate(null);
    showToast({ title: `${formatCount(itemCount, 'item')} mapped` });
    if (itemCount === totalCount && !search) goBack(backHref);
  }

  async function mapCheckedItems(productId: string): Promise<void> {
    const mappings = checkedItems.map(({ connectionId, sourceSku, sourceTitle }) => ({
      connectionId,
      sourceSku,
      sourceTitle,
      productId,
    }));
    if (await saveMappings.submit({ body: { mappings } })) handleMapped(mappings.length);
  }

  const actionBar =
    checkedItems.length > 0 ? (
      <ActionBar hint={`${formatNumber(checkedItems.length)} selected`}>
        <Button variant="secondary" label="Create products" onPress={() => setItemsToCreate(checkedItems)} />
        <Button
          label="Map to one product"
          isLoading={saveMappings.isPending}
          onPress={() => setIsPickerOpen(true)}
        />
      </ActionBar>
    ) : (
      <ActionBar>
        <Button
          variant="secondary"
          icon="playlist-add"
          label="Create products for all"
          onPress={() => setItemsToCreate(items)}
        />
      </ActionBar>
    );

  return (
    <ScreenLayout
      title="Map SKUs"
      backHref={backHref}
      isScrollable={!query.data}
      toolbar={toolbar}
      footer={items.length > 0 && actionBar}
    >
      <QueryView query={query}>
        {() => (
          <VirtualList
            items={items}
            getItemKey={(item) => item.id}
            onRefresh={query.refetch}
            header={
              items.length > 0 && (
                <Text color="muted">
                  {totalCount > items.length &&
                    `Showing the ${items.length} most ordered of ${formatNumber(totalCount)}. `}
                  Say which product each item is. It then applies to every waiting and future order from that
                  shop.
                </Text>
              )
            }
            renderItem={(item) => (
              <ListRow
                isCard
                title={item.sourceTitle}
                subtitle={formatItemDetails(item)}
                isSelected={checkedIds.includes(item.id)}
                onPress={() => setOpenItem(item)}
                action={
                  <Checkbox
                    isLabelHidden
                    label={`Select ${item.sourceTitle}`}
                    isChecked={checkedIds.includes(item.id)}
                    onChange={() => setCheckedIds(xor(checkedIds, [item.id]))}
                  />
                }
              >
                {item.suggestedProduct && <Text color="link">Suggested: {item.suggestedProduct.name}</Text>}
              </ListRow>
            )}
            empty={
              search ? (
                <NoMatchesState
                  title="No matching items"
                  message="Try another title or SKU."
                  onClearSearch={() => setSearchParam('')}
                />
              ) : (
                <EmptyState
                  icon="check-circle"
                  tone="success"
                  title="Every item is mapped"
                  message="Imported items that match none of your products appear here."
                  action={{ label: 'Done', variant: 'secondary', onPress: () => goBack(backHref) }}
                />
              )
            }
          />
        )}
      </QueryView>
      {openItem && (
        <MapItemSheet item={openItem} onMapped={() => handleMapped(1)} onClose={() => setOpenItem(null)} />
      )}
      {itemsToCreate && (
        <MapAllDialog
          items={itemsToCreate}
          onMapped={() => handleMapped(itemsToCreate.length)}
          onClose={() => setItemsToCreate(null)}
        />
      )}
      <ProductPicker
        isOpen={isPickerOpen}
        subtitle={`For ${formatCount(checkedItems.length, 'item')}`}
        onSelect={(product) => void mapCheckedItems(product.id)}
        onClose={() => setIsPickerOpen(false)}
      />
    </ScreenLayout>
  );
}
