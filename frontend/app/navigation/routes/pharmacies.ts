import type { ScreenEntry } from '../screenEntry';

export const pharmaciesScreens: ScreenEntry[] = [];
