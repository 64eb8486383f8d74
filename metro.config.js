import { getDefaultConfig } from 'expo/metro-config.js';

import appConfig from './app.config.js';

export function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('wasm');
  config.watchFolders = [import.meta.dirname];
  // The web build inlines the app config into expo-constants, and Metro's cache key does not cover it.
  config.cacheVersion = JSON.stringify([appConfig.version, appConfig.extra]);
  return config;
}

export default createMetroConfig(import.meta.dirname);
