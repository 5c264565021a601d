module.exports = {
  presets: ['babel-preset-expo'],
  // Rewrites Paper's imports, so that only the parts that we use are bundled.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
