import { getLocales } from 'expo-localization';

export const isDeviceEnglish = () => getLocales()[0]?.languageCode === 'en';
