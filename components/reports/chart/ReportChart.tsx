import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, Section, Text } from '@/components/core';
import { spacing } from '@/constants';
import { formatNumber } from '@/lib/format';

import { formatAxisValue } from '../formatting';
import { ChartCanvas } from './ChartCanvas';
import type { ChartCanvasProps } from './types';

const VERTICAL_CHART_HEIGHT = 230;
const HORIZONTAL_BAR_HEIGHT = 32;
const AXIS_HEIGHT = 56;

interface ReportChartProps extends Pick<ChartCanvasProps, 'series' | 'bars' | 'isHorizontal'> {
  title: string;
  formatValue?: (value: number) => string;
  formatTick?: (value: number) => string;
}

function formatCountTick(value: number): string {
  return Number.isInteger(value) ? formatAxisValue(value) : '';
}

export function ReportChart({
  title,
  formatValue = formatNumber,
  formatTick = formatCountTick,
  ...chart
}: ReportChartProps): ReactNode {
  const [width, setWidth] = useState(0);
  const { series, bars, isHorizontal } = chart;
  if (bars.every((bar) => bar.values.every((value) => value === 0))) return null;

  const height = isHorizontal ? AXIS_HEIGHT + bars.length * HORIZONTAL_BAR_HEIGHT : VERTICAL_CHART_HEIGHT;
  const barTexts = bars.map(({ label, values }) => {
    const valueTexts = values.flatMap((value, index) =>
      value === 0 ? [] : `${series[index]?.label} ${formatValue(value)}`,
    );
    return `${label}: ${valueTexts.join(', ') || 'none'}`;
  });
  const description = [title, ...barTexts].join('. ');
  return (
    <Section title={title} variant="padded">
      <View
        style={[styles.canvas, { height }]}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && (
          <ChartCanvas
            {...chart}
            width={width}
            height={height}
            description={description}
            formatTick={formatTick}
          />
        )}
      </View>
      {series.length > 1 && (
        <Row aria-hidden canWrap gap="md" justify="center">
          {series.map(({ label, color }) => (
            <Row key={label} gap="xs">
              <View style={[styles.swatch, { backgroundColor: color }]} />
              <Text variant="bodySmall" color="subtle">
                {label}
              </Text>
            </Row>
          ))}
        </Row>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  canvas: { margin: -spacing.sm },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
