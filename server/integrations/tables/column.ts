import { memoize, once } from 'es-toolkit';

import type { DateOrder, DecimalSeparator, Notation } from '@/domain/imports/sourceErrors';

import { createDateParser } from './dates';
import { getNumberReadings, type NumberKind } from './numbers';
import { selectConvention, type Readings } from './readings';

/** A matched column. Its conventions are determined in one scan, and only if a cell needs them. */
export interface Column {
  /** The index into the cells that a row retains. */
  cellIndex: number;
  getDateReadings: (text: string) => Readings<DateOrder>;
  getDateOrder: () => DateOrder | undefined;
  getDecimalSeparator: (kind: NumberKind) => DecimalSeparator | undefined;
  /** Every value has the form `12345.0`, as when a program exports integers as floating-point numbers. */
  hasFloatIntegers: () => boolean;
}

interface ColumnSource extends Pick<Column, 'cellIndex'> {
  getTexts: () => string[];
  /** The separator of the table's amounts. A column of whole numbers can have no evidence of its own. */
  getAmountSeparator: () => DecimalSeparator | undefined;
  chosenNotation: Notation;
  formatNotation: Notation;
}

export function createColumn({
  cellIndex,
  getTexts,
  getAmountSeparator,
  chosenNotation,
  formatNotation,
}: ColumnSource): Column {
  const getDateReadings = createDateParser();
  return {
    cellIndex,
    getDateReadings,
    getDateOrder: once(() => {
      const texts = getTexts();
      // Exports write slashes; any other separator means that a spreadsheet rewrote the dates.
      const formatOrder = texts.every((text) => text.includes('/')) ? formatNotation.dateOrder : undefined;
      return selectConvention(texts.map(getDateReadings), chosenNotation.dateOrder, formatOrder);
    }),
    getDecimalSeparator: memoize((kind: NumberKind) =>
      selectConvention(
        getTexts().map((text) => getNumberReadings(text, kind)),
        chosenNotation.decimalSeparator,
        formatNotation.decimalSeparator ?? (kind === 'quantity' ? getAmountSeparator() : undefined),
      ),
    ),
    hasFloatIntegers: once(() => getTexts().every((text) => /^\d{3,}\.0$/.test(text))),
  };
}
