export const importProblemStatuses = {
  unusable_file: 422,
} as const;
export type ImportProblemCode = keyof typeof importProblemStatuses;
