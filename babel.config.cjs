module.exports = {
  presets: ['babel-preset-expo'],
  // Rewrites imports so that only the Paper components in use are bundled.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
