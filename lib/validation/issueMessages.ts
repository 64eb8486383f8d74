import { once } from 'es-toolkit';
import type { z } from 'zod';

import { currencySchema, moneySchema } from '@/domain/common/schemas';

import { messagesByIssueCode } from './codeMessages';

const REQUIRED_MESSAGE = 'Required';
const FALLBACK_MESSAGE = 'Check this value';

const messagesByFormat: Record<string, string> = {
  date: 'Enter a valid date',
  datetime: 'Enter a valid date and time',
  email: 'Enter a valid email address',
  guid: 'Choose an option',
  time: 'Enter a time such as 09:30',
  url: 'Enter a full web address, starting with https://',
};

/** Built at the first such issue, because `toJSONSchema` would delay a session's first scan. */
const getMessagesByPattern = once(
  () =>
    new Map([
      [getPattern(moneySchema), 'Enter an amount such as 12.50'],
      [getPattern(currencySchema), 'Enter a three-letter code such as GBP'],
    ]),
);

function getPattern(schema: z.ZodString): string {
  return `/${String(schema.toJSONSchema().pattern)}/`;
}

function getMinimumMessage({
  origin,
  minimum,
  inclusive,
}: z.core.$ZodRawIssue<z.core.$ZodIssueTooSmall>): string {
  if (origin === 'string') return `Use at least ${minimum} characters`;
  if (origin === 'array') return minimum === 1 ? 'Add at least one' : `Add at least ${minimum}`;
  return inclusive ? `Enter ${minimum} or more` : `Enter more than ${minimum}`;
}

function getMaximumMessage({
  origin,
  maximum,
  inclusive,
}: z.core.$ZodRawIssue<z.core.$ZodIssueTooBig>): string {
  const limit = maximum.toLocaleString('en-GB');
  if (origin === 'string') return `Use at most ${limit} characters`;
  if (origin === 'array') return `Add at most ${limit}`;
  if (maximum >= Number.MAX_SAFE_INTEGER) return 'Enter a smaller number';
  return inclusive ? `Enter ${limit} or less` : `Enter less than ${limit}`;
}

/** Returns the user's wording of a refinement's `params.code` or of a server field error's `code`. */
export function findCodeMessage(code: unknown): string | undefined {
  return typeof code === 'string' ? messagesByIssueCode[code] : undefined;
}

/** The zod error map that words issues for users. */
export function getIssueMessage(issue: z.core.$ZodRawIssue): string {
  const codeMessage = issue.code === 'custom' ? findCodeMessage(issue.params?.code) : undefined;
  if (codeMessage) return codeMessage;
  if (issue.input === undefined || issue.input === null || issue.input === '') return REQUIRED_MESSAGE;

  switch (issue.code) {
    case 'invalid_type':
      if (issue.expected === 'int') return 'Enter a whole number';
      return issue.expected === 'number' ? 'Enter a number' : FALLBACK_MESSAGE;
    case 'too_small':
      return getMinimumMessage(issue);
    case 'too_big':
      return getMaximumMessage(issue);
    case 'invalid_format':
      return (
        messagesByFormat[issue.format] ?? getMessagesByPattern().get(issue.pattern ?? '') ?? FALLBACK_MESSAGE
      );
    case 'invalid_value':
      return 'Choose an option';
    default:
      return FALLBACK_MESSAGE;
  }
}

/** Returns the user's wording of the first issue of `value`, or null when it is valid. */
export function getValidationMessage(schema: z.ZodType, value: unknown): string | null {
  return schema.safeParse(value, { error: getIssueMessage }).error?.issues[0]?.message ?? null;
}
