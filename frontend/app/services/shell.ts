import * as SplashScreen from 'expo-splash-screen';
import type { Language } from '../i18n';

void SplashScreen.preventAutoHideAsync();

/** Called once the first screen is drawn. */
export const onAppShown = (_language: Language) => SplashScreen.hide();
