import { describeSourceProblem, type ConnectionProblem } from '@/domain/imports/sourceErrors';

/** A failed request. It has no `cause`, because the underlying error holds the URL and credentials. */
export class OutboundError extends Error {
  override readonly name = 'OutboundError';

  constructor(readonly problem: ConnectionProblem) {
    super(describeSourceProblem(problem));
  }
}
