import { deskRoutes, type Application } from '@citylife/contract/desk';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { Age } from '../../../../components/Age';
import { Button } from '../../../../components/Button';
import { CallLink } from '../../../../components/CallLink';
import { Card } from '../../../../components/Card';
import { PagedList } from '../../../../components/PagedList';
import { Column, Row } from '../../../../components/Stack';
import { Tag } from '../../../../components/Tag';
import { Text } from '../../../../components/Text';
import { useRouteList } from '../../../../hooks/useRoute';
import { toastFailure } from '../../../../services/toast';
import { act } from '../deeds';
import { subjectName } from '../names';
import { t } from '../texts';
import type { SectionProps } from './props';

function ApplicationCard({
  application: { id, subjectType, name, owner, details, phone, createdAt },
  ask,
}: { application: Application } & Pick<SectionProps, 'ask'>) {
  const decide = (approved: boolean, note?: string) =>
    act(
      deskRoutes.verify,
      { params: { subjectType, id }, body: { approved, note } },
      t(approved ? 'approved' : 'declined'),
    );
  const decline = () =>
    ask({
      title: t('declineTitle'),
      message: name,
      confirmLabel: t('decline'),
      send: ({ note }) => decide(false, note),
    });
  return (
    <Card>
      <Tag label={subjectName(subjectType)} />
      <Column gap="xs">
        <Text variant="title">{name}</Text>
        <Text variant="caption" colour="secondary">
          {owner.displayName} · <Age of={createdAt} />
        </Text>
        {details.length > 0 && <Text variant="small">{details.join('\n')}</Text>}
        <CallLink phone={phone} />
      </Column>
      <Row wrap>
        <Button compact grow look="outlined" label={t('decline')} onPress={decline} />
        <Button
          compact
          grow
          label={t('approve')}
          onPress={() => decide(true).catch(toastFailure)}
        />
      </Row>
    </Card>
  );
}

export const Verifications = ({ header, ask }: SectionProps) => (
  <PagedList
    list={useRouteList(deskRoutes.applications)}
    header={header}
    renderItem={(application) => <ApplicationCard application={application} ask={ask} />}
    empty={{ icon: faCircleCheck, title: t('noApplications'), hint: t('noApplicationsHint') }}
  />
);
