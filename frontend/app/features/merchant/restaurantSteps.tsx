import {
  MAX_ABOUT_LENGTH,
  MAX_RESTAURANT_PHOTOS,
  type RestaurantInput,
} from '@citylife/contract/restaurants';
import { MoneyField, PhotosField, TextField } from '../../components/form';
import type { Form } from '../../hooks/useSchemaForm';
import { common } from '../../i18n/common';
import type { FormStep } from '../../layout/FormScreen';
import { NeighbourhoodField } from '../town';
import { merchantText as t } from './texts';

/** A restaurant's fields: one step at a time to apply, and on one page to edit. */
export const restaurantSteps = (form: Form<RestaurantInput>): FormStep<RestaurantInput>[] => [
  {
    title: t('nameStep'),
    hint: t('nameStepHint'),
    fields: ['name'],
    content: <TextField form={form} name="name" label={t('name')} autoCapitalize="words" />,
  },
  {
    title: t('contactStep'),
    fields: ['neighbourhoodId', 'phone'],
    content: (
      <>
        <NeighbourhoodField form={form} name="neighbourhoodId" />
        <TextField
          form={form}
          name="phone"
          label={t('phone')}
          hint={t('phoneHint')}
          inputMode="tel"
        />
      </>
    ),
  },
  {
    title: t('deliveryStep'),
    fields: ['minOrder', 'deliveryFee'],
    content: (
      <>
        <MoneyField form={form} name="minOrder" label={t('minOrder')} hint={t('zeroHint')} />
        <MoneyField form={form} name="deliveryFee" label={t('deliveryFee')} hint={t('zeroHint')} />
      </>
    ),
  },
  {
    title: t('pageStep'),
    hint: t('pageStepHint'),
    fields: ['about', 'photoKeys'],
    content: (
      <>
        <TextField form={form} name="about" label={t('about')} limit={MAX_ABOUT_LENGTH} multiline />
        <PhotosField
          form={form}
          name="photoKeys"
          label={common('photos')}
          most={MAX_RESTAURANT_PHOTOS}
        />
      </>
    ),
  },
];
