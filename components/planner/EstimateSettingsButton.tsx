import { useState, type ReactNode } from 'react';
import { z } from 'zod';

import { FormNumberField, FormSheet, IconButton } from '@/components/core';
import type { EstimateSettings } from '@/domain/planning/estimates';
import { useEstimateSettings, useSetEstimateSettings } from '@/hooks/planning/usePlanning';
import { useCompany } from '@/hooks/useCompany';
import { useZodForm } from '@/hooks/useZodForm';
import { METRES_PER_MILE } from '@/lib/format';
import { showToast } from '@/lib/toast';

/** In the user's units. Every valid value converts to one that `estimateSettingsSchema` accepts. */
const formSchema = z.object({ speed: z.int().min(3).max(120), detourPercent: z.int().min(0).max(200) });

function EstimateSettingsSheet({
  settings,
  onClose,
}: {
  settings: EstimateSettings;
  onClose: () => void;
}): ReactNode {
  const isImperial = useCompany().data?.unitSystem === 'imperial';
  const kmPerUnit = isImperial ? METRES_PER_MILE / 1_000 : 1;
  const setSettings = useSetEstimateSettings();
  const form = useZodForm(formSchema, {
    speed: Math.round(settings.speedKmh / kmPerUnit),
    detourPercent: Math.round((settings.detourFactor - 1) * 100),
  });

  const handleSubmit = form.handleSubmit(async ({ speed, detourPercent }) => {
    const body = { speedKmh: speed * kmPerUnit, detourFactor: 1 + detourPercent / 100 };
    if (!(await setSettings.submit({ body }, { form }))) return;
    onClose();
    showToast({ title: 'Travel estimates updated' });
  });

  return (
    <FormSheet
      title="Travel estimates"
      subtitle="Used where road times are not available. Routes that have started keep their times."
      control={form.control}
      submitLabel="Save"
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <FormNumberField
        control={form.control}
        name="speed"
        label="Average speed"
        suffix={isImperial ? 'mph' : 'km/h'}
      />
      <FormNumberField
        control={form.control}
        name="detourPercent"
        label="Extra distance by road"
        hint="Compared with a straight line."
        suffix="%"
      />
    </FormSheet>
  );
}

export function EstimateSettingsButton(): ReactNode {
  const settings = useEstimateSettings().data;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="speed"
        label="Travel estimates"
        isDisabled={!settings}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && settings && <EstimateSettingsSheet settings={settings} onClose={() => setIsOpen(false)} />}
    </>
  );
}
