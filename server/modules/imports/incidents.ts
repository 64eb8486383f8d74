import type { ImportProblem } from '@/domain/imports/summary';
import type { Transaction } from '@/server/db/transaction';
import { openIncident, resolveIncidents } from '@/server/modules/incidents/service';

import type { ConnectionRow } from './tables';

const INCIDENT_CAUSES = ['fetch', 'unusable_orders', 'order_write_back', 'stock_write_back'] as const;

/** Opens the connection's `import_failed` incident for `cause`, or resolves it when `problem` is null. */
export async function setImportIncident(
  tx: Transaction,
  connection: ConnectionRow,
  cause: (typeof INCIDENT_CAUSES)[number],
  problem: ImportProblem | null,
): Promise<void> {
  const key = `${connection.id}:${cause}`;
  if (!problem) return resolveIncidents(tx, 'import_failed', [key]);
  await openIncident(tx, key, {
    type: 'import_failed',
    connectionId: connection.id,
    connectionName: connection.name,
    problem: { code: problem.code, detail: problem.detail, data: { ...problem.data, cause } },
  });
}

export function resolveImportIncidents(tx: Transaction, connectionId: string): void {
  resolveIncidents(
    tx,
    'import_failed',
    INCIDENT_CAUSES.map((cause) => `${connectionId}:${cause}`),
  );
}
