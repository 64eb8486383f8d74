import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { ListRow, Stack, Text } from '@/components/core';
import { formatDelta, getSourceHref, movementAppearances } from '@/components/inventory/stockTexts';
import type { Tone } from '@/constants';
import type { Movement } from '@/domain/inventory/schemas';
import { usePermission } from '@/hooks/useSession';
import { formatDateTime, formatNumber } from '@/lib/format';

function getMovementTone({ onHandDelta }: Movement): Tone {
  if (onHandDelta === 0) return 'neutral';
  return onHandDelta > 0 ? 'success' : 'transit';
}

export const MovementRow = memo(function MovementRow({
  movement,
  isCard,
}: {
  movement: Movement;
  isCard?: boolean;
}): ReactNode {
  const canOpenSource = usePermission('warehouse.operate') || movement.sourceType !== 'return';
  const { label, icon } = movementAppearances[movement.type];
  const isReservation = movement.onHandDelta === 0 && movement.reservedDelta !== 0;
  const tone = getMovementTone(movement);
  return (
    <ListRow
      isCard={isCard}
      icon={icon}
      tone={tone}
      title={label}
      subtitle={movement.sourceNumber ?? movement.reason}
      trailing={
        <Stack gap="none" align="end">
          <Text variant="titleMedium" color={tone} isTabular>
            {isReservation
              ? formatNumber(Math.abs(movement.reservedDelta))
              : formatDelta(movement.onHandDelta)}
          </Text>
          <Text variant="bodySmall" color="muted" isTabular>
            {formatNumber(movement.onHandAfter)} on hand
          </Text>
        </Stack>
      }
      onPress={canOpenSource ? () => router.push(getSourceHref(movement)) : undefined}
    >
      <Text variant="bodySmall" color="muted">
        {compact([formatDateTime(movement.occurredAt), movement.locationName, movement.actorName]).join(
          ' · ',
        )}
      </Text>
    </ListRow>
  );
});
