import type { Module, Platform, WebApp } from '../../platform';

export const createListings = (_platform: Platform, _uses: { webApp: WebApp }): Module => ({
  endpoints: [],
});
