import { chartColors } from '@/constants';
import { useAppTheme } from '@/hooks/useAppTheme';

export function useChartColors(): typeof chartColors.dark {
  return chartColors[useAppTheme().dark ? 'dark' : 'light'];
}
