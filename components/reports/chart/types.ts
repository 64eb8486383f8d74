interface ChartSeries {
  label: string;
  color: string;
}

export interface ChartBar {
  /** Unique within a chart. */
  label: string;
  /** One per series. They are stacked. */
  values: number[];
}

export interface ChartCanvasProps {
  series: ChartSeries[];
  bars: ChartBar[];
  width: number;
  height: number;
  isHorizontal?: boolean;
  /** The text alternative. */
  description: string;
  formatTick: (value: number) => string;
}
