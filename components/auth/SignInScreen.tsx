import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Banner, Logo, Screen, Stack, Text } from '@/components/core';
import { useDocumentTitle } from '@/hooks/useBrowserPage';
import { formatCount } from '@/lib/format';
import { useOutboxStore } from '@/store/outboxState';

import { SignInForm } from './SignInForm';

function UnsentItemsBanner(): ReactNode {
  const items = useOutboxStore((state) => state.otherUsersItems);
  if (items.length === 0) return null;
  const userNames = uniq(items.map((item) => item.userName));
  return (
    <Banner
      tone="warning"
      icon="cloud-upload"
      title={`${formatCount(items.length, 'unsent item')} on this device`}
      message={`Work by ${userNames.join(', ')} is kept until they sign in here again.`}
    />
  );
}

export function SignInScreen(): ReactNode {
  useDocumentTitle('Sign in');
  return (
    <Screen hasGlow isCentered width="form">
      <Stack gap="xxl">
        <Stack gap="lg" align="center">
          <Logo />
          <Stack gap="xs" align="center">
            <Text role="heading" variant="headlineLarge">
              Loadbay
            </Text>
            <Text variant="bodyLarge" color="subtle" align="center">
              Orders, warehouse and deliveries
            </Text>
          </Stack>
        </Stack>
        <SignInForm />
        <UnsentItemsBanner />
        <Text color="muted" align="center">
          No login, or forgotten it? Ask your manager.
        </Text>
      </Stack>
    </Screen>
  );
}
