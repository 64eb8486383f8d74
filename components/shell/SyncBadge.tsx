import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, StatusChip, Touchable } from '@/components/core';
import { radius, sizes, type StatusAppearance } from '@/constants';
import { useBreakpoints } from '@/hooks/useBreakpoints';
import { formatCount, formatNumber } from '@/lib/format';
import { useOutboxStore } from '@/store/outboxState';

function useSyncStatus(): StatusAppearance & { itemCount: number } {
  const problemCount = useOutboxStore((state) => state.rejectedItems.length + state.unreadableCount);
  const queuedCount = useOutboxStore((state) => state.queuedItems.length);
  if (problemCount > 0)
    return {
      label: formatCount(problemCount, 'problem'),
      tone: 'danger',
      icon: 'sync-problem',
      itemCount: problemCount,
    };
  if (queuedCount > 0)
    return {
      label: `${formatNumber(queuedCount)} queued`,
      tone: 'warning',
      icon: 'cloud-upload',
      itemCount: queuedCount,
    };
  return { label: 'Synced', tone: 'success', icon: 'cloud-done', itemCount: 0 };
}

/** Shows nothing while everything is synced. */
export function SyncStatusChip(): ReactNode {
  const status = useSyncStatus();
  return status.tone === 'success' ? null : <StatusChip {...status} />;
}

/** `isCompact` leaves room for the title: "Synced" is an icon alone, and a narrow window shows only a count. */
export function SyncBadge({ isCompact }: { isCompact: boolean }): ReactNode {
  const status = useSyncStatus();
  const isCountOnly = useBreakpoints().isNarrow && isCompact;
  const label = `Sync status: ${status.label}`;
  return (
    <Touchable
      aria-label={label}
      tooltip={label}
      onPress={() => router.navigate('/sync-problems')}
      style={styles.badge}
    >
      {isCompact && status.tone === 'success' ? (
        <Icon name={status.icon} size={20} color="success" />
      ) : (
        <StatusChip {...status} label={isCountOnly ? formatNumber(status.itemCount) : status.label} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    borderRadius: radius.pill,
  },
});
