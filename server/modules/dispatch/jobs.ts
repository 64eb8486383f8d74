import { handleJob } from '@/server/jobs/job';
import { createLabelJob } from '@/server/modules/orders/labels';

import { createOwnLabel } from './labelPrinting';

export const dispatchJobHandlers = [
  handleJob(createLabelJob, (context, { orderId }) => createOwnLabel(context, orderId)),
];
