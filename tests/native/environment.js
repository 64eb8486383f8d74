import { resolve } from 'node:path';

import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { require as requireTypeScript } from 'tsx/cjs/api';

const PASSWORD = 'pallet-ramp-4471';

/** Runs the in-memory API outside the test sandbox, where React Native replaces the web globals that it needs. */
export default class MemoryApiEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    // The query cache's garbage collection timers would keep Jest from exiting.
    this.global.setTimeout = (...parameters) => setTimeout(...parameters).unref();
    const { startMemoryApi } = requireTypeScript(
      './dev/standIns/memoryApi/index.ts',
      resolve('package.json'),
    );
    this.memoryApi = await startMemoryApi(PASSWORD);
    this.global.memoryApi = { ...this.memoryApi, password: PASSWORD };
  }

  async teardown() {
    await this.memoryApi?.close();
    await super.teardown();
  }
}
