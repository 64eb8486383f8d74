import type { UseQueryResult } from '@tanstack/react-query';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, LastUpdated, QueryView, Row, SkeletonBlock, Stack } from '@/components/core';
import { radius, spacing } from '@/constants';
import { refreshReports } from '@/hooks/useReports';

import { ReportTiles } from './ReportTiles';

interface ReportContentProps<Report> {
  query: UseQueryResult<Report>;
  children: (report: Report) => ReactNode;
}

function ReportSkeleton(): ReactNode {
  return (
    <Stack accessible gap="lg" role="progressbar" aria-label="Loading">
      <SkeletonBlock width={128} height={32} />
      <ReportTiles>
        {range(4).map((tileIndex) => (
          <SkeletonBlock key={tileIndex} height={126} borderRadius={radius.tile} />
        ))}
      </ReportTiles>
      <SkeletonBlock height={280} borderRadius={radius.panel} />
    </Stack>
  );
}

export function ReportContent<Report>({ query, children }: ReportContentProps<Report>): ReactNode {
  return (
    <QueryView query={query} skeleton={<ReportSkeleton />}>
      {(report) => (
        <>
          <Row justify="between" canWrap style={styles.status}>
            <LastUpdated at={query.dataUpdatedAt} />
            <Button
              variant="text"
              isCompact
              label="Refresh"
              isLoading={query.isFetching}
              onPress={() => void refreshReports()}
              style={styles.refresh}
            />
          </Row>
          {children(report)}
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  status: { marginVertical: -spacing.sm, paddingLeft: spacing.xs },
  refresh: { marginRight: -spacing.sm, paddingHorizontal: spacing.md },
});
