import { lazy } from 'react';
import { screen } from '../screenEntry';

declare global {
  interface ScreenParams {
    Trades: undefined;
    Tradesperson: { id: string };
    ReviewTradesperson: { id: string };
    MyTrade: undefined;
    EditTrade: undefined;
  }
}

// Every resident may open their own trade: the role comes later, with an editor's approval.
export const tradesScreens = [
  screen(
    'Trades',
    'trades',
    lazy(() => import('../../screens/resident/trades/search')),
  ),
  screen(
    'Tradesperson',
    'trades/:id',
    lazy(() => import('../../screens/resident/trades/profile')),
  ),
  screen(
    'ReviewTradesperson',
    'trades/:id/review',
    lazy(() => import('../../screens/resident/trades/review')),
    'resident',
  ),
  screen(
    'MyTrade',
    'my-trade',
    lazy(() => import('../../screens/tradesperson/myTrade')),
    'resident',
  ),
  screen(
    'EditTrade',
    'my-trade/edit',
    lazy(() => import('../../screens/tradesperson/editTrade')),
    'resident',
  ),
];
