import {
  canSetProblemStatus,
  NEWS_LIMITS,
  PROBLEM_STATUSES,
  type NewsCard,
  type NewsDetail,
  type ProblemStatus,
} from '@citylife/contract/news';
import { newsRoutes, statusInputSchema } from '@citylife/contract/newsRoutes';
import { useState } from 'react';
import { Button } from '../../../../../components/Button';
import { Card } from '../../../../../components/Card';
import { ChipsField, SubmitButton, TextField } from '../../../../../components/form';
import { SectionTitle } from '../../../../../components/Rows';
import { Sheet } from '../../../../../components/Sheet';
import { Timeline } from '../../../../../components/Timeline';
import { nameOf } from '../../../../../features/account';
import { MeTooButton, newsText as t, storeItems } from '../../../../../features/news';
import { useSchemaForm } from '../../../../../hooks/useSchemaForm';
import { useMe } from '../../../../../hooks/useStore';
import { useCreate } from '../../../../../hooks/writes';
import { common } from '../../../../../i18n/common';
import { formatDayTime } from '../../../../../i18n/dates';

function StatusSheet({
  id,
  status,
  onClose,
}: {
  id: string;
  status: ProblemStatus;
  onClose(): void;
}) {
  const form = useSchemaForm(statusInputSchema, { status, note: '' });
  const setStatus = useCreate(newsRoutes.setStatus, [newsRoutes.detail]);
  const save = form.submit(async (body) => {
    storeItems(await setStatus.write({ params: { id }, body }));
    onClose();
  });
  const options = PROBLEM_STATUSES.map((value) => ({ value, label: t(`status.${value}`) }));
  return (
    <Sheet
      title={t('setStatus')}
      onClose={onClose}
      footer={<SubmitButton label={common('save')} onPress={save} problem={form.problem} />}
    >
      <ChipsField form={form} name="status" label={t('progress')} options={options} />
      <TextField form={form} name="note" label={t('note')} limit={NEWS_LIMITS.statusNote} />
    </Sheet>
  );
}

export function ProblemProgress({
  card,
  status,
  timeline,
}: {
  card: NewsCard;
  status: ProblemStatus;
  timeline: NewsDetail['timeline'];
}) {
  const me = useMe();
  const [isEditing, setIsEditing] = useState(false);
  const steps = timeline.map(({ status: reached, note, by, at }) => ({
    title: t(`status.${reached}`),
    note,
    detail: [nameOf(by), by.officialTitle && `(${by.officialTitle})`, '·', formatDayTime(at)]
      .filter(Boolean)
      .join(' '),
  }));
  return (
    <Card>
      <SectionTitle title={t('progress')}>
        <MeTooButton card={card} />
      </SectionTitle>
      <Timeline
        steps={[{ title: t('reported'), detail: formatDayTime(card.createdAt) }, ...steps]}
      />
      {me && canSetProblemStatus(card, me) && (
        <Button compact look="outlined" label={t('setStatus')} onPress={() => setIsEditing(true)} />
      )}
      {isEditing && (
        <StatusSheet id={card.id} status={status} onClose={() => setIsEditing(false)} />
      )}
    </Card>
  );
}
