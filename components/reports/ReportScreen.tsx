import type { ReactNode } from 'react';

import { IconButton, Section, Text } from '@/components/core';
import { ScreenLayout } from '@/components/shell';
import type { ReportName } from '@/domain/reports/requests';
import { useCompany } from '@/hooks/useCompany';
import { refreshReports, useReportExport, useReportFilters } from '@/hooks/useReports';

import { formatPeriod } from './formatting';
import { reportDefinitions } from './reportDefinitions';
import { ReportFilterBar } from './ReportFilterBar';

export function ReportScreen({ name, isPane }: { name: ReportName; isPane?: boolean }): ReactNode {
  const { title, View, notes } = reportDefinitions[name];
  const filters = useReportFilters();
  const timeZone = useCompany().data?.timeZone ?? 'UTC';
  const csvFile = useReportExport();
  return (
    <ScreenLayout
      title={title}
      subtitle={formatPeriod(filters)}
      backHref="/reports"
      isPane={isPane}
      width="wide"
      actions={
        <IconButton
          icon="file-download"
          label="Export CSV"
          isDisabled={csvFile.isPending}
          onPress={() => csvFile.save({ query: { ...filters, name } })}
        />
      }
      toolbar={<ReportFilterBar />}
      onRefresh={refreshReports}
    >
      <View key={Object.values(filters).join()} filters={filters} />
      <Section title="How this is counted" variant="padded">
        {[...notes, `Days run from midnight to midnight in ${timeZone.replaceAll('_', ' ')}.`].map((note) => (
          <Text key={note} color="subtle">
            {note}
          </Text>
        ))}
      </Section>
    </ScreenLayout>
  );
}
