import { reviewRoutes } from '@citylife/contract/reviews';
import { tradeRoutes, TRADES, type Trade } from '@citylife/contract/trades';
import type { Option } from '../../components/Chips';
import { useRefreshOnTopic } from '../../hooks/useRefreshOnTopic';
import { tradeName } from './texts';

/** Everything that shows a profile, its jobs or its reviews, to reload after a write. */
export const TRADE_VIEWS = [
  tradeRoutes.search,
  tradeRoutes.detail,
  tradeRoutes.mine,
  tradeRoutes.myJobs,
  reviewRoutes.list,
];

/** An editor's decision arrives on the `account` topic. */
export const useLiveTrades = () => useRefreshOnTopic(['job', 'account'], TRADE_VIEWS);

export const tradeOptions = (): Option<Trade>[] =>
  TRADES.map((value) => ({ value, label: tradeName(value) }));
