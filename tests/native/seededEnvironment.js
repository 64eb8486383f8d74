import { resolve } from 'node:path';

import { require as requireTypeScript } from 'tsx/cjs/api';

import MemoryApiEnvironment from './environment.js';

export default class SeededApiEnvironment extends MemoryApiEnvironment {
  startApi() {
    return requireTypeScript('./tests/native/seededApi.ts', resolve('package.json')).startSeededApi();
  }
}
