import { and, eq } from 'drizzle-orm';
import { z } from 'zod';

import { defineJob, handleJob } from '@/server/jobs/job';
import { userColumns } from '@/server/modules/users/queries';
import { users } from '@/server/modules/users/tables';

import { matchFetchableConnections } from './importRuns';
import { mapWaitingOrdersJob, writeBackStockJob } from './jobTypes';
import { writeBackOrders } from './orderWriteBack';
import { syncDueConnections } from './service';
import { writeBackStock } from './stockWriteBack';
import { connections } from './tables';
import { mapWaitingOrders } from './waitingOrders';

const EVERY_MINUTE = { schedule: '* * * * *' };

export const importJobHandlers = [
  handleJob(mapWaitingOrdersJob, async (context, { connectionId, actorId }) => {
    const [actor = null] = await context.db.select(userColumns).from(users).where(eq(users.id, actorId));
    await mapWaitingOrders({ ...context, actor }, connectionId);
  }),
  handleJob(defineJob('sync_due_connections', z.unknown()), syncDueConnections, EVERY_MINUTE),
  handleJob(writeBackStockJob, (context, { connectionId }) => writeBackStock(context, connectionId)),
  handleJob(
    defineJob('write_back_orders', z.unknown()),
    async (context) => {
      const condition = and(matchFetchableConnections(), eq(connections.isWriteBackEnabled, true));
      const connectionRows = await context.db.select().from(connections).where(condition);
      await Promise.all(connectionRows.map((connection) => writeBackOrders(context, connection)));
    },
    EVERY_MINUTE,
  ),
];
