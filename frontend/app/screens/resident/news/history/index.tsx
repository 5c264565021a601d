import { newsRoutes } from '@citylife/contract/newsRoutes';
import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import type { ReactNode } from 'react';
import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { PagedList } from '../../../../components/PagedList';
import { Tag } from '../../../../components/Tag';
import { Text } from '../../../../components/Text';
import { newsText as t } from '../../../../features/news';
import { useRoute, useRouteList } from '../../../../hooks/useRoute';
import { useIsEditor } from '../../../../hooks/useStore';
import { attempt } from '../../../../hooks/writes';
import { common } from '../../../../i18n/common';
import { formatDayTime } from '../../../../i18n/dates';
import { Screen } from '../../../../layout/Screen';
import type { ScreenProps } from '../../../../services/navigation';
import { confirm } from '../../../../services/prompts';

function Version({
  text,
  tag,
  children,
}: {
  text: { title: string; body: string };
  tag: ReactNode;
  children?: ReactNode;
}) {
  return (
    <Card>
      {tag}
      <Text variant="title">{text.title}</Text>
      {text.body ? <Text variant="small">{text.body}</Text> : null}
      {children}
    </Card>
  );
}

export default function NewsHistoryScreen({ route: { params } }: ScreenProps<'NewsHistory'>) {
  const current = useRoute(newsRoutes.detail, { params }).data;
  const versions = useRouteList(newsRoutes.history, { params }, { keep: 'never' });
  const isEditor = useIsEditor();

  async function erase(versionId: string) {
    if (
      await confirm({
        title: `${t('eraseVersion')}?`,
        message: t('eraseVersionMessage'),
        confirmLabel: common('delete'),
        destructive: true,
      })
    ) {
      await attempt(newsRoutes.eraseVersion, { params: { ...params, versionId } }, [
        newsRoutes.history,
      ]);
    }
  }
  return (
    <Screen title={t('history')}>
      <PagedList
        list={versions}
        header={
          current && (
            <Version text={current} tag={<Tag tint="success" label={t('currentVersion')} />} />
          )
        }
        empty={{ icon: faClockRotateLeft, title: t('noVersions') }}
        renderItem={(version) => (
          <Version
            text={version}
            tag={<Tag label={t('replacedAt', { time: formatDayTime(version.replacedAt) })} />}
          >
            {isEditor && (
              <Button
                compact
                look="plain"
                icon={faTrash}
                label={t('eraseVersion')}
                onPress={() => erase(version.id)}
              />
            )}
          </Version>
        )}
      />
    </Screen>
  );
}
