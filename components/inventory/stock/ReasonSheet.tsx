import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { FormChoiceChips, FormSheet, FormTextField } from '@/components/core';
import { useZodForm } from '@/hooks/useZodForm';
import {
  createReasonOptions,
  formatReason,
  getDetailsLabel,
  reasonFormSchema,
} from '@/lib/validation/reasonForm';

interface ReasonSheetProps {
  title: string;
  subtitle: string;
  reasons: readonly string[];
  defaultReason?: string;
  submitLabel: string;
  onSubmit: (reason: string) => Promise<void>;
  onClose: () => void;
  children?: ReactNode;
}

/** Mount it only while it is open. */
export function ReasonSheet({
  reasons,
  defaultReason = '',
  onSubmit,
  children,
  ...sheetProps
}: ReasonSheetProps): ReactNode {
  const form = useZodForm(reasonFormSchema, { reason: defaultReason, details: '' });
  const reason = useWatch({ control: form.control, name: 'reason' });
  const handleSubmit = form.handleSubmit((values) => onSubmit(formatReason(values)));

  return (
    <FormSheet {...sheetProps} control={form.control} onSubmit={handleSubmit}>
      {children}
      <FormChoiceChips
        control={form.control}
        name="reason"
        label="Reason"
        options={createReasonOptions(reasons)}
      />
      <FormTextField
        control={form.control}
        name="details"
        label={getDetailsLabel(reason)}
        placeholder="Shown in the stock history"
      />
    </FormSheet>
  );
}
