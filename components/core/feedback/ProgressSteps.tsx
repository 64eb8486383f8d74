import type { ReactNode } from 'react';

import { radius, spacing } from '@/constants';
import { createThemedStyles } from '@/hooks/useAppTheme';
import { useBreakpoints } from '@/hooks/useBreakpoints';

import { Card } from '../display/Card';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Box } from '../layout/Box';
import { Row } from '../layout/Stack';

const MAX_PHONE_NODE_COUNT = 4;
const stepColors = { done: 'success', current: 'accent', future: 'muted' } as const;

interface ProgressStepsProps {
  steps: readonly string[];
  /** `steps.length` marks every step as done. */
  currentIndex: number;
}

function getStepState(index: number, currentIndex: number): keyof typeof stepColors {
  if (index === currentIndex) return 'current';
  return index < currentIndex ? 'done' : 'future';
}

function StepSegments({ steps, currentIndex }: ProgressStepsProps): ReactNode {
  const styles = useStyles();
  const shownIndex = Math.min(currentIndex, steps.length - 1);
  return (
    <>
      <Text color="muted">
        <Text variant="titleSmall" color={stepColors[getStepState(shownIndex, currentIndex)]}>
          {steps[shownIndex]}
        </Text>
        {`, step ${shownIndex + 1} of ${steps.length}`}
      </Text>
      <Row gap="xs">
        {steps.map((step, index) => (
          <Box key={step} style={[styles.segment, styles[`${getStepState(index, currentIndex)}Line`]]} />
        ))}
      </Row>
    </>
  );
}

function StepNodes({ steps, currentIndex }: ProgressStepsProps): ReactNode {
  const styles = useStyles();
  return (
    <Row role="list" gap="none" align="start">
      {steps.map((step, index) => {
        const state = getStepState(index, currentIndex);
        return (
          <Box
            key={step}
            role="listitem"
            aria-current={state === 'current' ? 'step' : undefined}
            style={styles.step}
          >
            <Row gap="xs">
              <Box
                style={[
                  styles.connector,
                  index > 0 && (state === 'future' ? styles.futureLine : styles.doneLine),
                ]}
              />
              <Box aria-hidden style={[styles.node, styles[`${state}Node`]]}>
                {state === 'done' ? (
                  <Icon name="check" size={18} color="success" />
                ) : (
                  <Text variant="labelLarge" color={stepColors[state]} maxFontSizeMultiplier={1.2}>
                    {index + 1}
                  </Text>
                )}
              </Box>
              <Box
                style={[
                  styles.connector,
                  index < steps.length - 1 && (state === 'done' ? styles.doneLine : styles.futureLine),
                ]}
              />
            </Row>
            <Text
              variant="labelMedium"
              color={state === 'done' ? 'subtle' : stepColors[state]}
              align="center"
            >
              {step}
            </Text>
          </Box>
        );
      })}
    </Row>
  );
}

export function ProgressSteps(props: ProgressStepsProps): ReactNode {
  const styles = useStyles();
  const { isPhone, hasLargeText } = useBreakpoints();
  const isCondensed = hasLargeText || (isPhone && props.steps.length > MAX_PHONE_NODE_COUNT);
  return (
    <Card aria-label="Progress" style={styles.tile}>
      {isCondensed ? <StepSegments {...props} /> : <StepNodes {...props} />}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, tones, dark: isDark }) => ({
  tile: { gap: 10, paddingVertical: 14, paddingHorizontal: spacing.lg, borderRadius: radius.tile },
  segment: { flex: 1, height: 6, borderRadius: radius.pill },
  step: { flex: 1, gap: 6 },
  connector: { flex: 1, height: 2 },
  node: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 32,
    height: 32,
    borderRadius: radius.pill,
    borderWidth: 1.5,
  },
  doneNode: { borderColor: colors.tertiary, backgroundColor: tones.success.fill },
  currentNode: { borderColor: colors.secondary, backgroundColor: colors.secondaryContainer },
  futureNode: {
    borderColor: isDark ? colors.surfaceVariant : colors.outlineVariant,
    backgroundColor: colors.elevation.level3,
  },
  doneLine: { backgroundColor: colors.tertiary },
  currentLine: { backgroundColor: colors.secondary },
  futureLine: { backgroundColor: colors.surfaceVariant },
}));
