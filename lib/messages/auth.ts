import type { AuthProblemCode } from '@/domain/auth/problems';

import type { ProblemMessages } from './problemMessages';

export const authMessages: ProblemMessages<AuthProblemCode> = {
  unauthenticated: 'Your session has expired. Sign in again.',
  invalid_credentials: 'Invalid credentials',
  code_required: 'Enter the code from your authenticator app.',
  account_disabled: 'Account disabled',
  deactivated: 'Account disabled',
  permission_denied: "Your role doesn't allow this.",
  enrollment_required: 'Set up your sign-in code to carry on.',
  already_enrolled: 'Your sign-in code is already set up.',
  own_credentials: 'Change your own password and code in Password and security.',
  last_manager: 'The company needs at least one active manager.',
};
