import { sortBy, uniqBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { ListRow, OptionSheet, Section, StatusChip } from '@/components/core';
import { useLocationOptions } from '@/components/locations';
import { statuses } from '@/constants';
import type { IncomingStock, Product } from '@/domain/inventory/schemas';
import { findStockLevel, sumIncomingQty } from '@/domain/inventory/stockChanges';
import { useBinResolver } from '@/hooks/inventory/useBins';
import { formatNumber, joinDetails } from '@/lib/format';

import { StockFigures } from './StockFigures';
import { StockSettingsSheet } from './StockSettingsSheet';

interface LocationStockSectionProps {
  product: Product;
  incoming: IncomingStock[] | undefined;
  /** Listed first. */
  ownLocationId: string | null;
}

export function LocationStockSection({
  product,
  incoming,
  ownLocationId,
}: LocationStockSectionProps): ReactNode {
  const [isAddingLocation, setIsAddingLocation] = useState(false);
  const [editedLocationId, setEditedLocationId] = useState<string | null>(null);
  const resolveBin = useBinResolver();
  const locations = sortBy(
    uniqBy([...product.stockLevels, ...(incoming ?? [])], (item) => item.locationId),
    [(item) => Number(item.locationId !== ownLocationId)],
  );
  const otherOptions = useLocationOptions().filter(
    (option) => !locations.some((item) => item.locationId === option.value),
  );

  return (
    <>
      <Section
        title="Stock by location"
        action={
          otherOptions.length > 0
            ? { label: 'Add location', onPress: () => setIsAddingLocation(true) }
            : undefined
        }
        caption={
          locations.length === 0
            ? 'Not stocked anywhere yet. Count it in, or receive a purchase order.'
            : undefined
        }
      >
        {locations.map(({ locationId, locationName }) => {
          const level = findStockLevel(product, locationId);
          const binCode = resolveBin(product.id, locationId, level?.binCode);
          const reorderPoint = level?.reorderPoint ?? product.reorderPoint;
          return (
            <ListRow
              key={locationId}
              title={locationName}
              subtitle={joinDetails([
                binCode && `Bin ${binCode}`,
                `Reorder point ${formatNumber(reorderPoint)}`,
              ])}
              onPress={() => setEditedLocationId(locationId)}
            >
              <StockFigures
                figures={{
                  'On hand': level?.onHand ?? 0,
                  Reserved: level?.reserved ?? 0,
                  Available: level?.available ?? 0,
                  Incoming: incoming && sumIncomingQty(incoming, locationId),
                }}
              />
              {level?.isLowStock && !product.archivedAt && <StatusChip {...statuses.flag.lowStock} />}
            </ListRow>
          );
        })}
      </Section>
      <OptionSheet
        isOpen={isAddingLocation}
        title="Add location"
        options={otherOptions}
        value={null}
        onChange={setEditedLocationId}
        onClose={() => setIsAddingLocation(false)}
      />
      {editedLocationId !== null && (
        <StockSettingsSheet
          product={product}
          locationId={editedLocationId}
          onClose={() => setEditedLocationId(null)}
        />
      )}
    </>
  );
}
