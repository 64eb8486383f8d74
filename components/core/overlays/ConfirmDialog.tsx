import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { type IconName, spacing } from '@/constants';

import { Button } from '../actions/Button';
import { ButtonGroup } from '../actions/ButtonGroup';
import { IconBox } from '../display/IconBox';
import { Text } from '../display/Text';
import { Banner } from '../feedback/Banner';
import { Stack } from '../layout/Stack';
import { CenteredPanel, Overlay } from './Overlay';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  /** The consequence of confirming. */
  message: string;
  confirmLabel: string;
  dismissLabel?: string;
  icon?: IconName;
  isDestructive?: boolean;
  isLoading?: boolean;
  errorMessage?: string | null;
  onConfirm: () => void;
  onClose: () => void;
  /** Extra content, such as a field for a reason. */
  children?: ReactNode;
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  dismissLabel = 'Go back',
  isDestructive,
  icon = isDestructive ? 'warning' : 'help',
  isLoading,
  errorMessage,
  onConfirm,
  onClose,
  children,
}: ConfirmDialogProps): ReactNode {
  if (!isOpen) return null;
  return (
    <Overlay title={title} onClose={onClose}>
      <CenteredPanel maxWidth={385}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Stack gap="sm" align="center">
            <IconBox icon={icon} tone={isDestructive ? 'danger' : 'info'} size="large" />
            <Text role="heading" aria-level={2} variant="titleLarge" align="center" style={styles.title}>
              {title}
            </Text>
            <Text color="subtle" align="center">
              {message}
            </Text>
          </Stack>
          {children}
          {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
          <ButtonGroup>
            <Button variant="secondary" isCompact label={dismissLabel} onPress={onClose} />
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              isCompact
              label={confirmLabel}
              isLoading={isLoading}
              onPress={onConfirm}
            />
          </ButtonGroup>
        </ScrollView>
      </CenteredPanel>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, padding: spacing.xxl },
  title: { marginTop: spacing.sm },
});
