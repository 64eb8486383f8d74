import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow, Section } from '@/components/core';
import type { IconName } from '@/constants';
import type { ScanMatch } from '@/domain/scans/schemas';
import { useMatchHref } from '@/hooks/scans/useScanOpener';
import { formatEnumLabel, joinDetails } from '@/lib/format';

const iconsByEntityType: Record<ScanMatch['entityType'], IconName> = {
  order: 'receipt-long',
  pick_list: 'checklist',
  product: 'inventory',
  purchase_order: 'move-to-inbox',
  transfer: 'swap-horiz',
  return: 'assignment-return',
  stop: 'place',
};

export function ScanMatchList({ matches }: { matches: readonly ScanMatch[] }): ReactNode {
  const getMatchHref = useMatchHref();
  const isVoided = matches.some((match) => match.packaging?.isVoided);
  return (
    <Section
      title={matches.length > 1 ? 'Which one?' : 'It belonged to'}
      caption={
        isVoided
          ? 'This code stopped working when the order was unpacked, changed, restocked or cancelled.'
          : undefined
      }
    >
      {matches.map((match) => (
        <ListRow
          key={match.id}
          icon={iconsByEntityType[match.entityType]}
          title={`${formatEnumLabel(match.entityType)} ${match.code}`}
          subtitle={joinDetails([match.name, match.status && formatEnumLabel(match.status)])}
          onPress={() => router.replace(getMatchHref(match))}
        />
      ))}
    </Section>
  );
}
