import type { Row } from '../table';
import { accounts } from './accounts';
import { food, orders } from './food';
import { listings } from './listings';
import { map } from './map';
import { media } from './media';
import { merchantPages } from './merchantPages';
import { moderation } from './moderation';
import { news } from './news';
import { notifications } from './notifications';
import { officials } from './officials';
import { pharmacies } from './pharmacies';
import { privacy } from './privacy';
import { reviews } from './reviews';
import { rides } from './rides';
import { stories } from './stories';
import { town } from './town';
import { trades } from './trades';

/** Who may call each route and join each room, by module. */
export const ROWS: Record<string, Row[]> = {
  accounts,
  food,
  listings,
  map,
  media,
  merchantPages,
  moderation,
  news,
  notifications,
  officials,
  orders,
  pharmacies,
  privacy,
  reviews,
  rides,
  stories,
  town,
  trades,
};
