import { getDefaultConfig } from 'expo/metro-config.js';

import { createAppConfig } from './app.config.js';

export function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('wasm');
  // In the web build, a module is evaluated at its first use. A phone defines its background task on import.
  config.transformer.getTransformOptions = async (_entryFiles, { dev, platform }) => ({
    transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' && !dev },
  });
  // A stack trace that includes the bundle's top level makes V8 parse all of it again, despite its code cache.
  config.serializer.getRunModuleStatement = (moduleId) => {
    const requireCall = `__r(${JSON.stringify(moduleId)})`;
    return `typeof document === 'undefined' ? ${requireCall} : queueMicrotask(() => ${requireCall});`;
  };
  config.watchFolders = [import.meta.dirname];
  // The web build inlines the app config into expo-constants, and Metro's cache key does not cover it.
  const { version, extra } = createAppConfig('.');
  config.cacheVersion = JSON.stringify([version, extra]);
  return config;
}

export default createMetroConfig(import.meta.dirname);
