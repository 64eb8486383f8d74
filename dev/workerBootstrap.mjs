import { fileURLToPath } from 'node:url';

import { register } from 'tsx/esm/api';

// A worker thread does not inherit its parent's TypeScript loader.
register({ tsconfig: fileURLToPath(new URL('../server/tsconfig.json', import.meta.url)) });

const { default: executeTask } = await import('../server/workers/worker.ts');
export default executeTask;
