import type { AuthProblemCode } from '@/domain/auth/problems';

import type { ProblemMessages } from './problemMessages';

export const authMessages: ProblemMessages<AuthProblemCode> = {
  unauthenticated: 'Your session has expired. Sign in again.',
  invalid_credentials: 'Invalid credentials',
  code_required: 'Enter the code from your authenticator app.',
  account_disabled: 'Account disabled',
  deactivated: 'Account disabled',
  permission_denied: "Your role doesn't allow this.",
  last_manager: 'The company needs at least one active manager.',
};
