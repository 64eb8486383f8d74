import { useState, type ReactNode } from 'react';

import { ChipRow, FilterChip, FormDateField, FormSheet, OptionSheet } from '@/components/core';
import { LocationFilterChip } from '@/components/locations';
import { periodPresets, type PeriodPreset } from '@/domain/reports/periods';
import { periodSchema } from '@/domain/reports/requests';
import { useReportFilters } from '@/hooks/useReports';
import { useZodForm } from '@/hooks/useZodForm';
import { createEnumOptions, formatEnumLabel } from '@/lib/format';
import { updateReportFilters, useReportFilterStore } from '@/store/reportFilters';

const CUSTOM_PERIOD = 'custom_dates';
const periodOptions = createEnumOptions([...(Object.keys(periodPresets) as PeriodPreset[]), CUSTOM_PERIOD]);

function CustomPeriodSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { from, to } = useReportFilters();
  const form = useZodForm(periodSchema, { from, to });
  const handleSubmit = form.handleSubmit((period) => {
    updateReportFilters({ period });
    onClose();
  });
  return (
    <FormSheet
      title="Custom dates"
      control={form.control}
      submitLabel="Show report"
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <FormDateField control={form.control} name="from" label="First day" />
      <FormDateField control={form.control} name="to" label="Last day" />
    </FormSheet>
  );
}

export function ReportFilterBar(): ReactNode {
  const { period, locationId } = useReportFilterStore();
  const [isPresetSheetOpen, setIsPresetSheetOpen] = useState(false);
  const [isCustomSheetOpen, setIsCustomSheetOpen] = useState(false);
  const selectedOption = typeof period === 'string' ? period : CUSTOM_PERIOD;
  const label = formatEnumLabel(selectedOption);
  return (
    <ChipRow>
      <FilterChip
        aria-label={`Period: ${label}`}
        icon="date-range"
        label={label}
        isSelected={false}
        onPress={() => setIsPresetSheetOpen(true)}
      />
      <LocationFilterChip value={locationId} onChange={(id) => updateReportFilters({ locationId: id })} />
      <OptionSheet
        isOpen={isPresetSheetOpen}
        title="Period"
        options={periodOptions}
        value={selectedOption}
        onChange={(option) =>
          option === CUSTOM_PERIOD ? setIsCustomSheetOpen(true) : updateReportFilters({ period: option })
        }
        onClose={() => setIsPresetSheetOpen(false)}
      />
      {isCustomSheetOpen && <CustomPeriodSheet onClose={() => setIsCustomSheetOpen(false)} />}
    </ChipRow>
  );
}
