import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { ChangeEvent } from '@/domain/api/changeEvents';
import type { User } from '@/domain/users/schemas';

import type { Adapters } from './adapters';
import type { ServerConfig } from './config';
import type { Database } from './db/pool';
import type { InstanceLimits } from './http/instanceLimits';
import type { Metrics } from './http/metrics';
import type { JobHandler } from './jobs/job';

/** What an entry point creates and hands to `createApp`. */
export interface ServerDependencies {
  config: ServerConfig;
  logger: Logger;
  pool: Pool;
  adapters: Adapters;
}

export interface ServerContext extends ServerDependencies {
  /** Runs each statement on any pooled connection. Writes use `runTransaction` instead. */
  db: Database;
  jobHandlers: ReadonlyMap<string, JobHandler>;
  limits: InstanceLimits;
  /** Null without `METRICS_TOKEN`. */
  metrics: Metrics | null;
  publishChanges: (events: readonly ChangeEvent[]) => void;
}

export interface RequestContext extends ServerContext {
  actor: User;
  sessionId: string;
}
