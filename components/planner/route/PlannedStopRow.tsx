import { memo, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { Icon, Row, Stack, StatusChip, Text, Touchable } from '@/components/core';
import { StopChips } from '@/components/deliveries/route/StopChips';
import { StopNumber } from '@/components/deliveries/route/StopNumber';
import { radius, sizes, spacing } from '@/constants';
import type { StopEta } from '@/domain/deliveries/etas';
import type { Stop } from '@/domain/deliveries/schemas';
import { createThemedStyles } from '@/hooks/useAppTheme';

import { getPositionChip } from '../positionChips';

interface PlannedStopRowProps {
  stop: Stop;
  eta?: StopEta;
  isDraft?: boolean;
  /** StopActions. Only the selected stop has them. */
  actions?: ReactNode;
  onPress: (stopId: string) => void;
  /** Called once the row has been laid out with its `actions`. */
  onExpand?: (row: View) => void;
}

/** A pending stop has a drag handle, so it must be inside a `Sortable.Grid`. */
export const PlannedStopRow = memo(function PlannedStopRow({
  stop,
  eta,
  isDraft,
  actions,
  onPress,
  onExpand,
}: PlannedStopRowProps): ReactNode {
  const styles = useStyles();
  const rowRef = useRef<View>(null);
  const isPending = stop.status === 'pending';
  const isSelected = Boolean(actions);
  const positionChip = isPending && getPositionChip(stop);
  const handle = (
    <View testID="stop-handle" style={styles.handle}>
      <StopNumber stop={stop} />
      {isPending && <Icon name="drag-handle" size={20} color="muted" />}
    </View>
  );
  return (
    <View
      ref={rowRef}
      testID={`planned-stop-${stop.seq}`}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Row gap="none" align="start">
        {isPending ? <Sortable.Handle>{handle}</Sortable.Handle> : handle}
        <Touchable
          aria-expanded={isPending ? isSelected : undefined}
          onPress={() => onPress(stop.id)}
          style={styles.summary}
        >
          <Row align="start">
            <Stack gap="none" isFlexible>
              <Text variant="titleMedium" weight="semiBold">
                {stop.order.customerName}
              </Text>
              <Text color="muted">{stop.order.address}</Text>
            </Stack>
            <Stack gap="none" align="end">
              <Text variant="titleSmall" color={eta?.isLate ? 'danger' : 'default'} isTabular>
                {eta?.time}
              </Text>
              {isPending && (
                <Icon name={isSelected ? 'expand-less' : 'expand-more'} size={20} color="muted" />
              )}
            </Stack>
          </Row>
          <StopChips stop={stop} eta={eta} isDraft={isDraft} />
          {positionChip && (
            <Row>
              <StatusChip {...positionChip} />
            </Row>
          )}
        </Touchable>
      </Row>
      {isSelected && (
        <View onLayout={() => rowRef.current && onExpand?.(rowRef.current)}>
          <Row gap="none" justify="between" style={styles.actions}>
            {actions}
          </Row>
        </View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors, borderWidth }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.tile,
    borderWidth,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.elevation.level1,
  },
  selected: { borderColor: colors.secondary, backgroundColor: colors.selection },
  handle: { alignItems: 'center', paddingTop: spacing.sm, paddingHorizontal: spacing.md, cursor: 'pointer' },
  summary: { flex: 1, gap: spacing.sm, minHeight: sizes.row, padding: spacing.md, paddingLeft: spacing.xs },
  actions: { padding: spacing.xs, borderTopWidth: borderWidth, borderColor: colors.outlineVariant },
}));
