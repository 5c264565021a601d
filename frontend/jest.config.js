// These ship only as ES modules or Flow, so Babel must see them.
const UNTRANSPILED =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify|@notifee|immer|react-redux|@reduxjs';

module.exports = {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    setupFiles: ['<rootDir>/testing/nativeModules.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED})`],
  })),
};
