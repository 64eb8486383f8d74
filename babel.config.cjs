const { readFileSync } = require('node:fs');

/** Matches an index that has a line such as `export { default as View } from './View'`. */
function hasDefaultReexports(filePath) {
  return (
    /node_modules.*[/\\]index\.js$/.test(filePath) &&
    /^export \{ default as \w+ \} from/m.test(readFileSync(filePath, 'utf8'))
  );
}

const lazyWebImports = { web: { disableImportExportTransform: false, lazyImports: () => true } };

module.exports = {
  presets: ['babel-preset-expo'],
  // Rewrites imports so that only the Paper components in use are bundled.
  env: { production: { plugins: ['react-native-paper/babel'] } },
  overrides: [
    // Metro does not inline a default import, so such an index would evaluate its whole library at once.
    { test: hasDefaultReexports, env: { production: { presets: [['babel-preset-expo', lazyWebImports]] } } },
  ],
};
