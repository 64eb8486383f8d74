import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SearchBar, SegmentedControl } from '@/components/core';
import { setSearchParam } from '@/lib/navigation';

import { SavedMappingsView } from './SavedMappingsView';
import { UnmappedItemsView } from './UnmappedItemsView';

const viewOptions = [
  { value: 'unmapped', label: 'To map' },
  { value: 'mapped', label: 'Mapped' },
];

export function SkuMappingScreen(): ReactNode {
  const {
    orderId,
    view = 'unmapped',
    search = '',
  } = useLocalSearchParams<{ orderId?: string; view?: string; search?: string }>();
  const toolbar = !orderId && (
    <>
      <SegmentedControl
        label="Items"
        options={viewOptions}
        value={view}
        onChange={(value) => router.setParams({ view: value })}
      />
      <SearchBar label="Search items" placeholder="Title or SKU" value={search} onChange={setSearchParam} />
    </>
  );
  return view === 'mapped' ? (
    <SavedMappingsView search={search} toolbar={toolbar} />
  ) : (
    <UnmappedItemsView orderId={orderId} search={search} toolbar={toolbar} />
  );
}
