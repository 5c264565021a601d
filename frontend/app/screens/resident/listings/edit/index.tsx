import { listingInputSchema, listingRoutes } from '@citylife/contract/listings';
import { Gone } from '../../../../components/States';
import {
  CategoryField,
  DetailFields,
  LISTING_READS,
  ListingPhotosField,
  listingText as t,
  PriceField,
  ReachFields,
  toInput,
  valuesOf,
  type ListingValues,
} from '../../../../features/listings';
import { useRoute } from '../../../../hooks/useRoute';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useMe } from '../../../../hooks/useStore';
import { write } from '../../../../hooks/writes';
import { common } from '../../../../i18n/common';
import { FormScreen } from '../../../../layout/FormScreen';
import { PendingScreen, Screen } from '../../../../layout/Screen';
import { goBack, type ScreenProps } from '../../../../services/navigation';
import { toast } from '../../../../services/toast';

function EditForm({ id, values }: { id: string; values: ListingValues }) {
  const form = useSchemaForm(listingInputSchema, values, toInput);
  const save = form.submit(async (body) => {
    await write(listingRoutes.edit, { params: { id }, body }, LISTING_READS);
    toast(common('saved'));
    goBack();
  });
  return (
    <FormScreen
      title={t('editTitle')}
      form={form}
      submit={{ label: common('save'), onPress: save }}
    >
      <ListingPhotosField form={form} />
      <PriceField form={form} />
      <DetailFields form={form} />
      <CategoryField form={form} />
      <ReachFields form={form} />
    </FormScreen>
  );
}

export default function EditListingScreen({ route }: ScreenProps<'EditListing'>) {
  const { id } = route.params;
  const me = useMe();
  const listing = useRoute(listingRoutes.detail, { params: { id } });
  if (!listing.data) return <PendingScreen title={t('editTitle')} of={listing} />;
  if (listing.data.ownerId !== me?.id) {
    return (
      <Screen title={t('editTitle')}>
        <Gone />
      </Screen>
    );
  }
  // Saving a stale copy would undo a later edit, so the form starts again if a newer one comes.
  const values = valuesOf(listing.data);
  return <EditForm key={JSON.stringify(values)} id={id} values={values} />;
}
