// For the refusals' Turkish, which is needed even where no text is asked for.
import './texts';

import { dutyRoutes } from '@citylife/contract/duty';
import { rotaRoutes } from '@citylife/contract/rota';

export { rotaText } from './texts';

/** The lists that a change to a duty or a pharmacy makes stale. */
export const ROTA_LISTS = [dutyRoutes.week, rotaRoutes.month, rotaRoutes.pharmacies];
