export const NODE_ARGUMENTS: string[];
