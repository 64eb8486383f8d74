import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { sizes, spacing } from '@/constants';
import { useBreakpoints } from '@/hooks/useBreakpoints';

import { IconButton } from '../actions/IconButton';
import { Text } from '../display/Text';
import { Box } from '../layout/Box';
import { BottomPanel } from './BottomPanel';
import { ConfirmDialog } from './ConfirmDialog';
import { CenteredPanel, Overlay } from './Overlay';

export interface SheetProps {
  /** The content is mounted only while this is true. */
  isOpen: boolean;
  title: string;
  subtitle?: string | null;
  onClose: () => void;
  children: ReactNode;
  /** Fixed under the title: a SearchBar. */
  toolbar?: ReactNode;
  /** Fixed at the bottom: an ActionBar. */
  footer?: ReactNode;
  /** False when the content scrolls itself, as PagedList does. The sheet then takes its full height. */
  isScrollable?: boolean;
  /** Drops the content's padding and gaps, for ListRows that span the sheet. */
  isFullBleed?: boolean;
  /** Asks before the user dismisses the sheet. */
  hasUnsavedChanges?: boolean;
}

function OpenSheet({
  title,
  subtitle,
  onClose,
  children,
  toolbar,
  footer,
  isScrollable = true,
  isFullBleed,
  hasUnsavedChanges,
}: SheetProps): ReactNode {
  // Fixed at opening: changing the panel type on rotation would remount the content and lose its state.
  const [isBottomSheet] = useState(useBreakpoints().isPhone);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    if (hasUnsavedChanges) setIsConfirmingDiscard(true);
    else onClose();
  }

  const content = (
    <>
      <Box style={[styles.header, !isBottomSheet && styles.panelHeader]}>
        <Box style={styles.title}>
          <Text role="heading" aria-level={2} variant="titleLarge" numberOfLines={3}>
            {title}
          </Text>
          {subtitle ? (
            <Text color="muted" numberOfLines={3}>
              {subtitle}
            </Text>
          ) : null}
        </Box>
        <IconButton icon="close" label="Close" onPress={requestClose} />
      </Box>
      {toolbar ? <Box style={styles.toolbar}>{toolbar}</Box> : null}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={isFullBleed ? styles.fullBleedContent : styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        <Box style={styles.list}>{children}</Box>
      )}
      {footer}
    </>
  );

  return (
    <Overlay title={title} onClose={requestClose}>
      {isBottomSheet ? (
        <BottomPanel isFullHeight={!isScrollable} canDragToClose={!hasUnsavedChanges} onClose={requestClose}>
          {content}
        </BottomPanel>
      ) : (
        <CenteredPanel maxWidth={520}>{content}</CenteredPanel>
      )}
      <ConfirmDialog
        isOpen={isConfirmingDiscard}
        isDestructive
        title="Discard your changes?"
        message="What you entered has not been saved."
        confirmLabel="Discard"
        dismissLabel="Keep editing"
        onConfirm={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </Overlay>
  );
}

/** A bottom sheet on a phone, and a centred dialog in a wider window. */
export function Sheet(props: SheetProps): ReactNode {
  return props.isOpen ? <OpenSheet {...props} /> : null;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingLeft: sizes.screenMargin,
    paddingRight: spacing.sm,
    paddingBottom: spacing.sm,
  },
  panelHeader: { paddingTop: spacing.md },
  title: { flex: 1, paddingTop: 10, paddingBottom: spacing.xs },
  toolbar: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.md },
  content: { gap: spacing.lg, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.xl },
  fullBleedContent: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
  list: { flexGrow: 1, flexShrink: 1, height: 520 },
});
