import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { maxFontScales, sizes, spacing } from '@/constants';
import { useBreakpoints } from '@/hooks/useBreakpoints';

import { IconButton } from '../actions/IconButton';
import { Text } from '../display/Text';
import { Box } from './Box';
import { Row } from './Stack';

/** A longer title takes more than two lines on a phone, where it gets smaller type. */
const MAX_LARGE_TITLE_LENGTH = 30;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string | null;
  /** Shows the back button. */
  onBack?: () => void;
  /** Uses the smaller title of a detail screen. Defaults to true when `onBack` is set. */
  isDetail?: boolean;
  /** StatusChips, shown under the title. */
  status?: ReactNode;
  /** IconButtons and badges, shown opposite the title. */
  actions?: ReactNode;
  /** A Banner, shown under the title row. */
  banner?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  isDetail = onBack !== undefined,
  status,
  actions,
  banner,
}: ScreenHeaderProps): ReactNode {
  const { isNarrow, isPhone } = useBreakpoints();
  const rootVariant = isNarrow ? 'headlineSmall' : 'headlineMedium';
  const isTitleLong = isPhone && title.length > MAX_LARGE_TITLE_LENGTH;
  const detailVariant = isTitleLong ? 'titleMedium' : 'titleLarge';
  return (
    <Box style={styles.header}>
      <Box>
        <Row gap="xs" style={styles.titleRow}>
          {onBack && (
            <Box style={styles.back}>
              <IconButton icon="arrow-back" label="Back" shortcut="back" onPress={onBack} />
            </Box>
          )}
          <Text
            role="heading"
            variant={isDetail ? detailVariant : rootVariant}
            numberOfLines={isTitleLong ? 4 : 3}
            maxFontSizeMultiplier={maxFontScales.screenTitle}
            style={styles.title}
          >
            {title}
          </Text>
          {actions}
        </Row>
        {subtitle || status ? (
          <Row canWrap style={onBack && styles.indented}>
            {status}
            {subtitle ? (
              <Text color="subtle" numberOfLines={2} style={styles.subtitle}>
                {subtitle}
              </Text>
            ) : null}
          </Row>
        ) : null}
      </Box>
      {banner}
    </Box>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: sizes.screenMargin,
    paddingBottom: spacing.lg,
  },
  titleRow: { minHeight: sizes.touchTarget },
  back: { marginLeft: -spacing.md },
  title: { flex: 1, minWidth: 0 },
  subtitle: { flexShrink: 1 },
  indented: { paddingLeft: sizes.touchTarget - spacing.md + spacing.xs },
});
