import { useState, type ReactNode } from 'react';

import {
  ActionBar,
  Button,
  EmptyState,
  ListRow,
  QueryView,
  Section,
  type EmptyStateProps,
  type ListRowProps,
} from '@/components/core';
import { ScreenLayout } from '@/components/shell';
import type { QueryState } from '@/lib/query/queryState';

interface EditableListScreenProps<Item> {
  title: string;
  query: QueryState<Item[]>;
  addLabel: string;
  empty: Omit<EmptyStateProps, 'action'>;
  getRowProps: (item: Item) => ListRowProps;
  /** `item` is undefined for a new record. */
  renderSheet: (item: Item | undefined, onClose: () => void) => ReactNode;
}

/** A short list of the company's records, each of which is added and edited in a sheet. */
export function EditableListScreen<Item extends { id: string }>({
  title,
  query,
  addLabel,
  empty,
  getRowProps,
  renderSheet,
}: EditableListScreenProps<Item>): ReactNode {
  const [editor, setEditor] = useState<{ item?: Item } | null>(null);
  const addAction = { label: addLabel, icon: 'add', onPress: (): void => setEditor({}) } as const;
  const footer = (
    <ActionBar>
      <Button {...addAction} />
    </ActionBar>
  );
  return (
    <ScreenLayout title={title} backHref="/admin" footer={query.data?.length ? footer : undefined}>
      <QueryView query={query}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState {...empty} action={addAction} />
          ) : (
            <Section>
              {items.map((item) => (
                <ListRow key={item.id} {...getRowProps(item)} onPress={() => setEditor({ item })} />
              ))}
            </Section>
          )
        }
      </QueryView>
      {editor && renderSheet(editor.item, () => setEditor(null))}
    </ScreenLayout>
  );
}
