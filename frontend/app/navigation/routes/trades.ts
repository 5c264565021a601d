import type { ScreenEntry } from '../screenEntry';

export const tradesScreens: ScreenEntry[] = [];
