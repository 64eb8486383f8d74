import { pick } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { FormDateField, FormNumberField, FormSelectField, FormSheet, FormTimeField } from '@/components/core';
import { FormLocationField } from '@/components/locations';
import { createRouteSchema } from '@/domain/deliveries/requests';
import type { DeliveryRoute } from '@/domain/deliveries/schemas';
import { DEFAULT_SERVICE_MINUTES, DEFAULT_START_TIME } from '@/domain/planning/defaults';
import { useCreateRoute, useDrivers, useUpdateRoute } from '@/hooks/planning/usePlanning';
import { useDefaultLocation } from '@/hooks/useDefaultLocation';
import { useZodForm } from '@/hooks/useZodForm';
import { getErrorMessage } from '@/lib/messages';

import { useDriverOptions } from './useDriverOptions';

const routeFormSchema = createRouteSchema.omit({ orderIds: true });
type RouteValues = z.infer<typeof routeFormSchema>;

interface RouteFormSheetProps {
  title: string;
  submitLabel: string;
  initialValues: Partial<RouteValues> & Pick<RouteValues, 'date'>;
  /** Resolves to null after a failure. */
  saveRoute: (
    values: RouteValues,
    options: { form: UseFormReturn<RouteValues>; onError: (error: unknown) => void },
  ) => Promise<DeliveryRoute | null>;
  onSaved?: (route: DeliveryRoute) => void;
  onClose: () => void;
}

function RouteFormSheet({
  initialValues,
  saveRoute,
  onSaved,
  ...sheetProps
}: RouteFormSheetProps): ReactNode {
  const form = useZodForm(routeFormSchema, initialValues);
  const { control } = form;
  const driversQuery = useDrivers();
  const driverOptions = useDriverOptions(useWatch({ control, name: 'date' }) || initialValues.date);

  const handleSubmit = form.handleSubmit(async (values) => {
    const route = await saveRoute(values, {
      form,
      onError: (error) => form.setError('root', { message: getErrorMessage(error) }),
    });
    if (!route) return;
    sheetProps.onClose();
    onSaved?.(route);
  });

  return (
    <FormSheet {...sheetProps} control={control} onSubmit={handleSubmit}>
      <FormSelectField
        control={control}
        name="driverId"
        label="Driver"
        placeholder="Choose later"
        options={driverOptions}
        query={driversQuery}
      />
      <FormDateField control={control} name="date" label="Date" />
      <FormLocationField control={control} name="locationId" label="Starts and ends at" />
      <FormTimeField control={control} name="startTime" label="Leaves at" />
      <FormNumberField control={control} name="serviceMinutes" label="Time at each stop" suffix="min" />
    </FormSheet>
  );
}

export interface NewRouteSheetProps {
  date: string;
  locationId?: string;
  orderIds?: string[];
  onCreated: (route: DeliveryRoute) => void;
  onClose: () => void;
}

export function NewRouteSheet({
  date,
  locationId,
  orderIds,
  onCreated,
  onClose,
}: NewRouteSheetProps): ReactNode {
  const createRoute = useCreateRoute();
  const { defaultLocationId } = useDefaultLocation();
  return (
    <RouteFormSheet
      title="New route"
      submitLabel="Create route"
      initialValues={{
        date,
        locationId: locationId ?? defaultLocationId ?? undefined,
        driverId: null,
        startTime: DEFAULT_START_TIME,
        serviceMinutes: DEFAULT_SERVICE_MINUTES,
      }}
      saveRoute={(values, options) => createRoute.submit({ body: { ...values, orderIds } }, options)}
      onSaved={onCreated}
      onClose={onClose}
    />
  );
}

export function EditRouteSheet({ route, onClose }: { route: DeliveryRoute; onClose: () => void }): ReactNode {
  const updateRoute = useUpdateRoute();
  return (
    <RouteFormSheet
      title="Route details"
      submitLabel="Save"
      initialValues={pick(route, routeFormSchema.keyof().options)}
      saveRoute={(body, options) => updateRoute.submit({ params: { id: route.id }, body }, options)}
      onClose={onClose}
    />
  );
}
