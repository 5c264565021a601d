import { LISTING_SECTIONS, type ListingSection } from '@citylife/contract/listingAttrs';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { IconButton } from '../../../../components/Button';
import { Chips } from '../../../../components/Chips';
import { Field } from '../../../../components/form';
import { Note } from '../../../../components/Tag';
import {
  CategoryField,
  DetailFields,
  ListingPhotosField,
  listingText as t,
  PriceField,
  ReachFields,
  SECTION_ICONS,
  type ListingValues,
} from '../../../../features/listings';
import type { Form } from '../../../../hooks/useSchemaForm';
import { common } from '../../../../i18n/common';
import { StepFormScreen, type FormStep } from '../../../../layout/FormScreen';
import type { ScreenProps } from '../../../../services/navigation';
import { confirm } from '../../../../services/prompts';
import { useNewListing } from './useNewListing';

function SectionField({ form }: { form: Form<ListingValues> }) {
  const section = useWatch({ control: form.control, name: 'section' });
  function choose(next: ListingSection) {
    if (next !== section) form.setValue('category', null);
    form.setValue('section', next);
  }
  const options = LISTING_SECTIONS.map((value) => ({
    value,
    label: t(value),
    icon: SECTION_ICONS[value],
  }));
  return (
    <Field label={t('section')}>
      <Chips label={t('section')} options={options} value={section} onChange={choose} />
    </Field>
  );
}

function Steps({ section, onDiscarded }: { section: ListingSection; onDiscarded(): void }) {
  const { form, submit, discard, hasDraft, isResumed } = useNewListing(section, onDiscarded);

  async function askToDiscard() {
    const title = `${t('discardDraft')}?`;
    if (await confirm({ title, confirmLabel: common('delete'), destructive: true })) discard();
  }

  const steps: FormStep<ListingValues>[] = [
    {
      title: t('stepKind'),
      fields: ['category'],
      content: (
        <>
          {isResumed && <Note tint="info" icon={faPen} label={t('draftResumed')} />}
          <SectionField form={form} />
          <CategoryField form={form} />
        </>
      ),
    },
    {
      title: t('stepDetails'),
      fields: ['title', 'attrs', 'description'],
      content: <DetailFields form={form} />,
    },
    { title: t('stepPhotos'), fields: ['photoKeys'], content: <ListingPhotosField form={form} /> },
    {
      title: t('stepOffer'),
      fields: ['price', 'neighbourhoodId', 'place'],
      content: (
        <>
          <PriceField form={form} />
          <ReachFields form={form} />
        </>
      ),
    },
  ];
  const actions = hasDraft && (
    <IconButton
      icon={faTrash}
      size={16}
      colour="secondary"
      label={t('discardDraft')}
      onPress={askToDiscard}
    />
  );
  return (
    <StepFormScreen
      keepsDraft
      title={t('add')}
      actions={actions}
      form={form}
      steps={steps}
      submit={{ label: t('publish'), onPress: submit }}
    />
  );
}

export default function AddListingScreen({ route }: ScreenProps<'AddListing'>) {
  // A discarded draft starts the whole form again, from its first step.
  const [round, setRound] = useState(0);
  const section = LISTING_SECTIONS.find((name) => name === route.params?.section) ?? 'secondhand';
  return <Steps key={round} section={section} onDiscarded={() => setRound(round + 1)} />;
}
