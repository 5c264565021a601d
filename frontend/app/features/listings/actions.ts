import { listingRoutes, type Listing } from '@citylife/contract/listings';
import type { ListingSection } from '@citylife/contract/listingAttrs';
import { requireAccount } from '../../hooks/requireAccount';
import { attempt } from '../../hooks/writes';
import { common } from '../../i18n/common';
import { goTo } from '../../services/navigation';
import { confirm } from '../../services/prompts';
import { toast } from '../../services/toast';
import { listingText as t } from './texts';

/** Every route whose answer a change to a listing can alter. */
export const LISTING_READS = [listingRoutes.list, listingRoutes.mine, listingRoutes.detail];

export const startListing = async (section?: ListingSection) =>
  (await requireAccount()) && goTo('AddListing', { section });

export async function markSold({ id }: Listing) {
  const body = { status: 'sold' } as const;
  if (await attempt(listingRoutes.edit, { params: { id }, body }, LISTING_READS))
    toast(t('closed'));
}

export async function renew({ id }: Listing) {
  if (await attempt(listingRoutes.renew, { params: { id } }, LISTING_READS)) toast(t('published'));
}

export async function askToDelete({ id }: Listing, onDeleted?: () => void) {
  const isSure = await confirm({
    title: t('deleteTitle'),
    message: t('deleteMessage'),
    confirmLabel: common('delete'),
    destructive: true,
  });
  if (!isSure || !(await attempt(listingRoutes.remove, { params: { id } }, LISTING_READS))) return;
  toast(t('deleted'));
  onDeleted?.();
}
