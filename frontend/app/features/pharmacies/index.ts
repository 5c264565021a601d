export { RotaWarning, useRotaGap } from './RotaWarning';
export { statusText, unpublishedText } from './status';
export { pharmacyText } from './texts';
export { TonightCard } from './TonightCard';
export { useDuties, type Duties } from './useDuties';
