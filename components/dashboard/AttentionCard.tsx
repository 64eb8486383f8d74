import { router } from 'expo-router';
import type { ReactNode } from 'react';

import {
  Badge,
  Button,
  Card,
  IconBox,
  LastUpdated,
  ListRow,
  Row,
  SkeletonBlock,
  Stack,
  Text,
} from '@/components/core';
import { getIncidentHeading } from '@/components/incidents';
import { useIncidents } from '@/hooks/useIncidents';
import { formatNumber } from '@/lib/format';

import { CardRow } from './CardRow';

const MAX_ROW_COUNT = 3;

function openIncidents(): void {
  router.push('/attention');
}

function NewestIncidents(): ReactNode {
  const { data, isFetching } = useIncidents(false);
  const incidents = data?.pages[0]?.items;
  if (!incidents)
    return isFetching ? (
      <SkeletonBlock height={48} />
    ) : (
      <CardRow icon="flag" title="Open the list" onPress={openIncidents} />
    );
  return incidents
    .slice(0, MAX_ROW_COUNT)
    .map(({ id, content }) => <CardRow key={id} {...getIncidentHeading(content)} onPress={openIncidents} />);
}

export function AttentionCard({
  incidentCount,
  updatedAt,
}: {
  incidentCount: number;
  updatedAt: number;
}): ReactNode {
  return (
    <Card title="Needs attention" trailing={<Badge count={incidentCount} />}>
      {incidentCount > 0 ? (
        <NewestIncidents />
      ) : (
        <Row gap="md">
          <IconBox icon="check-circle" tone="success" />
          <Stack isFlexible>
            <Text color="subtle">Nothing is stuck.</Text>
          </Stack>
        </Row>
      )}
      {incidentCount > MAX_ROW_COUNT && (
        <Button
          variant="secondary"
          isCompact
          label={`See all ${formatNumber(incidentCount)}`}
          onPress={openIncidents}
        />
      )}
      <LastUpdated at={updatedAt} />
    </Card>
  );
}

/** The one-line form for a single column, where the card would push the figures off the screen. */
export function AttentionRow({ incidentCount }: { incidentCount: number | null }): ReactNode {
  if (!incidentCount) return null;
  return (
    <ListRow
      isCard
      icon="flag"
      tone="danger"
      title="Needs attention"
      value={formatNumber(incidentCount)}
      onPress={openIncidents}
    />
  );
}
