// For the refusals' Turkish, which is needed even where no text is asked for.
import './texts';

import { merchantPageRoutes as routes } from '@citylife/contract/merchantPages';

export { ShopBrowser } from './ShopBrowser';
export { ShopProfile } from './ShopProfile';
export { shopText } from './texts';

/** Every route whose answer a change to a merchant page can alter. */
export const SHOP_READS = [routes.list, routes.mine, routes.detail];
