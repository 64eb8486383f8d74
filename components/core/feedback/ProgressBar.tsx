import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';

import { radius, type Tone } from '@/constants';
import { createThemedStyles, useAppTheme } from '@/hooks/useAppTheme';

import { Box } from '../layout/Box';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  value: number;
  max?: number;
  /** By default the bar is blue, and green once complete. */
  tone?: Tone;
}

export function ProgressBar({ label, value, max = 1, tone }: ProgressBarProps): ReactNode {
  const { colors, tones } = useAppTheme();
  const styles = useStyles();
  const percent = max > 0 ? clamp((value / max) * 100, 0, 100) : 0;
  const defaultColor = percent === 100 ? colors.tertiary : colors.primaryContainer;
  return (
    <Box
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <Box
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: tone ? tones[tone].text : defaultColor },
        ]}
      />
    </Box>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.surfaceVariant },
  fill: { height: 8, borderRadius: radius.pill },
}));
