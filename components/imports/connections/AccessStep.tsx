import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Banner, Button, FormChoiceChips, FormTextField, Text } from '@/components/core';
import type { Connection, Credentials } from '@/domain/imports/connections';
import { useTestConnection } from '@/hooks/useConnections';
import { formatCount } from '@/lib/format';
import { getErrorMessage } from '@/lib/messages';
import { applyFieldErrors } from '@/lib/validation/applyFieldErrors';

import { convertToRequest, getCredentialFields, type ConnectionForm } from './connectionForm';

const credentialLabels: Record<keyof Credentials, string> = {
  consumerKey: 'Consumer key',
  consumerSecret: 'Consumer secret',
  username: 'Username',
  password: 'Password',
  token: 'Token',
};

const STORED_OPTION = { value: 'stored', label: 'Keep what is saved' };
const shopOptions = [{ value: 'keys', label: 'Enter new keys' }];
const feedOptions = [
  { value: 'none', label: 'None' },
  { value: 'password', label: 'Password' },
  { value: 'token', label: 'Token' },
];

interface TestResult {
  /** The field values that were tested. The result is hidden once they change. */
  testedValues: string;
  tone: 'success' | 'danger';
  message: string;
}

export interface StepProps {
  form: ConnectionForm;
  /** Undefined for a new connection. */
  connection: Connection | undefined;
}

export function AccessStep({ form, connection }: StepProps): ReactNode {
  const { control } = form;
  const watchedValues = useWatch({ control, name: ['type', 'authentication', 'url', 'credentials'] });
  const [type, authentication] = watchedValues;
  const testedValues = JSON.stringify(watchedValues);
  const testConnection = useTestConnection();
  const [result, setResult] = useState<TestResult | null>(null);
  const isShop = type === 'woocommerce';
  const options = [
    ...(connection?.hasCredentials ? [STORED_OPTION] : []),
    ...(isShop ? shopOptions : feedOptions),
  ];

  async function runTest(): Promise<void> {
    setResult(null);
    if (!(await form.trigger(['url', 'credentials'], { shouldFocus: true }))) return;
    const { url, credentials, notation } = convertToRequest(form.getValues(), connection);
    const reply = await testConnection.submit(
      { body: { type, url, credentials, notation, connectionId: connection?.id } },
      {
        onError: (error) => {
          if (!applyFieldErrors(form, error))
            setResult({ testedValues, tone: 'danger', message: getErrorMessage(error) });
        },
      },
    );
    if (!reply) return;
    const resultText =
      reply.orderCount === null
        ? 'The shop accepted the keys.'
        : `The feed has ${formatCount(reply.orderCount, 'order')}.`;
    setResult({ testedValues, tone: 'success', message: `Connected. ${resultText}` });
  }

  return (
    <>
      <FormTextField
        control={control}
        name="url"
        label={isShop ? 'Shop address' : 'Feed address'}
        placeholder={isShop ? 'https://shop.example.com' : 'https://example.com/orders.csv'}
        hint={
          connection && !isShop
            ? 'Anything after “?” is hidden, and kept unless you change the address.'
            : undefined
        }
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {options.length > 1 && (
        <FormChoiceChips control={control} name="authentication" label="Sign-in" options={options} />
      )}
      {isShop && authentication !== 'stored' && (
        <Text color="muted">
          In WordPress, open WooCommerce › Settings › Advanced › REST API, and add a key with Read/Write
          permission.
        </Text>
      )}
      {getCredentialFields({ type, authentication }).map((field) => (
        <FormTextField
          key={field}
          control={control}
          name={`credentials.${field}`}
          label={credentialLabels[field]}
          secureTextEntry={field !== 'username' && field !== 'consumerKey'}
          autoCapitalize="none"
          autoComplete="new-password"
          autoCorrect={false}
        />
      ))}
      {result?.testedValues === testedValues && <Banner tone={result.tone} message={result.message} />}
      <Button
        variant="outlined"
        icon="network-check"
        label="Test connection"
        isLoading={testConnection.isPending}
        onPress={() => void runTest()}
      />
    </>
  );
}
