import type { DecimalSeparator } from '@/domain/imports/sourceErrors';

import { selectConvention, type Readings } from './readings';

const MAX_NUMBER_LENGTH = 40;

export const CURRENCY = [
  String.raw`(?:[a-z]{1,3} ?)?(?!¢)\p{Sc}`,
  ...Intl.supportedValuesOf('currency'),
  String.raw`kr\.?|fr\.?|rs\.?|zł|kč|lei|r`,
].join('|');

/** The text around a number that does not change its value, by the kind of number. */
const AFFIX_PATTERNS = {
  money: new RegExp(`(?<=^-?)(?:${CURRENCY}) ?| ?(?:${CURRENCY})$`, 'giu'),
  quantity: / ?(?:pcs?|pieces?|units?|items?|each|ea|x)\.?$/i,
};
export type NumberKind = keyof typeof AFFIX_PATTERNS;

/** Captures the sign, the integer part (plain, in thousands or in Indian groups), the fraction and the exponent. */
function createNumberPattern(decimalMark: string, groupMark: string): RegExp {
  const integer = String.raw`\d*|[1-9]\d{0,2}(?:[${groupMark} '’]\d{3})+|[1-9]\d?(?:[${groupMark}]\d\d)+[${groupMark}]\d{3}`;
  return new RegExp(String.raw`^(?:\+|(-))?(${integer})(?:[${decimalMark}](\d+))?(e[+-]?\d{1,2})?$`, 'i');
}

const NUMBER_PATTERNS: [DecimalSeparator, RegExp][] = [
  ['point', createNumberPattern('.', ',')],
  ['comma', createNumberPattern(',', '.')],
];

/** Returns the decimal string that `text` denotes under each decimal separator. */
export function getNumberReadings(text: string, kind: NumberKind): Readings<DecimalSeparator> {
  if (text.length > MAX_NUMBER_LENGTH) return [];
  const numberText = /^[\d.,]+$/.test(text)
    ? text
    : text.normalize('NFKC').replace(/^'/, '').replace('−', '-').replace(AFFIX_PATTERNS[kind], '');

  const readings: Readings<DecimalSeparator> = [];
  for (const [convention, pattern] of NUMBER_PATTERNS) {
    const [, sign = '', integer = '', fraction = '', exponent = ''] = pattern.exec(numberText) ?? [];
    if (integer || fraction) {
      readings.push({ convention, value: `${sign}0${integer.replace(/\D/g, '')}.${fraction}0${exponent}` });
    }
  }
  return readings;
}

/** Returns the decimal separator on which all `texts` with two fraction digits agree. */
export function findAmountSeparator(texts: readonly string[]): DecimalSeparator | undefined {
  const amountTexts = texts.filter((text) => /[.,]\d\d(?!\d)/.test(text));
  return selectConvention(
    amountTexts.map((text) => getNumberReadings(text, 'money')),
    undefined,
    undefined,
  );
}
