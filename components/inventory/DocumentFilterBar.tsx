import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SearchBar, SegmentedControl } from '@/components/core';
import { setSearchParam } from '@/lib/navigation';

type DocumentView = 'open' | 'finished';

const viewOptions: { value: DocumentView; label: string }[] = [
  { value: 'open', label: 'Open' },
  { value: 'finished', label: 'Finished' },
];

export function useDocumentFilters(): { view: DocumentView; search: string } {
  const { view, search = '' } = useLocalSearchParams<{ view?: string; search?: string }>();
  return { view: view === 'finished' ? 'finished' : 'open', search };
}

/** The toolbar of a list of transfers or stocktakes. Its values are URL parameters. */
export function DocumentFilterBar({ label }: { label: string }): ReactNode {
  const { view, search } = useDocumentFilters();
  return (
    <>
      <SegmentedControl
        label={label}
        options={viewOptions}
        value={view}
        onChange={(value) => router.setParams({ view: value })}
      />
      <SearchBar
        label={`Search ${label.toLowerCase()}`}
        placeholder="Number or note"
        value={search}
        onChange={setSearchParam}
      />
    </>
  );
}
