import type { DispatchProblemCode } from '@/domain/dispatch/problems';

import type { ProblemMessages } from './problemMessages';

export const dispatchMessages: ProblemMessages<DispatchProblemCode> = {
  box_mismatch: "The scanned boxes don't match this order.",
  label_mismatch: "The scanned label doesn't match this order.",
};
