import { upperFirst } from 'es-toolkit';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import {
  ActionBar,
  Button,
  EmptyState,
  getRecordKey,
  NoMatchesState,
  PagedList,
  SearchBar,
  SegmentedControl,
  type EmptyStateProps,
  type PagedListProps,
} from '@/components/core';
import { ScreenLayout } from '@/components/shell';
import { usePermission } from '@/hooks/useSession';
import { setSearchParam } from '@/lib/navigation';

type DocumentView = 'open' | 'finished';

const viewOptions: { value: DocumentView; label: string }[] = [
  { value: 'open', label: 'Open' },
  { value: 'finished', label: 'Finished' },
];

interface DocumentListProps<Item> extends Pick<PagedListProps<Item>, 'query' | 'renderItem' | 'header'> {
  documentType: 'transfer' | 'stocktake';
  empty: Pick<EmptyStateProps, 'icon' | 'message'>;
  /** The detail pane then holds the primary action. */
  hasSelection: boolean;
  onCreate: () => void;
  children?: ReactNode;
}

/** The values of a DocumentList's toolbar, which are URL parameters. */
export function useDocumentFilters(): { view: DocumentView; search: string } {
  const { view, search = '' } = useLocalSearchParams<{ view?: string; search?: string }>();
  return { view: view === 'finished' ? 'finished' : 'open', search };
}

/** The list pane of the transfers or the stocktakes. */
export function DocumentList<Item extends { id: string }>({
  documentType,
  empty,
  hasSelection,
  onCreate,
  children,
  ...listProps
}: DocumentListProps<Item>): ReactNode {
  const canCreate = usePermission('warehouse.operate');
  const { view, search } = useDocumentFilters();
  const pluralName = `${documentType}s`;
  const title = upperFirst(pluralName);

  const toolbar = (
    <>
      <SegmentedControl
        label={title}
        options={viewOptions}
        value={view}
        onChange={(value) => router.setParams({ view: value })}
      />
      <SearchBar
        label={`Search ${pluralName}`}
        placeholder="Number or note"
        value={search}
        onChange={setSearchParam}
      />
    </>
  );
  const footer = canCreate && (
    <ActionBar>
      <Button
        label={`New ${documentType}`}
        icon="add"
        shortcut="create"
        variant={hasSelection ? 'secondary' : 'primary'}
        onPress={onCreate}
      />
    </ActionBar>
  );
  const emptyState = search ? (
    <NoMatchesState title={`No matching ${pluralName}`} onClearSearch={() => setSearchParam('')} />
  ) : (
    <EmptyState {...empty} title={`No ${view} ${pluralName}`} />
  );
  return (
    <ScreenLayout title={title} backHref="/more" isScrollable={false} toolbar={toolbar} footer={footer}>
      <PagedList {...listProps} getItemKey={getRecordKey} empty={emptyState} />
      {children}
    </ScreenLayout>
  );
}
