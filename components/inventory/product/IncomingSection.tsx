import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow, Section } from '@/components/core';
import { formatDelta, getSourceHref } from '@/components/inventory/stockTexts';
import type { IncomingStock } from '@/domain/inventory/schemas';
import { formatWeekdayDate } from '@/lib/format';

export function IncomingSection({ incoming = [] }: { incoming: IncomingStock[] | undefined }): ReactNode {
  if (incoming.length === 0) return null;
  return (
    <Section title="On its way">
      {incoming.map((item) => (
        <ListRow
          key={item.sourceId}
          icon={item.sourceType === 'transfer' ? 'swap-horiz' : 'local-shipping'}
          tone="transit"
          title={item.sourceNumber}
          subtitle={compact([
            `${item.senderName} to ${item.locationName}`,
            item.expectedDate && `Expected ${formatWeekdayDate(item.expectedDate)}`,
          ]).join('\n')}
          value={formatDelta(item.qty)}
          onPress={() => router.push(getSourceHref(item))}
        />
      ))}
    </Section>
  );
}
