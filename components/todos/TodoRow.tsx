import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton, Row, Stack, StatusChip, Text, Touchable } from '@/components/core';
import { SelectionMark } from '@/components/core/choices/SelectionMark';
import { radius, sizes, spacing, statuses } from '@/constants';
import type { DisplayedTodo } from '@/hooks/useTodos';
import { useOutboxStore } from '@/store/outboxState';

interface TodoRowProps {
  todo: DisplayedTodo;
  onToggle: () => void;
  onDelete: () => void;
}

export function TodoRow({ todo: { text, done, isQueued }, onToggle, onDelete }: TodoRowProps): ReactNode {
  // A command that succeeds at its first attempt would only make the chip flash.
  const isOutboxDelayed = useOutboxStore(({ queuedItems }) => queuedItems.some((item) => item.attempts > 0));
  return (
    <Row gap="none" style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={text}
        aria-checked={done}
        onPress={onToggle}
        style={styles.toggle}
      >
        <SelectionMark type="checkbox" isChecked={done} />
        <Stack gap="xs" isFlexible>
          <Text variant="bodyLarge" color={done ? 'muted' : 'default'} style={done && styles.doneText}>
            {text}
          </Text>
          {isQueued && isOutboxDelayed && <StatusChip {...statuses.flag.queued} />}
        </Stack>
      </Touchable>
      <IconButton icon="delete-outline" label={`Delete ${text}`} onPress={onDelete} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginLeft: -spacing.sm },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    padding: spacing.sm,
    borderRadius: radius.control,
  },
  doneText: { textDecorationLine: 'line-through' },
});
