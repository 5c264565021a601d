import type { Platform } from '../../platform';
import type { Profiles } from '../accounts';
import type { Notify } from '../notifications';

export interface ModerationContext extends Platform {
  notify: Notify;
  profiles: Profiles;
}
