import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, ButtonGroup, Card, IconBox, IconButton, Row, Stack, Text } from '@/components/core';
import { findItemFix, retryItem } from '@/hooks/useSyncProblems';
import { formatDateTime } from '@/lib/format';
import { getRejectionMessage } from '@/lib/messages';
import type { OutboxItem } from '@/lib/outbox/outboxItem';

interface RejectedItemCardProps {
  item: OutboxItem;
  onDiscard: () => void;
}

export function RejectedItemCard({ item, onDiscard }: RejectedItemCardProps): ReactNode {
  const { title, link } = item;
  const fix = findItemFix(item);
  return (
    <Card isCompact aria-label={title}>
      <Row gap="md">
        <IconBox icon="sync-problem" tone="danger" />
        <Stack gap="xs" isFlexible>
          <Text variant="titleMedium">{title}</Text>
          <Text color="muted" isTabular>
            {formatDateTime(item.createdAt)}
          </Text>
        </Stack>
        {link ? (
          <IconButton icon="chevron-right" label="Open record" onPress={() => router.push(link)} />
        ) : null}
      </Row>
      <Text color="danger">Not saved. {getRejectionMessage(item)}</Text>
      <ButtonGroup>
        <Button isCompact variant="secondary" label="Discard" onPress={onDiscard} />
        <Button isCompact variant="outlined" label="Retry" onPress={() => retryItem(item)} />
        {fix && <Button isCompact label={fix.label} onPress={fix.applyFix} />}
      </ButtonGroup>
    </Card>
  );
}
