import assert from 'node:assert/strict';

import { TOTP } from 'otpauth';

import { TEST_PASSWORD } from './company';
import { runNpmScript } from './npmScripts';

/** A code is accepted once, so a second use within 30 s needs a `stepOffset` of 1. */
export function generateCode(secret: string, stepOffset = 0) {
  return new TOTP({ secret }).generate({ timestamp: Date.now() + stepOffset * 30_000 });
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
