import {
  NOTIFICATION_TOPICS,
  notificationRoutes as routes,
  type NotificationTopic,
} from '@citylife/contract/notifications';
import { useState } from 'react';
import { Card } from '../../../components/Card';
import { SwitchRow } from '../../../components/Rows';
import { WhenLoaded } from '../../../components/States';
import { Note } from '../../../components/Tag';
import { notificationText as t } from '../../../features/notifications';
import { useRoute } from '../../../hooks/useRoute';
import { attempt } from '../../../hooks/writes';
import { Page, Screen } from '../../../layout/Screen';

function Topics({ saved }: { saved: NotificationTopic[] }) {
  // The switch moves at once, and goes back if the server does not take it.
  const [chosen, setChosen] = useState<NotificationTopic[]>();
  const muted = chosen ?? saved;

  async function set(topic: NotificationTopic, isOn: boolean) {
    const mutedTopics = isOn ? muted.filter((other) => other !== topic) : [...muted, topic];
    setChosen(mutedTopics);
    if (!(await attempt(routes.mute, { body: { mutedTopics } }, [routes.summary])))
      setChosen(undefined);
  }
  return (
    <Card>
      {NOTIFICATION_TOPICS.map((topic) => (
        <SwitchRow
          key={topic}
          label={t(topic)}
          value={!muted.includes(topic)}
          onChange={(isOn) => void set(topic, isOn)}
        />
      ))}
    </Card>
  );
}

export default function NotificationSettingsScreen() {
  const summary = useRoute(routes.summary);
  return (
    <Screen title={t('settings')}>
      <Page>
        <Note tint="info" label={t('closedApp')} />
        <WhenLoaded of={summary}>{({ mutedTopics }) => <Topics saved={mutedTopics} />}</WhenLoaded>
      </Page>
    </Screen>
  );
}
