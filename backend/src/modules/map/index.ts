import type { Module, Platform } from '../../platform';

export const createMap = (_platform: Platform): Module => ({ endpoints: [] });
