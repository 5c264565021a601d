export { alertText, useFreshOnOrders, useOrderAlerts, useOrderCounts } from './useOrderAlerts';
