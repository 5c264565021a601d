import { commonScreens } from './common';
import { foodScreens } from './food';
import { listingsScreens } from './listings';
import { moderationScreens } from './moderation';
import { newsScreens } from './news';
import { pharmaciesScreens } from './pharmacies';
import { ridesScreens } from './rides';
import { townSetupScreens } from './townSetup';
import { tradesScreens } from './trades';

export const SCREENS = [
  ...commonScreens,
  ...newsScreens,
  ...moderationScreens,
  ...townSetupScreens,
  ...pharmaciesScreens,
  ...foodScreens,
  ...tradesScreens,
  ...ridesScreens,
  ...listingsScreens,
];
