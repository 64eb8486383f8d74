import type { ReactNode } from 'react';

import { type IconName, radius, spacing, type Tone } from '@/constants';
import { createThemedStyles, useAppTheme } from '@/hooks/useAppTheme';

import { Box } from '../layout/Box';
import { Icon } from './Icon';
import { Text } from './Text';

export interface TimelineItem {
  key: string;
  title: string;
  /** When it happened, and who did it. */
  caption: string;
  description?: string | null;
  icon?: IconName;
  tone?: Tone;
}

export function Timeline({ items }: { items: readonly TimelineItem[] }): ReactNode {
  const { tones } = useAppTheme();
  const styles = useStyles();
  return (
    <Box role="list">
      {items.map(({ key, title, caption, description, icon = 'history', tone = 'neutral' }, index) => {
        const hasNext = index < items.length - 1;
        return (
          <Box key={key} role="listitem" style={styles.item}>
            <Box style={styles.track}>
              <Box
                style={[styles.node, { borderColor: tones[tone].text, backgroundColor: tones[tone].fill }]}
              >
                <Icon name={icon} size={14} color={tone} />
              </Box>
              {hasNext && <Box style={styles.connector} />}
            </Box>
            <Box style={[styles.text, hasNext && styles.textBeforeNext]}>
              <Text variant="titleSmall">{title}</Text>
              {description ? <Text color="subtle">{description}</Text> : null}
              <Text variant="bodySmall" color="muted">
                {caption}
              </Text>
            </Box>
          </Box>
        );
      })}
    </Box>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center' },
  node: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 28,
    height: 28,
    borderRadius: radius.pill,
    borderWidth: 1.5,
  },
  connector: { flex: 1, width: 2, marginVertical: 2, backgroundColor: colors.surfaceVariant },
  text: { flex: 1, gap: 2, paddingTop: spacing.xs },
  textBeforeNext: { paddingBottom: spacing.lg },
}));
