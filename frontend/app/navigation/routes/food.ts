import type { ScreenEntry } from '../screenEntry';

export const foodScreens: ScreenEntry[] = [];
