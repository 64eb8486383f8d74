import { type ReactElement, type ReactNode, useState } from 'react';

import {
  ActionBar,
  Banner,
  Button,
  ConfirmDialog,
  EmptyState,
  ListRow,
  StatusChip,
  VirtualList,
} from '@/components/core';
import { ScreenLayout } from '@/components/shell';
import { statuses } from '@/constants';
import { discardItem, useDeactivatedUsersItems, useSendNow, useUnsentItems } from '@/hooks/useSyncProblems';
import { formatCount, formatDateTime } from '@/lib/format';
import type { OutboxItem } from '@/lib/outbox/outboxItem';
import { useOutboxStore } from '@/store/outboxState';

import { DeactivatedUserSection } from './DeactivatedUserSection';
import { RejectedItemCard } from './RejectedItemCard';

function SendNowBar(): ReactNode {
  const { sendNow, isSending } = useSendNow();
  return (
    <ActionBar hint="Queued work is sent automatically when there is a connection.">
      <Button
        variant="secondary"
        icon="cloud-upload"
        label="Send now"
        isLoading={isSending}
        onPress={sendNow}
      />
    </ActionBar>
  );
}

export function SyncProblemsScreen(): ReactNode {
  const items = useUnsentItems();
  const deactivatedUsers = useDeactivatedUsersItems();
  const unreadableCount = useOutboxStore((state) => state.unreadableCount);
  const [itemToDiscard, setItemToDiscard] = useState<OutboxItem | null>(null);

  function renderItem(item: OutboxItem): ReactElement {
    if (item.status === 'rejected')
      return <RejectedItemCard item={item} onDiscard={() => setItemToDiscard(item)} />;
    return (
      <ListRow
        isCard
        title={item.title}
        subtitle={formatDateTime(item.createdAt)}
        trailing={<StatusChip {...statuses.flag.queued} />}
      />
    );
  }

  const header = (unreadableCount > 0 || deactivatedUsers.length > 0) && (
    <>
      {unreadableCount > 0 && (
        <Banner
          tone="danger"
          title={`${formatCount(unreadableCount, 'item')} can't be read by this version of Loadbay`}
          message="Nothing has been deleted. Update the app to send this work."
        />
      )}
      {deactivatedUsers.map((user) => (
        <DeactivatedUserSection key={user.userId} {...user} onDiscard={setItemToDiscard} />
      ))}
    </>
  );

  return (
    <ScreenLayout
      title="Sync problems"
      backHref="/more"
      isScrollable={false}
      footer={items.at(-1)?.status === 'queued' && <SendNowBar />}
    >
      <VirtualList
        items={items}
        getItemKey={(item) => item.id}
        renderItem={renderItem}
        header={header}
        empty={
          header ? undefined : (
            <EmptyState
              icon="cloud-done"
              tone="success"
              title="Everything is synced"
              message="Work that is waiting to be sent, or that couldn't be saved, appears here."
            />
          )
        }
      />
      {itemToDiscard && (
        <ConfirmDialog
          isOpen
          isDestructive
          title="Discard this work?"
          message={`"${itemToDiscard.title}" will be deleted from this device without being saved.`}
          confirmLabel="Discard"
          onConfirm={() => {
            discardItem(itemToDiscard);
            setItemToDiscard(null);
          }}
          onClose={() => setItemToDiscard(null)}
        />
      )}
    </ScreenLayout>
  );
}
