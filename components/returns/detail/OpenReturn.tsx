import { useMemo, useRef, type ReactNode } from 'react';

import { ActionBar, Button, Section, StatusChip } from '@/components/core';
import { FormLocationField } from '@/components/locations';
import { ScreenLayout } from '@/components/shell';
import { statuses } from '@/constants';
import { createCheckInEntries } from '@/domain/returns/entries';
import { checkInReturnSchema, type CustomerReturn } from '@/domain/returns/schemas';
import {
  entryChangesSchema,
  NO_ENTRY_CHANGES,
  useReturnEntries,
  type EntryListRef,
} from '@/hooks/returns/useReturnEntries';
import { useDefaultLocation } from '@/hooks/useDefaultLocation';
import { useDraft } from '@/hooks/useDraft';
import { useCheckInReturn } from '@/hooks/useReturns';
import { useZodForm } from '@/hooks/useZodForm';

import { summarizeConditions } from '../returnAppearance';
import { ReturnEntryList } from '../ReturnEntryList';
import { CancelReturnButton } from './CancelReturnButton';
import { ReturnFacts } from './ReturnFacts';

export function OpenReturn({
  customerReturn,
  isPane,
  offlineUpdatedAt,
}: {
  customerReturn: CustomerReturn;
  isPane?: boolean;
  offlineUpdatedAt?: number;
}): ReactNode {
  const listRef: EntryListRef = useRef(null);
  const draft = useDraft(`check-in:${customerReturn.id}`, entryChangesSchema, NO_ENTRY_CHANGES);
  const editor = useReturnEntries(
    useMemo(() => createCheckInEntries(customerReturn), [customerReturn]),
    draft,
    listRef,
  );
  const form = useZodForm(checkInReturnSchema, { locationId: useDefaultLocation().defaultLocationId ?? '' });
  const checkInReturn = useCheckInReturn();

  const handleSubmit = form.handleSubmit(async ({ locationId }) => {
    if (!editor.validateEntries()) return;
    await checkInReturn(
      customerReturn,
      { locationId, lines: editor.isEdited ? editor.lines : undefined },
      draft,
    );
  });

  return (
    <ScreenLayout
      title={customerReturn.number}
      subtitle={customerReturn.customerName}
      status={<StatusChip {...statuses.return.open} />}
      backHref="/returns"
      isPane={isPane}
      offlineUpdatedAt={offlineUpdatedAt}
      isScrollable={false}
      footer={
        <ActionBar
          hint={editor.isValid ? summarizeConditions(editor.lines) : null}
          errorMessage={form.formState.errors.locationId && 'Choose where to check this return in.'}
        >
          <Button
            label="Check in"
            icon="check"
            isLoading={form.formState.isSubmitting}
            onPress={() => void handleSubmit()}
          />
        </ActionBar>
      }
    >
      <ReturnEntryList
        editor={editor}
        listRef={listRef}
        header={
          <>
            <FormLocationField control={form.control} name="locationId" label="Check in at" />
            <Section
              title="Check what came back"
              action={editor.isEdited ? { label: 'Reset', onPress: draft.clear } : undefined}
            >
              {null}
            </Section>
          </>
        }
        footer={
          <>
            <ReturnFacts customerReturn={customerReturn} />
            <CancelReturnButton customerReturn={customerReturn} />
          </>
        }
      />
    </ScreenLayout>
  );
}
