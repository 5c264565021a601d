/** Set when the phone app is built. The default reaches a local server through `adb reverse`. */
export const SERVER_URL = (process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:3000').replace(
  /\/$/,
  '',
);
