import { TEMPORARY_PASSWORD_DAYS } from '@/domain/users/schemas';

export const currentPasswordProps = {
  label: 'Current password',
  icon: 'lock',
  secureTextEntry: true,
  autoComplete: 'current-password',
} as const;

export const newPasswordProps = {
  label: 'New password',
  icon: 'lock',
  hint: 'At least 8 characters. A few unrelated words work well.',
  secureTextEntry: true,
  autoComplete: 'new-password',
} as const;

export const temporaryPasswordProps = {
  label: 'Temporary password',
  hint: `At least 8 characters. They have ${TEMPORARY_PASSWORD_DAYS} days to sign in and choose their own.`,
  secureTextEntry: true,
  autoComplete: 'new-password',
} as const;

export const codeProps = {
  label: 'Code',
  icon: 'pin',
  autoComplete: 'one-time-code',
  inputMode: 'numeric',
} as const;

export const codeOrRecoveryCodeProps = {
  ...codeProps,
  hint: 'From your authenticator app, or a recovery code.',
} as const;
