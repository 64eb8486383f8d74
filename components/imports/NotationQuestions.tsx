import type { ReactNode } from 'react';

import { RadioGroup, Text } from '@/components/core';
import type { Notation } from '@/domain/imports/sourceErrors';

import { dateOrderOptions, decimalSeparatorOptions } from './notationOptions';

interface NotationQuestionsProps {
  ambiguousDate?: string | null;
  ambiguousNumber?: string | null;
  notation: Notation;
  onChange: (notation: Notation) => void;
}

/** Asks how to read a file's ambiguous values. An answered question stays, so that it can be corrected. */
export function NotationQuestions({
  ambiguousDate,
  ambiguousNumber,
  notation,
  onChange,
}: NotationQuestionsProps): ReactNode {
  return (
    <>
      {ambiguousDate ? (
        <Text variant="bodyLarge">The date {ambiguousDate} can be read in two ways.</Text>
      ) : null}
      {ambiguousDate || notation.dateOrder ? (
        <RadioGroup
          label="Dates in this file"
          options={dateOrderOptions}
          value={notation.dateOrder}
          onChange={(dateOrder) => onChange({ ...notation, dateOrder })}
        />
      ) : null}
      {ambiguousNumber ? (
        <Text variant="bodyLarge">The number {ambiguousNumber} can be read in two ways.</Text>
      ) : null}
      {ambiguousNumber || notation.decimalSeparator ? (
        <RadioGroup
          label="Numbers in this file"
          options={decimalSeparatorOptions}
          value={notation.decimalSeparator}
          onChange={(decimalSeparator) => onChange({ ...notation, decimalSeparator })}
        />
      ) : null}
    </>
  );
}
