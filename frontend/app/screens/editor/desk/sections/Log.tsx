import { deskRoutes, type LogEntry } from '@citylife/contract/desk';
import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { Card } from '../../../../components/Card';
import { PagedList } from '../../../../components/PagedList';
import { Column } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import { nameOf } from '../../../../features/account';
import { useRouteList } from '../../../../hooks/useRoute';
import { formatDayTime } from '../../../../i18n/dates';
import { openPath } from '../../../../services/navigation';
import { actionName } from '../names';
import { t } from '../texts';
import type { SectionProps } from './props';

const renderEntry = ({ action, targetName, note, editor, createdAt, link }: LogEntry) => (
  <Card onPress={link ? () => openPath(link) : undefined}>
    <Column gap="none">
      <Text variant="strong">{actionName(action)}</Text>
      {targetName ? <Text>{targetName}</Text> : null}
      {note ? <Text variant="small">{note}</Text> : null}
      <Text variant="caption" colour="secondary">
        {nameOf(editor)} · {formatDayTime(createdAt)}
      </Text>
    </Column>
  </Card>
);

export const Log = ({ header }: SectionProps) => (
  <PagedList
    list={useRouteList(deskRoutes.log)}
    header={header}
    renderItem={renderEntry}
    empty={{ icon: faClockRotateLeft, title: t('noLog'), hint: t('noLogHint') }}
  />
);
