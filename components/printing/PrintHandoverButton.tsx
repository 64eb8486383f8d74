import { useState, type ReactNode } from 'react';

import {
  ActionBar,
  Button,
  FormDateField,
  FormSelectField,
  IconButton,
  Sheet,
  Text,
} from '@/components/core';
import { FormLocationField } from '@/components/locations';
import { handoverQuerySchema } from '@/domain/printing/schemas';
import { useBusinessClock } from '@/hooks/useBusinessClock';
import { useCarriers } from '@/hooks/useCarriers';
import { usePrintDocument } from '@/hooks/usePrintDocument';
import { useZodForm } from '@/hooks/useZodForm';

interface HandoverProps {
  /** Preselected in the form. */
  locationId: string | undefined;
}

function HandoverSheet({ locationId, onClose }: HandoverProps & { onClose: () => void }): ReactNode {
  const { today } = useBusinessClock();
  const carriersQuery = useCarriers();
  const form = useZodForm(handoverQuerySchema, { locationId, date: today });
  const { print, isPending } = usePrintDocument('renderHandoverLists');
  const handlePrint = form.handleSubmit((query) => print({ query }));
  return (
    <Sheet
      isOpen
      title="Carrier handover list"
      onClose={onClose}
      footer={
        <ActionBar>
          <Button icon="print" label="Print" isLoading={isPending} onPress={() => void handlePrint()} />
        </ActionBar>
      }
    >
      <Text color="muted">The parcels dispatched on one day, for the driver who collects them to sign.</Text>
      <FormSelectField
        control={form.control}
        name="carrierId"
        label="Carrier"
        placeholder="Every carrier, one list each"
        options={(carriersQuery.data ?? []).map(({ id, name }) => ({ value: id, label: name }))}
        query={carriersQuery}
        emptyMessage="A manager can add carriers in Administration."
        isClearable
      />
      <FormLocationField control={form.control} name="locationId" />
      <FormDateField control={form.control} name="date" label="Dispatched on" />
    </Sheet>
  );
}

export function PrintHandoverButton({ locationId }: HandoverProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="print" label="Print handover list" onPress={() => setIsOpen(true)} />
      {isOpen && <HandoverSheet locationId={locationId} onClose={() => setIsOpen(false)} />}
    </>
  );
}
