import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';

import { FormSheet, FormTextField } from '@/components/core';
import { AvailabilityNote, formatListSize, StockEntryScreen } from '@/components/inventory/scanList';
import { FormLocationField, LocationField } from '@/components/locations';
import { sendTransferSchema } from '@/domain/inventory/transferSchemas';
import { useStockEntry, type StockEntry } from '@/hooks/inventory/useStockEntry';
import { useLocations } from '@/hooks/useLocations';
import { useSendTransfer } from '@/hooks/useTransfers';
import { useZodForm } from '@/hooks/useZodForm';
import { getQtyLines } from '@/lib/inventory/scanList';

const destinationSchema = z.object({
  toLocationId: sendTransferSchema.shape.toLocationId,
  note: sendTransferSchema.shape.note,
});

interface DestinationSheetProps {
  entry: StockEntry;
  defaultLocationId: string;
  onClose: () => void;
}

function DestinationSheet({
  entry: { draft, locationId, locationName },
  defaultLocationId,
  onClose,
}: DestinationSheetProps): ReactNode {
  const sendTransfer = useSendTransfer();
  const form = useZodForm(destinationSchema, { toLocationId: defaultLocationId, note: '' });

  const handleSubmit = form.handleSubmit(async (destination) => {
    const transfer = await sendTransfer.submit(
      { body: { ...destination, fromLocationId: locationId, lines: getQtyLines(draft.getValue()) } },
      { form, draft },
    );
    if (!transfer) return;
    onClose();
    router.replace(`/transfer/${transfer.id}`);
  });

  return (
    <FormSheet
      control={form.control}
      title={`Send from ${locationName}`}
      subtitle={formatListSize(draft.value)}
      submitLabel="Send transfer"
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <FormLocationField
        control={form.control}
        name="toLocationId"
        label="To"
        excludedLocationId={locationId}
      />
      <FormTextField
        control={form.control}
        name="note"
        label="Note (optional)"
        placeholder="Who is taking it, or why"
      />
    </FormSheet>
  );
}

export function SendTransferScreen(): ReactNode {
  const entry = useStockEntry('transfer');
  const [isFinishing, setIsFinishing] = useState(false);
  const destinations = useLocations().data?.filter((location) => location.id !== entry.locationId);
  const [onlyDestination] = destinations?.length === 1 ? destinations : [];
  return (
    <>
      <StockEntryScreen
        title="New transfer"
        entry={entry}
        fields={<LocationField label="From" value={entry.locationId} onChange={entry.changeLocation} />}
        isOnlineOnly
        scanHint="Scan each item as you pack it"
        LineNote={AvailabilityNote}
        isPaused={isFinishing}
        disabledReason={destinations?.length === 0 ? 'There is no other location to send to' : null}
        submitButton={{ label: 'Send to…', onPress: () => setIsFinishing(true) }}
      />
      {isFinishing && (
        <DestinationSheet
          entry={entry}
          defaultLocationId={onlyDestination?.id ?? ''}
          onClose={() => setIsFinishing(false)}
        />
      )}
    </>
  );
}
