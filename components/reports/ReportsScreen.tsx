import type { ReactNode } from 'react';

import { ListRow, Section, SplitView } from '@/components/core';
import { ScreenLayout } from '@/components/shell';
import { reportNameSchema } from '@/domain/reports/requests';
import { useBreakpoints } from '@/hooks/useBreakpoints';
import { useSplitSelection } from '@/hooks/useSplitSelection';

import { reportDefinitions, reportSections } from './reportDefinitions';
import { ReportScreen } from './ReportScreen';

function getReportHref(name: string): string {
  return `/reports/${name}`;
}

export function ReportsScreen(): ReactNode {
  const { isDesktop } = useBreakpoints();
  const { selectedId, selectItem } = useSplitSelection(getReportHref);
  const selectedName = reportNameSchema.catch('orders').parse(selectedId);
  return (
    <SplitView
      list={
        <ScreenLayout title="Reports" backHref="/more">
          {reportSections.map(({ title, names }) => (
            <Section key={title} title={title}>
              {names.map((name) => (
                <ListRow
                  key={name}
                  title={reportDefinitions[name].title}
                  subtitle={reportDefinitions[name].description}
                  icon={reportDefinitions[name].icon}
                  isSelected={isDesktop && name === selectedName}
                  onPress={() => selectItem(name)}
                />
              ))}
            </Section>
          ))}
        </ScreenLayout>
      }
      detail={<ReportScreen key={selectedName} name={selectedName} isPane />}
    />
  );
}
