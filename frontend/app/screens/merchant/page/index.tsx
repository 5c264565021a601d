import { formatPhone } from '@citylife/contract/phone';
import {
  restaurantInputSchema,
  restaurantRoutes,
  type Restaurant,
} from '@citylife/contract/restaurants';
import { faEye } from '@fortawesome/free-solid-svg-icons/faEye';
import { Fragment } from 'react';
import { IconButton } from '../../../components/Button';
import {
  merchantText as t,
  MyRestaurant,
  RESTAURANT_READS,
  restaurantSteps,
} from '../../../features/merchant';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { write } from '../../../hooks/writes';
import { common } from '../../../i18n/common';
import { FormScreen } from '../../../layout/FormScreen';
import { goBack, goTo } from '../../../services/navigation';
import { toast } from '../../../services/toast';

function PageForm({ restaurant }: { restaurant: Restaurant }) {
  const { id, name, about, neighbourhoodId, minOrder, deliveryFee } = restaurant;
  const form = useSchemaForm(restaurantInputSchema, {
    name,
    about,
    neighbourhoodId,
    minOrder,
    deliveryFee,
    phone: formatPhone(restaurant.phone),
    photoKeys: restaurant.photos.map(({ key }) => key),
  });
  const save = form.submit(async (body) => {
    await write(restaurantRoutes.change, { params: { id }, body }, RESTAURANT_READS);
    toast(common('saved'));
    goBack();
  });
  return (
    <FormScreen
      title={t('page')}
      form={form}
      actions={
        <IconButton icon={faEye} label={t('viewPage')} onPress={() => goTo('Restaurant', { id })} />
      }
      submit={{
        label: restaurant.status === 'rejected' ? t('applyAgain') : common('save'),
        onPress: save,
      }}
    >
      {restaurantSteps(form).map(({ title, content }) => (
        <Fragment key={title}>{content}</Fragment>
      ))}
    </FormScreen>
  );
}

export default function RestaurantEditorScreen() {
  return <MyRestaurant>{(restaurant) => <PageForm restaurant={restaurant} />}</MyRestaurant>;
}
