import type { Module, Platform } from '../../platform';

export const createReviews = (_platform: Platform): Module => ({ endpoints: [] });
