import {
  getMissingAccessFields,
  type ConnectionAccess,
  type ConnectionType,
} from '@/domain/imports/connections';
import { decryptText, encryptText } from '@/server/encryption';
import { createInputError, ProblemError } from '@/server/http/problems';

import type { ConnectionRow } from './tables';

type AccessColumns = Pick<ConnectionRow, 'url' | 'hasCredentials' | 'encryptedAccess'>;

export function encryptAccess(secretKey: string, access: ConnectionAccess): AccessColumns {
  if (!access.url) return { url: null, hasCredentials: false, encryptedAccess: null };
  const { origin, pathname } = new URL(access.url);
  return {
    url: pathname === '/' ? origin : origin + pathname,
    hasCredentials: Object.values(access.credentials ?? {}).some(Boolean),
    encryptedAccess: encryptText(secretKey, 'connection access', JSON.stringify(access)),
  };
}

export function decryptAccess(secretKey: string, { code, encryptedAccess }: ConnectionRow): ConnectionAccess {
  if (encryptedAccess === null) return {};
  const json = decryptText(secretKey, 'connection access', encryptedAccess);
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
