export const TonightCard = () => null;
