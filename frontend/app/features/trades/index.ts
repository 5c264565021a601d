// For the refusals' Turkish, which is needed even where no text is asked for.
import './texts';

export { tradeText } from './texts';
export { TRADE_VIEWS, tradeOptions, useLiveTrades } from './trades';
export { TradespersonSummary } from './TradespersonSummary';
