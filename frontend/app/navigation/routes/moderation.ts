import type { ScreenEntry } from '../screenEntry';

export const moderationScreens: ScreenEntry[] = [];

declare global {
  interface ScreenParams {
    Report: { targetType: string; targetId: string };
  }
}
