import type { ScreenEntry } from '../screenEntry';

export const ridesScreens: ScreenEntry[] = [];
