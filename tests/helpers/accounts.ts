import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { TOTP } from 'otpauth';

import { TEST_PASSWORD } from './company';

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
export async function runUserCommand(databaseUrl: string, scriptName: string, commandArguments: string[]) {
  const { stdout } = await promisify(execFile)(
    'npm',
    ['run', '--silent', scriptName, '--', ...commandArguments],
    {
      env: { ...process.env, DATABASE_URL: databaseUrl },
    },
  );
  return /^Password: (.+)$/m.exec(stdout)?.[1];
}
