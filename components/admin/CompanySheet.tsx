import type { ReactNode } from 'react';

import { FormChoiceChips, FormSelectField, FormSheet, FormTextField } from '@/components/core';
import { updateCompanySchema, type Company } from '@/domain/company/schemas';
import { useCompanyOptions, useUpdateCompany } from '@/hooks/useCompany';
import { useZodForm } from '@/hooks/useZodForm';
import { formatEnumLabel } from '@/lib/format';
import { showToast } from '@/lib/toast';

const formSchema = updateCompanySchema.pick({ name: true, timeZone: true, currency: true, unitSystem: true });

const unitOptions = [
  { value: 'metric', label: 'Metric (km)' },
  { value: 'imperial', label: 'Imperial (miles)' },
];

function formatUtcOffset(offsetMinutes: number): string {
  const minutes = Math.abs(offsetMinutes);
  return `UTC${offsetMinutes < 0 ? '-' : '+'}${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

export function CompanySheet({ company, onClose }: { company: Company; onClose: () => void }): ReactNode {
  const optionsQuery = useCompanyOptions();
  const updateCompany = useUpdateCompany();
  const isFirstRun = company.name === null;
  const form = useZodForm(formSchema, {
    name: company.name ?? '',
    timeZone: isFirstRun ? Intl.DateTimeFormat().resolvedOptions().timeZone : company.timeZone,
    currency: isFirstRun ? undefined : company.currency,
    unitSystem: company.unitSystem,
  });
  const { control } = form;

  const handleSubmit = form.handleSubmit(async (body) => {
    if (!(await updateCompany.submit({ body }, { form }))) return;
    showToast({ title: 'Company details saved' });
    onClose();
  });

  return (
    <FormSheet
      title="Company details"
      control={control}
      submitLabel="Save"
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label="Company name"
        autoCapitalize="words"
        hint="Printed on labels and documents."
      />
      <FormSelectField
        control={control}
        name="timeZone"
        label="Time zone"
        placeholder="Choose a time zone"
        hint="Decides when “today” starts for orders and routes."
        query={optionsQuery}
        options={(optionsQuery.data?.timeZones ?? []).map(({ name, offsetMinutes }) => ({
          value: name,
          label: formatEnumLabel(name),
          description: formatUtcOffset(offsetMinutes),
        }))}
      />
      <FormSelectField
        control={control}
        name="currency"
        label="Currency"
        placeholder="Choose a currency"
        hint={isFirstRun ? undefined : "Changing it doesn't convert your prices."}
        query={optionsQuery}
        options={(optionsQuery.data?.currencies ?? []).map(({ code, name }) => ({
          value: code,
          label: `${name} (${code})`,
        }))}
      />
      <FormChoiceChips control={control} name="unitSystem" label="Units" options={unitOptions} />
    </FormSheet>
  );
}
