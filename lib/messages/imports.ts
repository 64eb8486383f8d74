import type { ImportProblemCode } from '@/domain/imports/problems';

import type { ProblemMessages } from './problemMessages';

export const importMessages: ProblemMessages<ImportProblemCode> = {
  unusable_file: "This file can't be imported.",
};
