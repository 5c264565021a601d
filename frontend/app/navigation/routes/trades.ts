import { laterScreen } from '../screenEntry';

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
  laterScreen('Trades', 'trades'),
  laterScreen('Tradesperson', 'trades/:id'),
  laterScreen('ReviewTradesperson', 'trades/:id/review', 'resident'),
  laterScreen('MyTrade', 'my-trade', 'resident'),
  laterScreen('EditTrade', 'my-trade/edit', 'resident'),
];
