// On the web, expo-localization first loads the browser's number formats, which slows the start.
export const isDeviceEnglish = () => /^en\b/.test(navigator.language);
