import { privacyRoutes as routes } from '@citylife/contract/privacy';
import { postNews } from '../../news';
import { after, EACH_THEIR_OWN, route } from '../table';

export const privacy = [
  route(
    routes.download,
    EACH_THEIR_OWN,
    after(({ owner }) => postNews(owner)),
  ),
  route(routes.deleteAccount, EACH_THEIR_OWN),
];
