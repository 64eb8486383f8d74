import { tsImport } from 'tsx/esm/api';

import MemoryApiEnvironment from './environment.js';

export default class SeededApiEnvironment extends MemoryApiEnvironment {
  async startApi() {
    const { startSeededApi } = await tsImport('./seededApi.ts', import.meta.url);
    return startSeededApi();
  }
}
