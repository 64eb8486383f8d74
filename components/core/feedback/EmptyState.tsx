import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type IconName, spacing, type Tone } from '@/constants';

import { Button, type ButtonProps } from '../actions/Button';
import { IconBox } from '../display/IconBox';
import { Text } from '../display/Text';
import { Box } from '../layout/Box';
import { Stack } from '../layout/Stack';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  return (
    <Box style={styles.container}>
      <IconBox icon={icon} tone={tone} size="hero" />
      <Stack gap="sm" style={styles.text}>
        <Text variant="titleLarge" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && <Button isCompact {...action} style={styles.action} />}
      {secondaryAction && <Button isCompact variant="text" {...secondaryAction} />}
    </Box>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.huge,
    paddingHorizontal: spacing.xl,
  },
  text: { width: '100%', maxWidth: 460 },
  action: { marginTop: spacing.xs, paddingHorizontal: spacing.xxl },
});
