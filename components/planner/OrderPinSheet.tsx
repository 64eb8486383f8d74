import { useState, type ReactNode } from 'react';

import { PinPicker } from '@/components/map';
import { getPosition } from '@/domain/deliveries/checkIn';
import type { Stop } from '@/domain/deliveries/schemas';
import type { UnplannedOrder } from '@/domain/planning/schemas';
import type { Position } from '@/domain/planning/travel';
import { useSetOrderPosition } from '@/hooks/planning/usePlanning';
import { useLocation } from '@/hooks/useLocations';
import { getErrorMessage } from '@/lib/messages';
import { showToast } from '@/lib/toast';

interface OrderPinSheetProps {
  order: Pick<UnplannedOrder, 'id' | 'address' | 'lat' | 'lng' | 'locationId'>;
  otherStops?: readonly Stop[];
  onClose: () => void;
}

export function OrderPinSheet({ order, otherStops, onClose }: OrderPinSheetProps): ReactNode {
  const setPosition = useSetOrderPosition();
  const depot = useLocation(order.locationId);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function handleSave(body: Position): Promise<void> {
    const savedOrder = await setPosition.submit(
      { params: { id: order.id }, body },
      { onError: (error) => setErrorMessage(getErrorMessage(error)) },
    );
    if (!savedOrder) return;
    onClose();
    showToast({ title: `Pin saved for ${savedOrder.number}` });
  }

  return (
    <PinPicker
      address={order.address}
      initialPosition={getPosition(order)}
      depot={depot}
      otherStops={otherStops}
      hint="Later orders to this address will use this pin."
      isSaving={setPosition.isPending}
      errorMessage={errorMessage}
      onSave={(position) => void handleSave(position)}
      onClose={onClose}
    />
  );
}
