import { reportRoutes, USER_TARGET, type ReportCase } from '@citylife/contract/reports';
import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { Age } from '../../../../components/Age';
import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { PhotoGrid } from '../../../../components/PhotoGrid';
import { Row } from '../../../../components/Stack';
import { Note, Tag } from '../../../../components/Tag';
import { Text } from '../../../../components/Text';
import { Author } from '../../../../features/account';
import { common } from '../../../../i18n/common';
import { formatDayTime } from '../../../../i18n/dates';
import { reasonText } from '../../../../i18n/reportReasons';
import { openPath } from '../../../../services/navigation';
import { toastFailure } from '../../../../services/toast';
import { act } from '../deeds';
import { subjectName } from '../names';
import { t } from '../texts';
import type { Decision } from './DecisionSheet';

const decide = (
  { targetType, targetId: id }: ReportCase,
  body: { decision: 'restore' | 'remove'; note?: string },
  done: string,
) => act(reportRoutes.decide, { params: { targetType, id }, body }, done);

const removal = (reported: ReportCase): Decision => ({
  title: t('removeTitle'),
  message: t('removeMessage'),
  confirmLabel: common('remove'),
  send: ({ note }) => decide(reported, { decision: 'remove', note }, t('removed')),
});

const suspension = (id: string, name: string): Decision => ({
  title: t('suspendTitle', { name }),
  message: t('suspendMessage'),
  confirmLabel: t('suspend'),
  asksDays: true,
  send: (body) => act(reportRoutes.suspend, { params: { id }, body }, t('suspended')),
});

interface Props {
  reported: ReportCase;
  ask(decision: Decision): void;
}

export function CaseCard({ reported, ask }: Props) {
  const { author, authorSuspendedUntil, hidden, link, title, text } = reported;
  const isUser = reported.targetType === USER_TARGET;
  const suspend = () => author.id && ask(suspension(author.id, author.displayName));
  const restore = () =>
    decide(reported, { decision: 'restore' }, t(hidden ? 'restored' : 'kept')).catch(toastFailure);
  return (
    <Card>
      <Row wrap gap="xs">
        <Tag label={subjectName(reported.targetType)} />
        <Tag tint="error" icon={faFlag} label={t('reportCount', { count: reported.reportCount })} />
        {hidden && <Tag tint="alert" icon={faEyeSlash} label={t('hidden')} />}
      </Row>
      <Author
        user={author}
        action={
          link && <Button compact look="plain" label={t('open')} onPress={() => openPath(link)} />
        }
      >
        <Age of={reported.openedAt} />
        {authorSuspendedUntil && ` · ${t('until', { end: formatDayTime(authorSuspendedUntil) })}`}
      </Author>
      {title ? <Text variant="title">{title}</Text> : null}
      {text ? <Text>{text}</Text> : null}
      <PhotoGrid photos={reported.photoKeys.map((key) => ({ key }))} isPrivate={hidden} />
      <Note
        label={[
          ...reported.reasons.map(({ reason, count }) => `${reasonText(reason)} (${count})`),
          ...reported.notes.map((note) => `“${note}”`),
        ].join('\n')}
      />
      <Row wrap>
        <Button
          compact
          grow
          look="outlined"
          label={t(hidden ? 'restore' : 'keep')}
          onPress={restore}
        />
        <Button
          compact
          grow
          look="danger"
          label={isUser ? t('suspend') : common('remove')}
          onPress={isUser ? suspend : () => ask(removal(reported))}
        />
      </Row>
      {!isUser && author.id && !authorSuspendedUntil && (
        <Button compact look="plain" label={t('suspendAuthor')} onPress={suspend} />
      )}
    </Card>
  );
}
