import { randomInt } from 'node:crypto';

import { and, arrayContains, eq, lt, sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { generate as generateQrCode } from 'lean-qr';
import { toSvgPath } from 'lean-qr/extras/svg';
import { TOTP } from 'otpauth';

import type { FieldError } from '@/domain/api/problems';
import type { Enrollment } from '@/domain/auth/accountSchemas';
import type { User } from '@/domain/users/schemas';
import type { RequestContext, ServerContext } from '@/server/context';
import type { UserTransaction } from '@/server/db/transaction';
import { decryptText, encryptText } from '@/server/encryption';
import { createInputError, ProblemError } from '@/server/http/problems';
import { recordAuditEntry, type AuditedTransaction } from '@/server/modules/audit/service';

import { hashPassword, verifyPassword } from './passwords';
import type { Account } from './queries';
import { deleteUserSessions } from './sessions';
import { authenticators } from './tables';

/** The time allowed for typing and sending a TOTP code after the authenticator app has replaced it. */
const CODE_ENTRY_DELAY_MS = 10_000;
const RECOVERY_CODE_COUNT = 8;
/** Recovery codes are digits, so that one numeric field takes both kinds of code. */
const RECOVERY_CODE_LENGTH = 12;

export const incorrectCodeError: FieldError = {
  field: 'code',
  code: 'incorrect_code',
  detail: 'code is incorrect, expired or already used',
};

function removeSeparators(code: string): string {
  return code.replace(/\D/g, '');
}

/** Returns the time step of `code`, or null if it is incorrect or outside its lifetime. */
function findTimeStep(secretKey: string, encryptedSecret: string, code: string): number | null {
  const secret = decryptText(secretKey, 'authenticator secret', encryptedSecret);
  if (secret === null) return null;
  const totp = new TOTP({ secret });
  const token = removeSeparators(code);
  const nowMs = Date.now();
  for (const timestamp of [nowMs, nowMs - CODE_ENTRY_DELAY_MS]) {
    if (totp.validate({ token, timestamp, window: 0 }) !== null) return totp.counter({ timestamp });
  }
  return null;
}

/** Returns whether `code` is an unused TOTP or recovery code. Of concurrent calls, at most one succeeds. */
export async function consumeCode(
  { db, config }: ServerContext,
  { user, authenticator }: Account,
  code: string,
): Promise<boolean> {
  if (!authenticator) return false;
  const isOwnRow = eq(authenticators.userId, user.id);
  const digits = removeSeparators(code);
  if (digits.length !== RECOVERY_CODE_LENGTH) {
    const lastUsedStep = findTimeStep(config.SECRET_KEY, authenticator.encryptedSecret, digits);
    if (lastUsedStep === null) return false;
    const { rowCount } = await db
      .update(authenticators)
      .set({ lastUsedStep })
      .where(and(isOwnRow, lt(authenticators.lastUsedStep, lastUsedStep)));
    return rowCount === 1;
  }

  for (const codeHash of authenticator.recoveryCodeHashes) {
    if (!(await verifyPassword(digits, codeHash))) continue;
    const { rowCount } = await db
      .update(authenticators)
      .set({ recoveryCodeHashes: sql`array_remove(${authenticators.recoveryCodeHashes}, ${codeHash})` })
      .where(and(isOwnRow, arrayContains(authenticators.recoveryCodeHashes, [codeHash])));
    if (rowCount !== 1) return false;
    await recordAuditEntry({ db, actor: null }, 'recovery_code_used', user);
    return true;
  }
  return false;
}

export async function startEnrollment({ db, config, actor }: RequestContext): Promise<Enrollment> {
  const totp = new TOTP({ issuer: 'Loadbay', label: actor.username });
  const secret = totp.secret.base32;
  const encryptedSecret = encryptText(config.SECRET_KEY, 'authenticator secret', secret);
  const { rowCount } = await db
    .insert(authenticators)
    .values({ userId: actor.id, encryptedSecret })
    .onConflictDoUpdate({
      target: authenticators.userId,
      set: { encryptedSecret },
      setWhere: eq(authenticators.isConfirmed, false),
    });
  if (rowCount === 0)
    throw new ProblemError({ code: 'already_enrolled', detail: `user ${actor.id} has an authenticator` });
  const uri = totp.toString();
  const qrCode = generateQrCode(uri);
  return { secret, uri, qrCode: { size: qrCode.size, path: toSvgPath(qrCode) } };
}

/** Returns the actor's new recovery codes. Only their hashes are stored. */
export async function replaceRecoveryCodes(tx: UserTransaction): Promise<string[]> {
  const codes = range(RECOVERY_CODE_COUNT).map(() =>
    String(randomInt(10 ** RECOVERY_CODE_LENGTH)).padStart(RECOVERY_CODE_LENGTH, '0'),
  );
  const recoveryCodeHashes = await Promise.all(codes.map(hashPassword));
  await tx.db
    .update(authenticators)
    .set({ recoveryCodeHashes })
    .where(eq(authenticators.userId, tx.actor.id));
  tx.recordChange('user', tx.actor.id);
  return codes.map((code) => code.replace(/\d{4}\B/g, '$&-'));
}

/** Returns the recovery codes. The actor's other sessions end, since they were opened without a code. */
export async function confirmEnrollment(
  tx: UserTransaction,
  { config, sessionId }: RequestContext,
  code: string,
): Promise<string[]> {
  const isOwnRow = eq(authenticators.userId, tx.actor.id);
  const [row] = await tx.db.select().from(authenticators).where(isOwnRow).for('update');
  if (row?.isConfirmed)
    throw new ProblemError({ code: 'already_enrolled', detail: `user ${tx.actor.id} has an authenticator` });
  const lastUsedStep = row ? findTimeStep(config.SECRET_KEY, row.encryptedSecret, code) : null;
  if (lastUsedStep === null) throw createInputError([incorrectCodeError]);
  await tx.db.update(authenticators).set({ isConfirmed: true, lastUsedStep }).where(isOwnRow);
  await deleteUserSessions(tx, tx.actor.id, { exceptSessionId: sessionId });
  await recordAuditEntry(tx, 'authenticator_added', tx.actor);
  return replaceRecoveryCodes(tx);
}

export async function removeAuthenticator(
  tx: AuditedTransaction,
  user: User,
  exceptSessionId?: string,
): Promise<void> {
  const [row] = await tx.db.delete(authenticators).where(eq(authenticators.userId, user.id)).returning();
  if (!row?.isConfirmed) return;
  await deleteUserSessions(tx, user.id, { exceptSessionId });
  await recordAuditEntry(tx, 'authenticator_removed', user);
}
