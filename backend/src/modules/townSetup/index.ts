import type { Module, Platform } from '../../platform';

export const createTownSetup = (_platform: Platform): Module => ({ endpoints: [] });
