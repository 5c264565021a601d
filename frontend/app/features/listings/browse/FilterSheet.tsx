import {
  attrsFor,
  CONDITIONS,
  DEAL_TYPES,
  type AttrName,
  type ListingSection,
} from '@citylife/contract/listingAttrs';
import { listingFilterSchema } from '@citylife/contract/listings';
import { Fragment, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '../../../components/Button';
import type { Option } from '../../../components/Chips';
import {
  ChipsField,
  Field,
  MoneyField,
  NumberField,
  SelectField,
  TextField,
} from '../../../components/form';
import { Sheet } from '../../../components/Sheet';
import { Column, Row } from '../../../components/Stack';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { common } from '../../../i18n/common';
import { useNeighbourhoodOptions } from '../../town';
import { categoryOptions, optionsOf, priceLabel, ROOM_OPTIONS } from '../labels';
import { listingText as t } from '../texts';
import { SURROUNDINGS, toQuery, type FilterName, type Filters } from './filters';

const POSTED_WITHIN_DAYS = [1, 3, 7, 14];

interface Props {
  section: ListingSection;
  filters: Filters;
  onChange(filters: Filters): void;
  onClose(): void;
}

export function FilterSheet({ section, filters, onChange, onClose }: Props) {
  const form = useSchemaForm(
    listingFilterSchema,
    { category: null, neighbourhoodId: null, ...filters },
    (values: Filters) => toQuery(section, values),
  );
  const category = useWatch({ control: form.control, name: 'category' });
  const all = { value: null, label: common('all') };
  const places = [
    all,
    { value: SURROUNDINGS, label: t('surroundings') },
    ...useNeighbourhoodOptions(),
  ];
  const ages = POSTED_WITHIN_DAYS.map((count) => ({
    value: count,
    label: count === 1 ? t('lastDay') : t('lastDays', { count }),
  }));

  function apply(next: Filters) {
    onChange(next);
    onClose();
  }

  const chips = (name: FilterName, label: string, options: Option<string | number>[]) => (
    <ChipsField optional form={form} name={name} label={label} options={options} />
  );
  const range = (label: string, names: [FilterName, FilterName], Input = NumberField) => (
    <Field label={label}>
      <Row top>
        {names.map((name, index) => {
          const end = t(index === 0 ? 'least' : 'most');
          return (
            <Column key={name} fill>
              <Input
                hideLabel
                form={form}
                name={name}
                label={`${label}: ${end}`}
                placeholder={end}
              />
            </Column>
          );
        })}
      </Row>
    </Field>
  );
  const attrFields: Record<AttrName, ReactNode> = {
    dealType: chips('dealType', t('dealType'), optionsOf(DEAL_TYPES)),
    rooms: chips('rooms', t('rooms'), ROOM_OPTIONS),
    m2: range(t('m2'), ['minM2', 'maxM2']),
    make: <TextField form={form} name="make" label={t('make')} placeholder={t('makeExample')} />,
    year: range(t('year'), ['minYear', 'maxYear']),
    km: range(t('km'), ['minKm', 'maxKm']),
    condition: chips('condition', t('condition'), optionsOf(CONDITIONS)),
  };

  const footer = (
    <Row wrap>
      <Button compact look="outlined" label={common('clear')} onPress={() => apply({})} />
      <Button
        compact
        grow
        label={t('showResults')}
        onPress={form.submit(async () => apply(form.getValues()))}
      />
    </Row>
  );
  return (
    <Sheet title={t('filters')} onClose={onClose} footer={footer}>
      <SelectField
        form={form}
        name="category"
        label={t('category')}
        options={[all, ...categoryOptions(section)]}
      />
      {range(priceLabel(section), ['minPrice', 'maxPrice'], MoneyField)}
      <SelectField
        form={form}
        name="neighbourhoodId"
        label={common('neighbourhood')}
        options={places}
      />
      {attrsFor(section, category?.toString()).map((name) => (
        <Fragment key={name}>{attrFields[name]}</Fragment>
      ))}
      {chips('postedWithinDays', t('postedWithin'), ages)}
    </Sheet>
  );
}
