import type { ReactNode } from 'react';

import { LocationSheet } from '@/components/locations';
import { useLocations } from '@/hooks/useLocations';

import { EditableListScreen } from './EditableListScreen';

export function LocationsScreen(): ReactNode {
  const query = useLocations();
  return (
    <EditableListScreen
      title="Locations"
      query={query}
      addLabel="Add a location"
      empty={{
        icon: 'warehouse',
        title: 'No locations yet',
        message: 'Stock, orders and routes each belong to a warehouse or store.',
      }}
      getRowProps={(location) => ({
        icon: location.type === 'store' ? 'storefront' : 'warehouse',
        title: location.name,
        subtitle: location.address,
      })}
      renderSheet={(location, onClose) => <LocationSheet location={location} onClose={onClose} />}
    />
  );
}
