import { Children, Fragment, isValidElement, type ReactNode } from 'react';

import { radius, spacing } from '@/constants';
import { createThemedStyles } from '@/hooks/useAppTheme';

import { Button, type ButtonProps } from '../actions/Button';
import { Box } from '../layout/Box';
import { Divider } from './Divider';
import { Text } from './Text';

interface SectionProps {
  children: ReactNode;
  title?: string;
  /** A text button opposite the title. */
  action?: ButtonProps;
  /** A note under the content. */
  caption?: string;
  /** `rows` divides its children inside a panel, `padded` pads them inside a panel, `plain` has no panel. */
  variant?: 'rows' | 'padded' | 'plain';
}

export function Section({ children, title, action, caption, variant = 'rows' }: SectionProps): ReactNode {
  const styles = useStyles();
  const items = Children.toArray(children).filter(isValidElement);
  return (
    <Box role="group" aria-label={title} style={styles.section}>
      {title ? (
        <Box style={styles.header}>
          <Text role="heading" aria-level={2} variant="labelSmall" color="muted" style={styles.title}>
            {title}
          </Text>
          {action && <Button variant="text" isCompact {...action} style={styles.action} />}
        </Box>
      ) : null}
      {items.length > 0 && (
        <Box style={[variant !== 'plain' && styles.panel, styles[variant]]}>
          {items.map((item, index) => (
            <Fragment key={item.key}>
              {variant === 'rows' && index > 0 && <Divider />}
              {item}
            </Fragment>
          ))}
        </Box>
      )}
      {caption ? (
        <Text variant="bodySmall" color="muted" style={styles.caption}>
          {caption}
        </Text>
      ) : null}
    </Box>
  );
}

const useStyles = createThemedStyles(({ colors, borderWidth }) => ({
  section: { gap: 10 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.sm,
    paddingLeft: spacing.xs,
    zIndex: 1,
  },
  title: { flex: 1 },
  action: { flexShrink: 1, marginVertical: -10, marginRight: -spacing.sm, paddingHorizontal: spacing.md },
  panel: {
    borderRadius: radius.panel,
    borderWidth,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.elevation.level1,
  },
  rows: { overflow: 'hidden' },
  padded: { gap: spacing.lg, padding: spacing.lg },
  plain: { gap: spacing.md },
  caption: { paddingHorizontal: spacing.xs },
}));
