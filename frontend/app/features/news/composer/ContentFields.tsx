import { NEWS_LIMITS, NOTICE_TOPICS } from '@citylife/contract/news';
import { faAlignLeft } from '@fortawesome/free-solid-svg-icons/faAlignLeft';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '../../../components/Button';
import {
  ChipsField,
  DateTimeField,
  isUploaded,
  PhotosField,
  SelectField,
  TextField,
  ToggleField,
} from '../../../components/form';
import type { Form } from '../../../hooks/useSchemaForm';
import { useMe } from '../../../hooks/useStore';
import { common } from '../../../i18n/common';
import { useNeighbourhoodOptions } from '../../town';
import { TOPIC_ICONS } from '../ItemParts';
import { newsText as t } from '../texts';
import type { ComposerValues } from './values';

interface Props {
  form: Form<ComposerValues>;
}

function PhotoDescriptions({ form }: Props) {
  const keys = useWatch({ control: form.control, name: 'photoKeys' });
  const [isOpen, setIsOpen] = useState(() =>
    Object.values(form.getValues('photoDescriptions')).some(Boolean),
  );
  if (!keys.some(isUploaded)) return null;
  if (!isOpen)
    return (
      <Button
        compact
        look="plain"
        icon={faAlignLeft}
        label={t('describePhotos')}
        onPress={() => setIsOpen(true)}
      />
    );
  return keys.map(
    (key, position) =>
      isUploaded(key) && (
        <TextField
          key={key}
          form={form}
          name={`photoDescriptions.${key}`}
          label={t('photoDescription', { index: position + 1 })}
          limit={NEWS_LIMITS.photoDescription}
        />
      ),
  );
}

export function ContentFields({ form, isTitleFrozen }: Props & { isTitleFrozen?: boolean }) {
  return (
    <>
      <TextField
        form={form}
        name="title"
        label={t('title')}
        limit={NEWS_LIMITS.title}
        readOnly={isTitleFrozen}
        hint={isTitleFrozen ? t('pollFrozen') : undefined}
      />
      <TextField form={form} name="body" label={t('body')} limit={NEWS_LIMITS.body} multiline />
      <PhotosField
        form={form}
        name="photoKeys"
        label={common('photos')}
        most={NEWS_LIMITS.photos}
      />
      <PhotoDescriptions form={form} />
    </>
  );
}

export function PressFields({ form }: Props) {
  return (
    <>
      <TextField form={form} name="source.name" label={t('sourceName')} />
      <TextField
        form={form}
        name="source.url"
        label={t('sourceLink')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ToggleField form={form} name="breaking" label={t('isBreaking')} hint={t('isBreakingHint')} />
    </>
  );
}

export function NoticeFields({ form }: Props) {
  const own = useWatch({ control: form.control, name: 'neighbourhoodId' });
  const served = useMe()?.office?.neighbourhoodIds ?? [];
  const others = useNeighbourhoodOptions().filter(
    ({ value }) => value !== own && served.includes(value ?? ''),
  );
  const topics = NOTICE_TOPICS.map((value) => ({
    value,
    label: t(`topic.${value}`),
    icon: TOPIC_ICONS[value],
  }));
  return (
    <>
      {others.length > 0 && (
        <SelectField
          multiple
          form={form}
          name="notice.neighbourhoodIds"
          label={t('alsoIn')}
          options={others}
        />
      )}
      <ChipsField form={form} name="notice.topic" label={t('topic')} options={topics} />
      <DateTimeField optional form={form} name="notice.startsAt" label={t('startsAt')} />
      <DateTimeField
        optional
        form={form}
        name="notice.endsAt"
        label={t('endsAt')}
        hint={t('endsAtHint')}
      />
    </>
  );
}
