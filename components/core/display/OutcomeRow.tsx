import type { ReactNode } from 'react';

import type { IconName, Tone } from '@/constants';

import { Row, Stack } from '../layout/Stack';
import { IconBox } from './IconBox';
import { Text } from './Text';

interface OutcomeRowProps {
  icon: IconName;
  tone: Tone;
  label: string;
  message: string;
  role?: 'status' | 'alert';
  children?: ReactNode;
}

/** Shows and announces the result of a task. */
export function OutcomeRow({
  icon,
  tone,
  label,
  message,
  role = 'status',
  children,
}: OutcomeRowProps): ReactNode {
  return (
    <Row gap="lg" role={role} aria-live="polite">
      <IconBox icon={icon} tone={tone} size="large" />
      <Stack gap="xs" isFlexible>
        <Text variant="titleLarge" color={tone}>
          {label}
        </Text>
        <Text color="subtle">{message}</Text>
        {children}
      </Stack>
    </Row>
  );
}
