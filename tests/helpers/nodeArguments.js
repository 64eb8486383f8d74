/**
 * V8 flags for the test runners' workers. By default, they spend a quarter of their CPU time in background
 * threads, collecting a small heap and optimising code that they soon stop running.
 */
export const NODE_ARGUMENTS = [
  '--min-semi-space-size=32',
  '--max-semi-space-size=32',
  '--initial-old-space-size=512',
  '--single-threaded-gc',
  '--no-flush-bytecode',
  // Later versions reject this flag.
  ...(process.version.startsWith('v20.') ? ['--interrupt-budget=1000000'] : []),
];
