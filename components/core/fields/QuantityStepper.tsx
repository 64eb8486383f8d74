import { clamp } from 'es-toolkit';
import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, useWindowDimensions } from 'react-native';

import { fontFamilies, radius, sizes } from '@/constants';
import { MAX_QTY } from '@/domain/common/schemas';
import { createThemedStyles } from '@/hooks/useAppTheme';
import { formatNumber, parseNumberText } from '@/lib/format';

import { IconButton } from '../actions/IconButton';
import { Text } from '../display/Text';
import { Box } from '../layout/Box';
import { Row } from '../layout/Stack';
import { useControlStyles } from './controlStyles';
import { Field, type FieldProps } from './Field';
import { useNumberText } from './useNumberText';
import { useScanCapture } from './useScanCapture';

const MIN_INPUT_WIDTH = 52;
const DIGIT_WIDTH = 13;
const MAX_VISIBLE_DIGIT_COUNT = 9;

export interface QuantityStepperProps extends FieldProps {
  value: number;
  /** Receives whole numbers from `min` to MAX_QTY only. Blank text counts as 0. */
  onChange: (value: number) => void;
  /** Called for any other text. Without it, such text reverts to `value` when the field loses focus. */
  onInvalidText?: () => void;
  min?: number;
  /** Limits the plus button. A larger typed value is reported as typed, for the caller to refuse. */
  max?: number;
  /** Shown as "of 12". A value above it takes the warning tone. */
  total?: number;
  ref?: Ref<TextInput>;
}

export function QuantityStepper({
  value,
  onChange,
  onInvalidText,
  min = 0,
  max = MAX_QTY,
  total,
  ref,
  isLabelHidden = true,
  errorMessage,
  ...fieldProps
}: QuantityStepperProps): ReactNode {
  const controlStyles = useControlStyles();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [text, setText] = useNumberText(value, 0);
  const [isFocused, setIsFocused] = useState(false);
  const scanCaptureProps = useScanCapture(text, handleChangeText);
  const { label, isDisabled } = fieldProps;

  function parseQty(qtyText: string): number | undefined {
    const qty = parseNumberText(qtyText) ?? 0;
    return Number.isInteger(qty) && qty >= min && qty <= MAX_QTY ? qty : undefined;
  }

  function handleChangeText(nextText: string): void {
    setText(nextText);
    const qty = parseQty(nextText);
    if (qty === undefined) onInvalidText?.();
    else onChange(qty);
  }

  function handleStep(step: number): void {
    handleChangeText(String(clamp((value || 0) + step, min, max)));
  }

  function handleBlur(): void {
    setIsFocused(false);
    if (!onInvalidText || parseQty(text) !== undefined) setText(String(value));
  }

  const shownError =
    parseQty(text) === undefined ? `Enter a whole number from ${min} to ${formatNumber(max)}` : errorMessage;
  const visibleDigitCount = Math.min(text.length, MAX_VISIBLE_DIGIT_COUNT);
  const isOverTotal = total !== undefined && value > total;
  return (
    <Field {...fieldProps} isLabelHidden={isLabelHidden} errorMessage={shownError}>
      <Row gap="md" canWrap>
        <Box
          style={[
            controlStyles.frame,
            styles.frame,
            isOverTotal && styles.overTotal,
            isFocused && controlStyles.focused,
            Boolean(shownError) && controlStyles.invalid,
            isDisabled && controlStyles.disabled,
          ]}
        >
          <IconButton
            icon="remove"
            label={`Decrease ${label}`}
            isDisabled={isDisabled || value <= min}
            onPress={() => handleStep(-1)}
          />
          <TextInput
            {...scanCaptureProps}
            ref={ref}
            aria-label={label}
            aria-invalid={Boolean(shownError)}
            inputMode="numeric"
            autoComplete="off"
            selectTextOnFocus
            readOnly={isDisabled}
            value={text}
            onChangeText={handleChangeText}
            onFocus={() => setIsFocused(true)}
            onBlur={handleBlur}
            style={[
              styles.input,
              { width: Math.max(MIN_INPUT_WIDTH, visibleDigitCount * DIGIT_WIDTH) * fontScale },
            ]}
          />
          <IconButton
            icon="add"
            label={`Increase ${label}`}
            isDisabled={isDisabled || value >= max}
            onPress={() => handleStep(1)}
          />
        </Box>
        {total !== undefined && (
          <Text color={isOverTotal ? 'warning' : 'muted'} weight="medium" isTabular>
            of {formatNumber(total)}
          </Text>
        )}
      </Row>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  frame: { minHeight: sizes.touchTarget, borderRadius: radius.pill },
  overTotal: { borderColor: tones.warning.text, backgroundColor: tones.warning.fill },
  input: {
    alignSelf: 'stretch',
    padding: 0,
    color: colors.onSurface,
    fontFamily: fontFamilies.bold,
    fontSize: 18,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
