import type { NewsKind } from '@citylife/contract/news';
import { faSquarePollHorizontal } from '@fortawesome/free-solid-svg-icons/faSquarePollHorizontal';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useWatch } from 'react-hook-form';
import { Button, IconButton } from '../../../../components/Button';
import { Chips, type Option } from '../../../../components/Chips';
import { Text } from '../../../../components/Text';
import {
  ContentFields,
  newsText as t,
  NoticeFields,
  PollFields,
  PressFields,
  ProblemFields,
  speaksOfficially,
} from '../../../../features/news';
import { NeighbourhoodField } from '../../../../features/town';
import { useIsEditor, useMe } from '../../../../hooks/useStore';
import { common } from '../../../../i18n/common';
import { FormScreen } from '../../../../layout/FormScreen';
import { confirm } from '../../../../services/prompts';
import { styles } from './styles';
import { usePublish } from './usePublish';

export default function ComposeScreen() {
  const me = useMe();
  const { form, submit, discard, hasDraft } = usePublish();
  const [kind, neighbourhoodId, hasPoll] = useWatch({
    control: form.control,
    name: ['kind', 'neighbourhoodId', 'hasPoll'],
  });
  const kinds: Option<NewsKind>[] = [
    { value: 'citizen', label: t('citizenReport') },
    { value: 'announcement', label: t('announcement') },
    ...(useIsEditor() ? [{ value: 'press', label: t('press') } as const] : []),
  ];

  function chooseKind(next: NewsKind) {
    form.setValue('kind', next);
    // Press is usually for the whole town, and nothing else can be.
    if (next === 'press' || !neighbourhoodId)
      form.setValue('neighbourhoodId', next === 'press' ? null : (me?.neighbourhoodId ?? null));
  }

  async function askToDiscard() {
    if (
      await confirm({
        title: `${t('discardDraft')}?`,
        confirmLabel: common('delete'),
        destructive: true,
      })
    )
      discard();
  }

  const actions = hasDraft && (
    <>
      <Text variant="caption" colour="secondary" maxFontSizeMultiplier={1} style={styles.saved}>
        {t('draftSaved')}
      </Text>
      <IconButton
        icon={faTrash}
        size={16}
        colour="secondary"
        label={t('discardDraft')}
        onPress={askToDiscard}
      />
    </>
  );
  return (
    <FormScreen
      keepsDraft
      title={t('write')}
      actions={actions}
      form={form}
      submit={{ label: t('publish'), onPress: submit }}
    >
      <Chips layout="spread" label={t('kind')} options={kinds} value={kind} onChange={chooseKind} />
      {kind === 'citizen' && <ProblemFields form={form} />}
      <ContentFields form={form} />
      <NeighbourhoodField
        form={form}
        name="neighbourhoodId"
        noneLabel={kind === 'press' ? t('wholeTown') : undefined}
      />
      {kind === 'press' && <PressFields form={form} />}
      {speaksOfficially({ kind, neighbourhoodId }, me) && <NoticeFields form={form} />}
      {hasPoll ? (
        <PollFields form={form} />
      ) : (
        <Button
          compact
          look="plain"
          icon={faSquarePollHorizontal}
          label={t('addPoll')}
          onPress={() => form.setValue('hasPoll', true)}
        />
      )}
    </FormScreen>
  );
}
