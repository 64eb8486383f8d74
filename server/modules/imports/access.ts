import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';

import { attempt } from 'es-toolkit';

import {
  getMissingAccessFields,
  type ConnectionAccess,
  type ConnectionType,
} from '@/domain/imports/connections';
import { createInputError, ProblemError } from '@/server/http/problems';

import type { ConnectionRow } from './tables';

const ALGORITHM = 'aes-256-gcm';
const IV_BYTES = 12;
const AUTH_TAG_BYTES = 16;

type AccessColumns = Pick<ConnectionRow, 'url' | 'hasCredentials' | 'encryptedAccess'>;

function deriveKey(secretKey: string): Buffer {
  return Buffer.from(hkdfSync('sha256', secretKey, '', 'connection access', 32));
}

export function encryptAccess(secretKey: string, access: ConnectionAccess): AccessColumns {
  if (!access.url) return { url: null, hasCredentials: false, encryptedAccess: null };
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(ALGORITHM, deriveKey(secretKey), iv);
  const bytes = Buffer.concat([
    iv,
    cipher.update(JSON.stringify(access)),
    cipher.final(),
    cipher.getAuthTag(),
  ]);
  const { origin, pathname } = new URL(access.url);
  return {
    url: pathname === '/' ? origin : origin + pathname,
    hasCredentials: Object.values(access.credentials ?? {}).some(Boolean),
    encryptedAccess: bytes.toString('base64'),
  };
}

export function decryptAccess(secretKey: string, { code, encryptedAccess }: ConnectionRow): ConnectionAccess {
  if (encryptedAccess === null) return {};
  const bytes = Buffer.from(encryptedAccess, 'base64');
  const [, json] = attempt(() => {
    const decipher = createDecipheriv(ALGORITHM, deriveKey(secretKey), bytes.subarray(0, IV_BYTES));
    decipher.setAuthTag(bytes.subarray(-AUTH_TAG_BYTES));
    return Buffer.concat([
      decipher.update(bytes.subarray(IV_BYTES, -AUTH_TAG_BYTES)),
      decipher.final(),
    ]).toString();
  });
  if (json) return JSON.parse(json) as ConnectionAccess;
  throw new ProblemError({
    code: 'credentials_unreadable',
    detail: `url and credentials of connection ${code} were encrypted with a different SECRET_KEY`,
  });
}

/**
 * Completes `changes` from `connection` and checks the result. Stored credentials never follow a URL to
 * another origin, where its owner could read them.
 */
export function resolveAccess(
  secretKey: string,
  type: ConnectionType,
  changes: ConnectionAccess,
  connection?: ConnectionRow,
): ConnectionAccess {
  if (type === 'file') return {};
  const url =
    changes.url === undefined && connection ? decryptAccess(secretKey, connection).url : changes.url;
  let { credentials } = changes;
  if (credentials === undefined && url && connection?.url && connection.hasCredentials) {
    if (new URL(url).origin !== new URL(connection.url).origin) {
      const detail = 'credentials must be supplied when the origin of url changes';
      throw createInputError([{ field: 'url', code: 'credentials_required', detail }]);
    }
    ({ credentials } = decryptAccess(secretKey, connection));
  }
  const missingFields = getMissingAccessFields(type, { url, credentials });
  if (missingFields.length === 0) return { url, credentials };
  throw createInputError(
    missingFields.map((field) => ({ field, code: 'required', detail: `required for type ${type}` })),
  );
}
