export const currentPasswordProps = {
  label: 'Current password',
  secureTextEntry: true,
  autoComplete: 'current-password',
} as const;

export const newPasswordProps = {
  label: 'New password',
  hint: 'At least 8 characters. A few unrelated words work well.',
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
