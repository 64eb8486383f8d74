import type { ReactNode } from 'react';

import { Banner, FormSheet, FormTextField } from '@/components/core';
import { closeIncidentSchema, type Incident } from '@/domain/incidents/schemas';
import { useCloseIncident } from '@/hooks/useIncidents';
import { useZodForm } from '@/hooks/useZodForm';

import { getIncidentHeading } from './incidentTexts';

export function CloseIncidentSheet({
  incident,
  onClose,
}: {
  incident: Incident;
  onClose: () => void;
}): ReactNode {
  const closeIncident = useCloseIncident();
  const form = useZodForm(closeIncidentSchema, { note: '' });
  const { title, subtitle } = getIncidentHeading(incident.content);

  const handleSubmit = form.handleSubmit(async (body) => {
    const reply = await closeIncident.submit({ params: { id: incident.id }, body }, { form });
    if (reply) onClose();
  });

  return (
    <FormSheet
      control={form.control}
      title="Close with a note"
      subtitle={`${title}: ${subtitle}`}
      submitLabel="Save and close"
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      {incident.type === 'rejected_command' && (
        <Banner tone="warning" message="Closing this does not record the rejected work." />
      )}
      <FormTextField
        control={form.control}
        name="note"
        label="Note"
        placeholder="What was done about it?"
        autoFocus
        onSubmitEditing={() => void handleSubmit()}
      />
    </FormSheet>
  );
}
