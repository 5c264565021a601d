import { listingRoutes as routes } from '@citylife/contract/listings';
import { postListing } from '../../listings';
import { reportByMany } from '../../reports';
import {
  about,
  after,
  ANYONE,
  changing,
  EACH_THEIR_OWN,
  OWNER,
  OWNER_OR_EDITOR,
  route,
  sending,
  SIGNED_IN,
  type Scene,
} from '../table';

const listing = ({ owner }: Scene) => postListing(owner);

async function hidden(scene: Scene) {
  const { id } = await listing(scene);
  await reportByMany(scene.town, 'listing', id);
  return { id };
}

export const listings = [
  route(routes.list, ANYONE, after(listing)),
  route(routes.mine, EACH_THEIR_OWN, after(listing)),
  route(routes.detail, ANYONE, about(listing)),
  route(routes.detail, OWNER_OR_EDITOR, about(hidden)),
  route(
    routes.add,
    SIGNED_IN,
    sending({
      section: 'secondhand',
      category: 'furniture',
      title: 'Masa',
      neighbourhoodId: 'fatih',
    }),
  ),
  route(routes.edit, OWNER, changing(listing, { price: 100 })),
  route(routes.renew, OWNER, about(listing)),
  route(routes.remove, OWNER, about(listing)),
  route(routes.contact, { ...SIGNED_IN, showsPhoneTo: ['stranger', 'editor'] }, about(listing)),
];
