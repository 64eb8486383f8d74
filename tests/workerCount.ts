import { availableParallelism } from 'node:os';

/**
 * One worker more than there are cores, because tests also wait for timers. More than five could exceed
 * PostgreSQL's default limit of 100 connections.
 */
export const WORKER_COUNT = Math.min(availableParallelism() + 1, 5);
