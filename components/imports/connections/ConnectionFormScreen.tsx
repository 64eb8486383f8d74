import { omit } from 'es-toolkit';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { ActionBar, Button, ProgressSteps, QueryView } from '@/components/core';
import { ScreenLayout, UnsavedChangesGuard } from '@/components/shell';
import type { Connection } from '@/domain/imports/connections';
import { useConnection, useCreateConnection, useUpdateConnection } from '@/hooks/useConnections';
import { useDefaultLocation } from '@/hooks/useDefaultLocation';
import { useZodForm } from '@/hooks/useZodForm';
import { goBack } from '@/lib/navigation';

import { getConnectionHref } from './connectionAppearance';
import {
  connectionFormSchema,
  convertToRequest,
  getDefaultValues,
  suggestCode,
  type ConnectionFormValues,
} from './connectionForm';
import { getFormSteps } from './formSteps';

export function ConnectionFormScreen({ connection }: { connection?: Connection }): ReactNode {
  const form = useZodForm(
    connectionFormSchema,
    getDefaultValues(connection, useDefaultLocation().defaultLocationId),
  );
  const { control } = form;
  const { isDirty, isSubmitting, errors } = useFormState({ control });
  const createConnection = useCreateConnection();
  const updateConnection = useUpdateConnection();
  const [stepIndex, setStepIndex] = useState(0);
  const steps = getFormSteps(useWatch({ control, name: 'type' }));
  const step = steps[stepIndex] ?? steps[0];
  const backHref = connection ? getConnectionHref(connection.id) : '/connections';

  // The form revalidates on change only after a submit, and Next does not submit.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: () => void form.trigger(step.fields.filter((field) => form.getFieldState(field).invalid)),
      }),
    [form, step],
  );

  function showInvalidStep(): void {
    const invalidIndex = steps.findIndex(({ fields }) =>
      fields.some((field) => form.getFieldState(field).invalid),
    );
    if (invalidIndex >= 0) setStepIndex(invalidIndex);
  }

  async function showNextStep(): Promise<void> {
    if (!(await form.trigger(step.fields, { shouldFocus: true }))) return;
    if (!connection && !form.getFieldState('code').isTouched)
      form.setValue('code', suggestCode(form.getValues('name')));
    setStepIndex(stepIndex + 1);
  }

  async function saveConnection(values: ConnectionFormValues): Promise<void> {
    const body = convertToRequest(values, connection);
    const options = { form };
    const saved = await (connection
      ? updateConnection.submit(
          {
            params: { id: connection.id },
            body: { ...omit(body, ['type', 'code', 'channel']), version: connection.version },
          },
          options,
        )
      : createConnection.submit({ body }, options));
    if (!saved) showInvalidStep();
    else if (connection) goBack(backHref);
    else router.replace(getConnectionHref(saved.id));
  }

  return (
    <ScreenLayout
      title={connection ? 'Edit connection' : 'New connection'}
      backHref={backHref}
      footer={
        <ActionBar errorMessage={errors.root?.message}>
          {stepIndex > 0 && (
            <Button variant="secondary" label="Previous" onPress={() => setStepIndex(stepIndex - 1)} />
          )}
          {stepIndex < steps.length - 1 ? (
            <Button label="Next" onPress={() => void showNextStep()} />
          ) : (
            <Button
              label="Save"
              isLoading={isSubmitting}
              onPress={() => void form.handleSubmit(saveConnection, showInvalidStep)()}
            />
          )}
        </ActionBar>
      }
    >
      <ProgressSteps steps={steps.map(({ title }) => title)} currentIndex={stepIndex} />
      <step.Fields form={form} connection={connection} />
      <UnsavedChangesGuard hasUnsavedChanges={isDirty && !isSubmitting} />
    </ScreenLayout>
  );
}

export function EditConnectionScreen({ id }: { id: string }): ReactNode {
  const query = useConnection(id);
  if (query.data) return <ConnectionFormScreen connection={query.data} />;
  return (
    <ScreenLayout title="Edit connection" backHref="/connections">
      <QueryView query={query}>{() => null}</QueryView>
    </ScreenLayout>
  );
}
