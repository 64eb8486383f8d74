import type { ReactNode } from 'react';

import { type IconName, spacing } from '@/constants';
import { createThemedStyles } from '@/hooks/useAppTheme';
import { useBreakpoints } from '@/hooks/useBreakpoints';

import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Box } from './Box';

interface PlaceholderProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Less prominent than an EmptyState, since the list pane can show one at the same time. */
function Placeholder({ icon, title, message }: PlaceholderProps): ReactNode {
  const styles = useStyles();
  return (
    <Box style={styles.placeholder}>
      <Icon name={icon} size={32} color="muted" />
      <Text variant="titleMedium" color="subtle" align="center">
        {title}
      </Text>
      <Text color="muted" align="center">
        {message}
      </Text>
    </Box>
  );
}

interface SplitViewProps {
  /** A whole screen. It is the only pane below the desktop breakpoint. */
  list: ReactNode;
  /** The selected record's screen, keyed by its id; nothing while there is no selection. */
  detail: ReactNode;
  /** Replaces a missing `detail`. Its text must also be true beside an empty or failed list. */
  placeholder?: PlaceholderProps;
}

export function SplitView({ list, detail, placeholder }: SplitViewProps): ReactNode {
  const styles = useStyles();
  const { isDesktop } = useBreakpoints();
  return (
    <Box style={styles.container}>
      <Box style={isDesktop ? styles.listPane : styles.fill}>{list}</Box>
      {isDesktop && (
        <Box role="region" aria-label="Details" style={styles.fill}>
          {detail || (placeholder && <Placeholder {...placeholder} />)}
        </Box>
      )}
    </Box>
  );
}

const useStyles = createThemedStyles(({ colors, borderWidth }) => ({
  container: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  listPane: { width: 420, borderRightWidth: borderWidth, borderColor: colors.outlineVariant },
  fill: { flex: 1 },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.huge,
  },
}));
