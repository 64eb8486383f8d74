import { z } from 'zod';

import { defineEndpoints } from '@/domain/api/endpoint';

import {
  accountSecuritySchema,
  changePasswordSchema,
  codeProofSchema,
  endSessionsSchema,
  enrollmentSchema,
  fullProofSchema,
  passwordProofSchema,
  reauthenticationSchema,
  recoveryCodesSchema,
} from './accountSchemas';
import { sessionSchema } from './schemas';

const accountWrite = { method: 'POST', permission: 'account.use', hasSecret: true } as const;

export const accountEndpoints = defineEndpoints({
  getAccountSecurity: {
    method: 'GET',
    path: '/auth/security',
    summary: "Get the user's authenticator status and sessions",
    permission: 'account.use',
    response: accountSecuritySchema,
    entityTypes: ['user', 'company'],
  },
  changePassword: {
    ...accountWrite,
    path: '/auth/password',
    summary: "Change the user's password, end their other sessions and issue a new token",
    body: changePasswordSchema,
    response: sessionSchema,
  },
  reauthenticateSession: {
    ...accountWrite,
    path: '/auth/reauthenticate',
    summary: 'Issue a new token that counts as a recent sign-in; sign out with the previous one',
    body: reauthenticationSchema,
    response: sessionSchema,
  },
  endOwnSessions: {
    ...accountWrite,
    path: '/auth/sessions/end',
    summary: "End one or all of the user's other sessions",
    body: endSessionsSchema,
    response: z.object({}),
  },
  startEnrollment: {
    ...accountWrite,
    path: '/auth/authenticator',
    summary: 'Create a TOTP secret, which has no effect until it is confirmed',
    body: passwordProofSchema,
    response: enrollmentSchema,
  },
  confirmEnrollment: {
    ...accountWrite,
    path: '/auth/authenticator/confirm',
    summary: "Confirm the TOTP secret with a code, and end the user's other sessions",
    body: codeProofSchema,
    response: recoveryCodesSchema,
  },
  removeOwnAuthenticator: {
    ...accountWrite,
    path: '/auth/authenticator/remove',
    summary: "Remove the user's authenticator and end their other sessions",
    body: fullProofSchema,
    response: z.object({}),
  },
  replaceRecoveryCodes: {
    ...accountWrite,
    path: '/auth/recovery-codes',
    summary: "Replace the user's recovery codes",
    body: fullProofSchema,
    response: recoveryCodesSchema,
  },
});
