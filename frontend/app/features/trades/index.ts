export { tradeText } from './texts';
export { TRADE_VIEWS, tradeOptions, useLiveTrades } from './trades';
export { TradespersonSummary } from './TradespersonSummary';
