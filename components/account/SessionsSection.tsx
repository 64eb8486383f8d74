import type { ReactNode } from 'react';

import { IconButton, ListRow, Section } from '@/components/core';
import type { SessionSummary } from '@/domain/auth/accountSchemas';
import { formatDateTime, formatElapsedTime } from '@/lib/format';

interface SessionsSectionProps {
  sessions: readonly SessionSummary[];
  /** Without `sessionId`, it applies to all other sessions. */
  onEnd?: (sessionId?: string) => void;
}

export function SessionsSection({ sessions, onEnd }: SessionsSectionProps): ReactNode {
  return (
    <Section
      title="Signed-in devices"
      action={onEnd && sessions.length > 1 ? { label: 'Sign out others', onPress: () => onEnd() } : undefined}
    >
      {sessions.map(({ id, deviceName, clientAddress, createdAt, lastUsedAt, isCurrent }) => {
        const title = deviceName || 'Unknown device';
        const activity = isCurrent ? 'This device' : `Used ${formatElapsedTime(lastUsedAt)}`;
        return (
          <ListRow
            key={id}
            icon="devices"
            tone={isCurrent ? 'success' : 'neutral'}
            title={title}
            subtitle={`${activity} · ${clientAddress}\nSince ${formatDateTime(createdAt)}`}
            action={
              onEnd && !isCurrent ? (
                <IconButton icon="logout" label={`Sign out ${title}`} onPress={() => onEnd(id)} />
              ) : undefined
            }
          />
        );
      })}
    </Section>
  );
}
