import { runTransaction } from '@/server/db/transaction';
import { ProblemError } from '@/server/http/problems';
import { handleJob } from '@/server/jobs/job';
import { applyEarlySignatureJob } from '@/server/modules/incidents/rejectedCommands';
import { applyEarlySignature } from '@/server/workflows/applyRejectedCommand';

export const syncJobHandlers = [
  handleJob(applyEarlySignatureJob, async (context, { orderId }) => {
    try {
      await runTransaction(context, { actor: null }, (tx) => applyEarlySignature(tx, orderId));
    } catch (error) {
      if (!(error instanceof ProblemError)) throw error;
      context.logger.info({ orderId, code: error.problem.code }, 'early signature needs a manager');
    }
  }),
];
