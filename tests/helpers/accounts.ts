import assert from 'node:assert/strict';

import { TOTP } from 'otpauth';

import { TEST_PASSWORD } from './company';
import { runNpmScript } from './npmScripts';

export function generateCode(secret: string, timestamp = Date.now()) {
  return new TOTP({ secret }).generate({ timestamp });
}

/** A code is accepted once, so this clears the used time steps instead of waiting for the next. */
export async function generateUnusedCode({ pool }, secret: string, timestamp?: number) {
  await pool.query('update authenticators set last_used_step = 0');
  return generateCode(secret, timestamp);
}

/** Moves the start of every session back by `interval`. */
export async function backdateSessions({ pool }, interval: string) {
  await pool.query('update sessions set created_at = now() - $1::interval', [interval]);
}

export async function enrollClient(client) {
  const { secret } = await client.post('/auth/authenticator', { password: TEST_PASSWORD });
  const usedCode = generateCode(secret);
  const { recoveryCodes } = await client.post('/auth/authenticator/confirm', { code: usedCode });
  return { secret, usedCode, recoveryCodes };
}

/** Runs `user:create` or `user:recover`, and returns the password that it printed, if any. */
export async function runUserCommand(command: string, databaseUrl: string) {
  const { exitCode, output } = await runNpmScript(command, databaseUrl);
  assert.equal(exitCode, 0, output);
  return /^Password: (.+)$/m.exec(output)?.[1];
}
