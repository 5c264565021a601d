import type { Migrations } from '../platform';
import { foundation } from './001-foundation';
import { news } from './002-news';
import { moderation } from './003-moderation';
import { pharmacies } from './004-pharmacies';
import { reviews } from './005-reviews';
import { food } from './006-food';
import { trades } from './007-trades';
import { rides } from './008-rides';
import { listings } from './009-listings';

/** Run in the order of their names. Once released, a migration never changes. */
export const migrations: Migrations = {
  '001-foundation': foundation,
  '002-news': news,
  '003-moderation': moderation,
  '004-pharmacies': pharmacies,
  '005-reviews': reviews,
  '006-food': food,
  '007-trades': trades,
  '008-rides': rides,
  '009-listings': listings,
};
