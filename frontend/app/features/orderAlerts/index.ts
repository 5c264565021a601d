export const useOrderAlerts = () => undefined;
