module.exports = {
  presets: ['babel-preset-expo'],
  // Rewrites imports from react-native-paper to single modules, which keeps the rest out of the bundle.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
