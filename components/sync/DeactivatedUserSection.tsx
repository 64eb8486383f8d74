import type { ReactNode } from 'react';

import { IconButton, ListRow, Section } from '@/components/core';
import { adoptItems, type DeactivatedUserItems } from '@/hooks/useSyncProblems';
import { formatDateTime } from '@/lib/format';
import type { OutboxItem } from '@/lib/outbox/outboxItem';

interface DeactivatedUserSectionProps extends DeactivatedUserItems {
  onDiscard: (item: OutboxItem) => void;
}

export function DeactivatedUserSection({
  userName,
  items,
  onDiscard,
}: DeactivatedUserSectionProps): ReactNode {
  return (
    <Section
      title={`Left by ${userName}`}
      caption="This account was disabled before the work was sent."
      action={{ label: 'Send all', onPress: () => adoptItems(items) }}
    >
      {items.map((item) => (
        <ListRow
          key={item.id}
          icon="person-off"
          tone="neutral"
          title={item.title}
          subtitle={formatDateTime(item.createdAt)}
          action={
            <IconButton icon="delete" label={`Discard ${item.title}`} onPress={() => onDiscard(item)} />
          }
        />
      ))}
    </Section>
  );
}
