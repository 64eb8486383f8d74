import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, LastUpdated, QueryView, Row } from '@/components/core';
import { spacing } from '@/constants';
import { refreshReports } from '@/hooks/useReports';

interface ReportContentProps<Report> {
  query: UseQueryResult<Report>;
  children: (report: Report) => ReactNode;
}

export function ReportContent<Report>({ query, children }: ReportContentProps<Report>): ReactNode {
  return (
    <QueryView query={query}>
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
