import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, type Tone } from '@/constants';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Box } from '../layout/Box';

/** A segment without a `tone` is drawn as the empty track. */
interface Segment {
  weight: number;
  tone?: Tone;
}

/** Decorative: the card states the same figures in text. */
export function SegmentBar({ segments }: { segments: readonly Segment[] }): ReactNode {
  const { colors, tones } = useAppTheme();
  const filledSegments = segments.filter((segment) => segment.weight > 0);
  const shownSegments: Segment[] = filledSegments.length > 0 ? filledSegments : [{ weight: 1 }];
  return (
    <Box aria-hidden style={styles.bar}>
      {shownSegments.map(({ weight, tone }, index) => (
        <Box
          key={index}
          style={[
            styles.segment,
            { flexGrow: weight, backgroundColor: tone ? tones[tone].text : colors.surfaceVariant },
          ]}
        />
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { minWidth: 8, height: 8, borderRadius: radius.pill },
});
