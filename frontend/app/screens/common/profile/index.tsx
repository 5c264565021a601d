import type { Me } from '@citylife/contract/accounts';
import { formatPhone } from '@citylife/contract/phone';
import { commonRefusals, refusalOf } from '@citylife/contract/refusals';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { useDispatch } from 'react-redux';
import { Avatar } from '../../../components/Avatar';
import { Button, IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chips } from '../../../components/Chips';
import { MenuRow, SectionTitle } from '../../../components/Rows';
import { Column, Row } from '../../../components/Stack';
import { EmptyState } from '../../../components/States';
import { Note } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { accountText, OfficialBadge, signOut } from '../../../features/account';
import { useNeighbourhoodNames, useTown } from '../../../features/town';

import { useMe } from '../../../hooks/useStore';
import { language } from '../../../i18n';
import { common } from '../../../i18n/common';
import { refusalText } from '../../../i18n/refusals';
import { Page, Screen } from '../../../layout/Screen';
import { preferencesChanged } from '../../../reducers/preferences';
import { goTo, openPath } from '../../../services/navigation';
import {
  aboutLinks,
  editorLinks,
  ownLinks,
  settingsLinks,
  workLinks,
  type MenuLink,
} from './menus';
import { styles } from './styles';
import { t } from './texts';

const LANGUAGES = [
  { value: 'tr', label: 'Türkçe' },
  { value: 'en', label: 'English' },
] as const;

function Menu({ title, links }: { title?: string; links: MenuLink[] }) {
  return (
    <Column>
      {title && <SectionTitle title={title} />}
      <Card testID="menu" style={styles.menu}>
        {links.map(([label, icon, path]) => (
          <MenuRow key={path} label={label} icon={icon} onPress={() => openPath(path)} />
        ))}
      </Card>
    </Column>
  );
}

function Account({ me }: { me: Me }) {
  const neighbourhood = useNeighbourhoodNames(me.neighbourhoodId);
  return (
    <>
      <Row gap="md">
        <Avatar name={me.displayName} size={64} />
        <Column fill gap="xs">
          <Text variant="heading">{me.displayName}</Text>
          <Text variant="small" colour="secondary">
            {neighbourhood} · {formatPhone(me.phone)}
          </Text>
          {me.office && <OfficialBadge title={me.office.title} />}
        </Column>
        <IconButton
          icon={faPen}
          size={18}
          colour="brand"
          label={accountText('editProfile')}
          onPress={() => goTo('EditProfile')}
        />
      </Row>
      {me.suspendedUntil && (
        <Note
          tint="error"
          label={refusalText(
            refusalOf(commonRefusals.suspended, null, { until: me.suspendedUntil }),
          )}
        />
      )}
      {me.roles.includes('editor') && <Menu links={editorLinks()} />}
      <Menu links={ownLinks()} />
      <Menu title={t('work')} links={workLinks()} />
      <Menu title={t('settings')} links={settingsLinks()} />
    </>
  );
}

export default function ProfileScreen() {
  const dispatch = useDispatch();
  const me = useMe();
  const town = useTown();
  const signIn = { label: common('signIn'), onPress: () => goTo('SignIn') };
  return (
    <Screen title={t('title')}>
      <Page>
        {me ? (
          <Account me={me} />
        ) : (
          <EmptyState icon={faUser} title={t('guestTitle')} hint={t('guestHint')} action={signIn} />
        )}
        <SectionTitle title={t('language')} />
        <Chips
          layout="spread"
          label={t('language')}
          options={LANGUAGES}
          value={language()}
          onChange={(next) => dispatch(preferencesChanged({ language: next }))}
        />
        <Menu title={t('about')} links={aboutLinks()} />
        {me && <Button look="outlined" label={common('signOut')} onPress={signOut} />}
        {town?.isLocal && (
          <Text variant="caption" colour="secondary" centred>
            {t('sample', { town: town.name })}
          </Text>
        )}
      </Page>
    </Screen>
  );
}
