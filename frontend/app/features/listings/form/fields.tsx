import { attrsFor, CONDITIONS, DEAL_TYPES, type AttrName } from '@citylife/contract/listingAttrs';
import { LISTING_LIMITS } from '@citylife/contract/listings';
import { formatPhone } from '@citylife/contract/phone';
import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { Fragment, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import {
  ChipsField,
  MoneyField,
  NumberField,
  PhotosField,
  TextField,
} from '../../../components/form';
import { Note } from '../../../components/Tag';
import type { Form } from '../../../hooks/useSchemaForm';
import { useMe } from '../../../hooks/useStore';
import { common } from '../../../i18n/common';
import { NeighbourhoodField } from '../../town';
import { categoryOptions, optionsOf, priceLabel, ROOM_OPTIONS } from '../labels';
import { listingText as t } from '../texts';
import type { ListingValues } from './values';

interface Props {
  form: Form<ListingValues>;
}

export function CategoryField({ form }: Props) {
  const section = useWatch({ control: form.control, name: 'section' });
  return (
    <ChipsField
      form={form}
      name="category"
      label={t('category')}
      options={categoryOptions(section)}
    />
  );
}

/** The title, the section's own attributes and the description. */
export function DetailFields({ form }: Props) {
  const [section, category] = useWatch({ control: form.control, name: ['section', 'category'] });
  const field = (attr: AttrName) => ({ form, name: `attrs.${attr}` as const, label: t(attr) });
  const attrFields: Record<AttrName, ReactNode> = {
    dealType: <ChipsField {...field('dealType')} options={optionsOf(DEAL_TYPES)} />,
    rooms: <ChipsField optional {...field('rooms')} options={ROOM_OPTIONS} />,
    m2: <NumberField {...field('m2')} />,
    make: <TextField {...field('make')} placeholder={t('makeExample')} autoCapitalize="words" />,
    year: <NumberField {...field('year')} />,
    km: <NumberField {...field('km')} />,
    condition: <ChipsField optional {...field('condition')} options={optionsOf(CONDITIONS)} />,
  };
  return (
    <>
      <TextField form={form} name="title" label={t('title')} limit={LISTING_LIMITS.title} />
      {attrsFor(section, category).map((name) => (
        <Fragment key={name}>{attrFields[name]}</Fragment>
      ))}
      <TextField
        multiline
        form={form}
        name="description"
        label={t('description')}
        limit={LISTING_LIMITS.description}
      />
    </>
  );
}

export const ListingPhotosField = ({ form }: Props) => (
  <PhotosField
    form={form}
    name="photoKeys"
    label={common('photos')}
    hint={t('photosHint')}
    most={LISTING_LIMITS.photos}
  />
);

export function PriceField({ form }: Props) {
  const [section, dealType] = useWatch({
    control: form.control,
    name: ['section', 'attrs.dealType'],
  });
  return (
    <MoneyField
      form={form}
      name="price"
      label={priceLabel(section, dealType)}
      hint={t('priceHint')}
    />
  );
}

/** Where it is, and who will get the seller's number. */
export function ReachFields({ form }: Props) {
  const phone = formatPhone(useMe()?.phone ?? '');
  const neighbourhoodId = useWatch({ control: form.control, name: 'neighbourhoodId' });
  return (
    <>
      <NeighbourhoodField form={form} name="neighbourhoodId" noneLabel={t('surroundings')} />
      {neighbourhoodId === null && (
        <TextField form={form} name="place" label={t('place')} hint={t('placeHint')} />
      )}
      <Note tint="info" icon={faPhone} label={t('phoneNotice', { phone })} />
    </>
  );
}
