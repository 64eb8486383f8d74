import { Mutex, without } from 'es-toolkit';
import { z } from 'zod';

import { authApi } from '@/apis/auth';
import { getProblem, isSessionProblem } from '@/lib/errors';
import { logError } from '@/lib/logError';
import { parseJson } from '@/lib/storage/keyValueStorage';
import { readSecret, writeSecret } from '@/lib/storage/secureStorage';

const PENDING_TOKENS_KEY = 'pendingRevocations';
const storageMutex = new Mutex();

async function readPendingTokens(): Promise<string[]> {
  return parseJson(await readSecret(PENDING_TOKENS_KEY), z.array(z.string())) ?? [];
}

async function updatePendingTokens(getNextTokens: (tokens: string[]) => string[]): Promise<void> {
  await storageMutex.acquire();
  try {
    const tokens = getNextTokens(await readPendingTokens());
    await writeSecret(PENDING_TOKENS_KEY, tokens.length > 0 ? JSON.stringify(tokens) : null);
  } catch (error) {
    logError(error);
  } finally {
    storageMutex.release();
  }
}

async function sendRevocation(token: string): Promise<void> {
  try {
    await authApi.signOut.send({}, { token });
  } catch (error) {
    const problem = getProblem(error);
    if (!problem || !isSessionProblem(problem)) return;
  }
  await updatePendingTokens((tokens) => without(tokens, token));
}

/** Ends the session of `token` on the server. After a failure, `sendPendingRevocations` retries it. */
export async function revokeToken(token: string): Promise<void> {
  await Promise.all([updatePendingTokens((tokens) => [...tokens, token]), sendRevocation(token)]);
}

export function sendPendingRevocations(): void {
  readPendingTokens()
    .then((tokens) => Promise.all(tokens.map(sendRevocation)))
    .catch(logError);
}
