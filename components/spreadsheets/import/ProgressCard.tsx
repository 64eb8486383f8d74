import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Card, ProgressBar, Text } from '@/components/core';
import type { ImportKind } from '@/domain/spreadsheets/layouts';
import { useAppTheme } from '@/hooks/useAppTheme';
import type { RequestProgress } from '@/hooks/useSpreadsheetImport';
import { formatCount, formatNumber, formatPercent } from '@/lib/format';

import { kindAppearances } from '../kindAppearances';

export function ProgressCard({ kind, progress }: { kind: ImportKind; progress: RequestProgress }): ReactNode {
  const { colors } = useAppTheme();
  const { isDryRun, uploadedFraction, processedCount = 0, recordCount = 0 } = progress;
  const title = isDryRun ? 'Checking the file' : 'Importing';
  const uploadStatus = uploadedFraction < 1 ? `${formatPercent(uploadedFraction)} sent` : 'Reading the rows…';
  return (
    <Card title={title} trailing={<ActivityIndicator aria-hidden color={colors.primary} />}>
      <ProgressBar label={title} value={processedCount} max={recordCount || 1} tone="info" />
      <Text color="muted" isTabular>
        {recordCount > 0
          ? `${formatNumber(processedCount)} of ${formatCount(recordCount, kindAppearances[kind].recordName)}`
          : uploadStatus}
      </Text>
    </Card>
  );
}
