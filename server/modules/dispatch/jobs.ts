import { handleJob } from '@/server/jobs/job';
import { createLabelsJob } from '@/server/modules/orders/labels';

import { createOwnLabels } from './labelPrinting';

export const dispatchJobHandlers = [
  handleJob(createLabelsJob, (context, { orderIds }) => createOwnLabels(context, orderIds)),
];
