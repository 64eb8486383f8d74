import { useState } from 'react';

import { parseNumberText } from '@/lib/format';

function formatNumberText(value: number | null): string {
  return value === null || Number.isNaN(value) ? '' : String(value);
}

/** The text of a number input. It stays as typed ("1.", "-") until `value` changes to another number. */
export function useNumberText(
  value: number | null,
  blankValue: number | null = null,
): [string, (text: string) => void] {
  const [text, setText] = useState(formatNumberText(value));
  const [previousValue, setPreviousValue] = useState(value);
  if (!Object.is(value, previousValue)) {
    setPreviousValue(value);
    if (!Number.isNaN(value) && value !== (parseNumberText(text) ?? blankValue))
      setText(formatNumberText(value));
  }
  return [text, setText];
}
