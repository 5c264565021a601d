import type { Module, Platform } from '../../platform';
import type { Profiles } from '../accounts';

export const createMerchantPages = (
  _platform: Platform,
  _uses: { profiles: Profiles },
): Module => ({ endpoints: [] });
