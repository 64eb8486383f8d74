import type { ReactNode } from 'react';
import { BarChart } from 'react-native-chart-kit/v2';

import { fontFamilies } from '@/constants';
import { useAppTheme } from '@/hooks/useAppTheme';

import type { ChartCanvasProps } from './types';

/** Limits a category label to about 45% of the chart's width. */
const WIDTH_PER_LABEL_CHARACTER = 15;
const MIN_WIDE_CHART_WIDTH = 600;

function truncateLabel(label: string, maxLength: number): string {
  const characters = [...label];
  return characters.length > maxLength ? `${characters.slice(0, maxLength - 1).join('')}…` : label;
}

export function StackedBars({
  series,
  bars,
  width,
  height,
  isHorizontal,
  description,
  formatTick,
}: ChartCanvasProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <BarChart<Record<string, unknown>>
      data={bars.map(({ label, values }) => ({ label, ...Object.fromEntries(values.entries()) }))}
      xKey="label"
      series={series.map((item, seriesIndex) => ({ ...item, yKey: String(seriesIndex) }))}
      mode="stacked"
      orientation={isHorizontal ? 'horizontal' : 'vertical'}
      width={width}
      height={height}
      barRadius={2}
      legend={false}
      yTickCount={isHorizontal && width < MIN_WIDE_CHART_WIDTH ? 2 : 4}
      formatXLabel={(label) => truncateLabel(String(label), Math.floor(width / WIDTH_PER_LABEL_CHARACTER))}
      formatYLabel={formatTick}
      accessibilityLabel={description}
      theme={{
        background: colors.elevation.level1,
        plotBackground: colors.elevation.level1,
        grid: colors.surfaceVariant,
        axis: colors.outline,
        text: colors.onSurface,
        mutedText: colors.onSurfaceMuted,
        typography: { fontFamily: fontFamilies.regular, axisLabelSize: 12 },
      }}
    />
  );
}
