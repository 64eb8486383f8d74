import { randomBytes } from 'node:crypto';
import { text } from 'node:stream/consumers';

/** A password is never an argument, which other processes and the shell's history could read. */
export async function readOrGeneratePassword(isFromStdin: boolean | undefined): Promise<string> {
  return isFromStdin
    ? (await text(process.stdin)).replace(/\r?\n$/, '')
    : randomBytes(15).toString('base64url');
}
