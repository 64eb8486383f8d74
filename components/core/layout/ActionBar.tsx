import { type ReactNode, use } from 'react';

import { sizes, spacing } from '@/constants';
import { createThemedStyles } from '@/hooks/useAppTheme';
import { getMarkerProps } from '@/lib/keyboard/markers';

import { ButtonGroup } from '../actions/ButtonGroup';
import { Text } from '../display/Text';
import { Banner } from '../feedback/Banner';
import { Box } from './Box';
import { ContentWidthContext } from './ContentWidthContext';
import { maxWidthStyles } from './maxWidthStyles';

interface ActionBarProps {
  /** Buttons, the main action last. */
  children: ReactNode;
  /** Says why the main action is disabled. */
  hint?: string | null;
  /** Says why the last attempt failed. */
  errorMessage?: string | null;
}

export function ActionBar({ children, hint, errorMessage }: ActionBarProps): ReactNode {
  const styles = useStyles();
  const maxWidthStyle = maxWidthStyles[use(ContentWidthContext)];
  return (
    <Box {...getMarkerProps('actionBar')} style={styles.bar}>
      <Box style={[styles.content, maxWidthStyle]}>
        {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
        {hint ? (
          <Text aria-live="polite" color="muted" align="center">
            {hint}
          </Text>
        ) : null}
        <ButtonGroup>{children}</ButtonGroup>
      </Box>
    </Box>
  );
}

const useStyles = createThemedStyles(({ colors, borderWidth }) => ({
  bar: { alignItems: 'center', borderTopWidth: borderWidth, borderColor: colors.outlineVariant },
  content: {
    width: '100%',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: sizes.screenMargin,
  },
}));
