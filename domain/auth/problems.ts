export const authProblemStatuses = {
  unauthenticated: 401,
  invalid_credentials: 401,
  code_required: 401,
  password_expired: 401,
  reauthentication_required: 401,
  account_disabled: 403,
  deactivated: 403,
  permission_denied: 403,
  password_change_required: 403,
  enrollment_required: 403,
  already_enrolled: 409,
  last_manager: 409,
  own_credentials: 409,
} as const;
export type AuthProblemCode = keyof typeof authProblemStatuses;
