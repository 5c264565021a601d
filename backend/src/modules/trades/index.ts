import type { Module, Platform } from '../../platform';
import type { Profiles } from '../accounts';
import type { Notify } from '../notifications';

export const createTrades = (
  _platform: Platform,
  _uses: { notify: Notify; profiles: Profiles },
): Module => ({ endpoints: [] });
