import type { AuthProblemCode } from '@/domain/auth/problems';

import type { ProblemMessages } from './problemMessages';

export const authMessages: ProblemMessages<AuthProblemCode> = {
  unauthenticated: 'Your session has expired. Sign in again.',
  invalid_credentials: 'Invalid credentials',
  code_required: 'Enter the code from your authenticator app.',
  password_expired: 'That temporary password has expired. Ask your manager for a new one.',
  reauthentication_required: 'Confirm your password to do this.',
  account_disabled: 'Account disabled',
  deactivated: 'Account disabled',
  permission_denied: "Your role doesn't allow this.",
  password_change_required: 'Choose your own password to carry on.',
  enrollment_required: 'Set up your sign-in code to carry on.',
  already_enrolled: 'Your sign-in code is already set up.',
  own_credentials: 'Change your own password and code in Password and security.',
  last_manager: 'The company needs at least one active manager.',
};
