import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, Card, ListRow, Stack, Text } from '@/components/core';
import { useDistanceFormatter } from '@/components/deliveries/formatting';
import { spacing } from '@/constants';
import type { Incident } from '@/domain/incidents/schemas';
import { useCurrentUser } from '@/hooks/useSession';
import { formatDateTime, formatElapsedTime, joinDetails } from '@/lib/format';

import { IncidentActions } from './IncidentActions';
import { getRecordPath } from './incidentLinks';
import { describeIncident, getIncidentHeading } from './incidentTexts';
import { RejectedCommandDetails } from './RejectedCommandDetails';

interface IncidentCardProps {
  incident: Incident;
  nowMs: number;
  onClose: (incident: Incident) => void;
}

export function IncidentCard({ incident, nowMs, onClose }: IncidentCardProps): ReactNode {
  const { id, content, createdAt, closedAt, closedByName, closingNote } = incident;
  const formatLength = useDistanceFormatter();
  const recordPath = getRecordPath(content, useCurrentUser().role);
  const { title, subtitle, icon, tone } = getIncidentHeading(content);
  return (
    <Card isCompact aria-label={`${title}: ${subtitle}`} style={styles.card}>
      <ListRow
        title={title}
        subtitle={joinDetails([subtitle, formatElapsedTime(createdAt, nowMs)])}
        icon={icon}
        tone={closedAt ? 'neutral' : tone}
        onPress={recordPath ? () => router.push(recordPath) : undefined}
      />
      <Stack style={styles.body}>
        <Stack gap="xs">
          {describeIncident(content, formatLength).map((paragraph) => (
            <Text key={paragraph} color="subtle">
              {paragraph}
            </Text>
          ))}
        </Stack>
        {!closedAt && content.type === 'rejected_command' && <RejectedCommandDetails command={content} />}
        {closedAt ? (
          <Banner
            tone="success"
            title={closingNote ?? 'Resolved'}
            message={joinDetails([closedByName, formatDateTime(closedAt)])}
          />
        ) : (
          <IncidentActions key={id} incident={incident} onClose={() => onClose(incident)} />
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  body: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
