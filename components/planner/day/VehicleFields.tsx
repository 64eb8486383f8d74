import type { ReactNode } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { z } from 'zod';

import { CheckboxRow, FormNumberField, FormTimeField, Row, Section, Stack } from '@/components/core';
import { spacing } from '@/constants';
import type { DayPlanSettings, dayPlanSettingsSchema } from '@/domain/planning/dayPlan';
import { DEFAULT_VEHICLE } from '@/domain/planning/defaults';

import { useDriverOptions } from '../useDriverOptions';

interface VehicleFieldsProps {
  form: UseFormReturn<z.input<typeof dayPlanSettingsSchema>, unknown, DayPlanSettings>;
  date: string;
}

export function VehicleFields({ form: { control, getValues }, date }: VehicleFieldsProps): ReactNode {
  const { fields, append, remove, replace } = useFieldArray({ control, name: 'vehicles' });
  const drivers = useDriverOptions(date).map((option) => ({
    ...option,
    index: fields.findIndex((field) => field.driverId === option.value),
  }));

  /** A van like the topmost one on the screen. */
  function createVehicle(driverId: string): DayPlanSettings['vehicles'][number] {
    const firstIndex = drivers.find(({ index }) => index >= 0)?.index ?? 0;
    return { ...(getValues('vehicles')[firstIndex] ?? DEFAULT_VEHICLE), driverId };
  }

  const copyAction = {
    label: 'Copy first to all',
    onPress: () => replace(fields.map(({ driverId }) => createVehicle(driverId))),
  };
  return (
    <Section
      title="Drivers"
      action={fields.length > 1 ? copyAction : undefined}
      caption="An order that isn't packed yet counts as one box."
    >
      {drivers.map(({ value: driverId, label, description, index }) => (
        <View key={driverId} role="group" aria-label={label}>
          <CheckboxRow
            title={label}
            subtitle={description}
            isChecked={index >= 0}
            onChange={(isChecked) =>
              isChecked ? append(createVehicle(driverId), { shouldFocus: false }) : remove(index)
            }
          />
          {index >= 0 && (
            <Stack key={fields[index]?.id} style={styles.fields}>
              <Row align="start">
                <Stack isFlexible>
                  <FormTimeField control={control} name={`vehicles.${index}.startTime`} label="Leaves at" />
                </Stack>
                <Stack isFlexible>
                  <FormTimeField control={control} name={`vehicles.${index}.endTime`} label="Back by" />
                </Stack>
              </Row>
              <FormNumberField
                control={control}
                name={`vehicles.${index}.capacityBoxes`}
                label="Van holds"
                placeholder="No limit"
                suffix="boxes"
              />
            </Stack>
          )}
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  fields: { padding: spacing.lg, paddingTop: spacing.sm },
});
