import type { ScreenEntry } from '../screenEntry';

export const townSetupScreens: ScreenEntry[] = [];
