import { useState, type ReactNode } from 'react';

import { ActionBar, Button, EmptyState, ListRow, QueryView, Section } from '@/components/core';
import { LocationSheet } from '@/components/locations';
import { ScreenLayout } from '@/components/shell';
import type { Location } from '@/domain/locations/schemas';
import { useLocations } from '@/hooks/useLocations';

export function LocationsScreen(): ReactNode {
  const query = useLocations();
  const [editor, setEditor] = useState<{ location?: Location } | null>(null);
  const addAction = { label: 'Add a location', icon: 'add', onPress: (): void => setEditor({}) } as const;
  const footer = (
    <ActionBar>
      <Button {...addAction} />
    </ActionBar>
  );
  return (
    <ScreenLayout title="Locations" backHref="/admin" footer={query.data?.length ? footer : undefined}>
      <QueryView query={query}>
        {(locations) =>
          locations.length === 0 ? (
            <EmptyState
              icon="warehouse"
              title="No locations yet"
              message="Stock, orders and routes each belong to a warehouse or store."
              action={addAction}
            />
          ) : (
            <Section>
              {locations.map((location) => (
                <ListRow
                  key={location.id}
                  icon={location.type === 'store' ? 'storefront' : 'warehouse'}
                  title={location.name}
                  subtitle={location.address}
                  onPress={() => setEditor({ location })}
                />
              ))}
            </Section>
          )
        }
      </QueryView>
      {editor && <LocationSheet {...editor} onClose={() => setEditor(null)} />}
    </ScreenLayout>
  );
}
