export const importProblemStatuses = {
  unsupported_connection_type: 409,
  credentials_unreadable: 409,
  source_edit_blocked: 409,
  connection_failed: 422,
  unusable_file: 422,
  unusable_order: 422,
} as const;
export type ImportProblemCode = keyof typeof importProblemStatuses;
