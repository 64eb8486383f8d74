import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { FormChoiceChips, FormSheet, FormTextField } from '@/components/core';
import { createTextSchema } from '@/domain/common/schemas';
import { useZodForm } from '@/hooks/useZodForm';

const OTHER_REASON = 'Other';

const reasonFormSchema = z
  .object({ reason: z.string().min(1), note: createTextSchema(450) })
  .refine(({ reason, note }) => reason !== OTHER_REASON || note !== '', {
    path: ['note'],
    params: { code: 'required' },
  });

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
  const form = useZodForm(reasonFormSchema, { reason: defaultReason, note: '' });
  const handleSubmit = form.handleSubmit(({ reason, note }) =>
    onSubmit(compact([reason !== OTHER_REASON && reason, note]).join(': ')),
  );
  const options = [...reasons, OTHER_REASON].map((reason) => ({ value: reason, label: reason }));
  return (
    <FormSheet {...sheetProps} control={form.control} onSubmit={handleSubmit}>
      {children}
      <FormChoiceChips control={form.control} name="reason" label="Reason" options={options} />
      <FormTextField
        control={form.control}
        name="note"
        label="Note"
        placeholder="Shown in the stock history"
      />
    </FormSheet>
  );
}
