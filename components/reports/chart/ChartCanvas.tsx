export { StackedBars as ChartCanvas } from './StackedBars';
