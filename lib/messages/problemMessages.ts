import type { z } from 'zod';

/** The user's wording of a problem code: fixed text, or a function of the problem's `data`. */
export type ProblemMessage = string | ((data: Record<string, unknown>) => string);

export type ProblemMessages<Code extends string> = Record<Code, ProblemMessage>;

/** Builds a message from typed `data`. `fallback` is used when `data` does not match `dataSchema`. */
export function createDataMessage<Data>(
  dataSchema: z.ZodType<Data>,
  formatMessage: (data: Data) => string,
  fallback: string,
): ProblemMessage {
  return (data) => {
    const result = dataSchema.safeParse(data);
    return result.success ? formatMessage(result.data) : fallback;
  };
}
