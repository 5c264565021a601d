import type { ScreenEntry } from '../screenEntry';

export const listingsScreens: ScreenEntry[] = [];
