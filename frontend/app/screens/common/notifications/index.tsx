import { notificationRoutes as routes, type Notification } from '@citylife/contract/notifications';
import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { useEffect } from 'react';
import { View } from 'react-native';
import { Age } from '../../../components/Age';
import { Avatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { PagedList } from '../../../components/PagedList';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { notificationText as t } from '../../../features/notifications';
import { useRouteList } from '../../../hooks/useRoute';
import { write } from '../../../hooks/writes';
import { language } from '../../../i18n';
import { Screen } from '../../../layout/Screen';
import { goTo, openPath } from '../../../services/navigation';
import { styles } from './styles';

const renderRow = ({ actor, heading, body, link, read, createdAt }: Notification) => (
  <Card onPress={() => openPath(link)}>
    <Row>
      {actor ? (
        <Avatar name={actor.displayName} />
      ) : (
        <View style={styles.bell}>
          <Icon icon={faBell} size={18} colour="brand" />
        </View>
      )}
      <Column fill gap="none">
        <Text variant="label">{heading[language()]}</Text>
        {body ? <Text variant="small">{body}</Text> : null}
        <Text variant="caption" colour="secondary">
          {actor && `${actor.displayName} · `}
          <Age of={createdAt} />
        </Text>
      </Column>
      {!read && <View role="img" aria-label={t('unread')} style={styles.unread} />}
    </Row>
  </Card>
);

export default function NotificationsScreen() {
  const list = useRouteList(routes.list);
  // Seeing the list clears the badge. Its dots stay until it is next opened.
  const upTo = list.items?.find(({ read }) => !read)?.seq;
  useEffect(() => {
    if (upTo) write(routes.markRead, { body: { upTo } }, [routes.summary]).catch(() => undefined);
  }, [upTo]);
  const settings = (
    <IconButton icon={faGear} label={t('settings')} onPress={() => goTo('NotificationSettings')} />
  );
  return (
    <Screen title={t('title')} actions={settings}>
      <PagedList
        list={list}
        renderItem={renderRow}
        empty={{ icon: faBell, title: t('empty'), hint: t('emptyHint') }}
      />
    </Screen>
  );
}
