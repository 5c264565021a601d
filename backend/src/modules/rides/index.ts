import type { Module, Platform } from '../../platform';
import type { Notify } from '../notifications';

export const createRides = (_platform: Platform, _uses: { notify: Notify }): Module => ({
  endpoints: [],
});
