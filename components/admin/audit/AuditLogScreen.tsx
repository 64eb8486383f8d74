import { router, useLocalSearchParams } from 'expo-router';
import { memo, useCallback, type ReactNode } from 'react';

import {
  ChipRow,
  EmptyState,
  FilterChip,
  getRecordKey,
  ListRow,
  PagedList,
  SearchBar,
  Stack,
  Text,
} from '@/components/core';
import { ScreenLayout } from '@/components/shell';
import { auditCategorySchema, type AuditEntry } from '@/domain/audit/schemas';
import type { Location } from '@/domain/locations/schemas';
import { useAuditLog } from '@/hooks/useAuditLog';
import { useLocations } from '@/hooks/useLocations';
import { formatDateTime, joinDetails } from '@/lib/format';
import { setSearchParam } from '@/lib/navigation';

import { categoryAppearances, describeChange, getActionLabel, getActionTone } from './auditTexts';

const AuditRow = memo(function AuditRow({
  entry,
  locations = [],
}: {
  entry: AuditEntry;
  locations?: Location[];
}): ReactNode {
  const { category, actorName, clientAddress, createdAt } = entry;
  const origin = category === 'sign_in' ? clientAddress : (actorName ?? 'Command line');
  return (
    <ListRow
      isCard
      icon={categoryAppearances[category].icon}
      tone={getActionTone(entry)}
      title={getActionLabel(entry)}
      subtitle={entry.subjectName}
    >
      <Stack gap="xs">
        {entry.changes.map((change) => (
          <Text key={change.field} color="subtle">
            {describeChange(change, locations)}
          </Text>
        ))}
        <Text variant="bodySmall" color="muted">
          {joinDetails([formatDateTime(createdAt), origin])}
        </Text>
      </Stack>
    </ListRow>
  );
});

export function AuditLogScreen(): ReactNode {
  const { search = '', ...params } = useLocalSearchParams<{ search?: string; category?: string }>();
  const category = auditCategorySchema.safeParse(params.category).data;
  const query = useAuditLog({ search, category });
  const locations = useLocations().data;
  const renderEntry = useCallback(
    (entry: AuditEntry) => <AuditRow entry={entry} locations={locations} />,
    [locations],
  );

  const toolbar = (
    <>
      <SearchBar
        label="Search the audit log"
        placeholder="Name or IP address"
        value={search}
        onChange={setSearchParam}
      />
      <ChipRow>
        {auditCategorySchema.options.map((option) => (
          <FilterChip
            key={option}
            label={categoryAppearances[option].label}
            isSelected={option === category}
            onPress={() => router.setParams({ category: option === category ? undefined : option })}
          />
        ))}
      </ChipRow>
    </>
  );
  return (
    <ScreenLayout title="Audit log" backHref="/admin" toolbar={toolbar} isScrollable={false}>
      <PagedList
        isFocusable
        query={query}
        getItemKey={getRecordKey}
        renderItem={renderEntry}
        empty={
          <EmptyState
            icon="search-off"
            title="No matching entries"
            action={{
              label: 'Show everything',
              onPress: () => router.setParams({ search: undefined, category: undefined }),
            }}
          />
        }
      />
    </ScreenLayout>
  );
}
