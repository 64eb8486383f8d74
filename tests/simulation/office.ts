import { attemptAsync } from 'es-toolkit';

import type { Random } from '@/server/solver/search/random';

import { createHttpClient } from '../helpers/httpClient';
import type { Cluster } from './cluster';

/** An online write that conflicts with the devices' commands. */
export interface OfficeWrite {
  method: string;
  path: string;
  body?: object;
}

/** A manager who works while the devices sync. A request of theirs that fails only leaves one conflict out. */
export function createOffice({ instances, failures }: Cluster, token: string, random: Random) {
  const reviewedIncidentIds = new Set<string>();
  let appliedCount = 0;

  async function sendRequest({ method, path, body }: OfficeWrite) {
    const client = createHttpClient(random.drawItem(instances), token);
    const [, reply] = await attemptAsync(() => client.sendRequest(method, path, { body }));
    if (reply?.status === 500) failures.push(`${method} ${path}: status 500`);
    return reply?.status === 200 ? reply.body : null;
  }

  /** Races with the retries of the commands' own devices. */
  async function applyRejectedCommands() {
    for (const { id, content } of (await sendRequest({ method: 'GET', path: '/incidents' }))?.items ?? []) {
      if (content.type !== 'rejected_command' || reviewedIncidentIds.has(id)) continue;
      reviewedIncidentIds.add(id);
      // The model does not cover the extra movements of a transfer that is received in excess.
      if (content.endpointName === 'receiveTransfer' || random.drawBoolean(0.5)) continue;
      if (await sendRequest({ method: 'POST', path: `/incidents/${id}/apply` })) appliedCount += 1;
    }
  }

  return {
    workRound: (writes: OfficeWrite[]) => Promise.all([...writes.map(sendRequest), applyRejectedCommands()]),
    getAppliedCount: () => appliedCount,
  };
}
