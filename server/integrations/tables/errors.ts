import { describeSourceProblem, type FileProblem, type ValueProblem } from '@/domain/imports/sourceErrors';

/** The whole file is unusable. */
export class FileError extends Error {
  override readonly name = 'FileError';

  constructor(
    readonly problem: FileProblem,
    options?: ErrorOptions,
  ) {
    super(describeSourceProblem(problem), options);
  }
}

/** One row is unusable; the other rows remain readable. */
export class CellError extends Error {
  override readonly name = 'CellError';

  constructor(readonly problem: ValueProblem) {
    super(describeSourceProblem(problem));
  }
}
