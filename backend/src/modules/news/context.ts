import type { Platform } from '../../platform';
import type { Alerts } from './alerts';
import type { Broadcasts } from './broadcasts';

export interface NewsContext extends Pick<Platform, 'db' | 'now' | 'limits' | 'realtime'> {
  alerts: Alerts;
  broadcasts: Broadcasts;
}
