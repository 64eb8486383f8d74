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
    // React's development build captures a stack trace for each element, and Jest raises the limit to 100 frames.
    this.global.Error.stackTraceLimit = 10;
    this.api = await this.startApi();
    this.global.testApi = this.api;
  }

  async startApi() {
    const { startMemoryApi } = requireTypeScript(
      './dev/standIns/memoryApi/index.ts',
      resolve('package.json'),
    );
    return { ...(await startMemoryApi(PASSWORD)), password: PASSWORD };
  }

  async teardown() {
    await this.api?.close();
    await super.teardown();
  }
}
