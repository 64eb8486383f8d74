import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Box } from '../layout/Box';
import { Row } from '../layout/Stack';

export interface FieldProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  hint?: string;
  errorMessage?: string;
  isDisabled?: boolean;
}

/** The label above a control, and the error or hint below it. */
export function Field({
  label,
  isLabelHidden,
  hint,
  errorMessage,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Box style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="labelSmall" color="muted">
          {label}
        </Text>
      )}
      {children}
      {errorMessage ? (
        <Row gap="xs" align="start">
          <Icon name="error" size={16} color="danger" style={styles.errorIcon} />
          <Text role="alert" aria-live="polite" color="danger" style={styles.errorText}>
            {errorMessage}
          </Text>
        </Row>
      ) : null}
      {hint && !errorMessage ? (
        <Text variant="bodySmall" color="muted">
          {hint}
        </Text>
      ) : null}
    </Box>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  errorIcon: { marginTop: 2 },
  errorText: { flex: 1 },
});
