import { privacyRoutes } from '@citylife/contract/privacy';
import { faDownload } from '@fortawesome/free-solid-svg-icons/faDownload';
import { useState } from 'react';
import { Card } from '../../../components/Card';
import { SubmitButton } from '../../../components/form';
import { CheckRow, MenuRow, SectionTitle } from '../../../components/Rows';
import { Note } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useMe } from '../../../hooks/useStore';
import { common } from '../../../i18n/common';
import { failureText } from '../../../i18n/refusals';
import { Page, Screen } from '../../../layout/Screen';
import { signedOut } from '../../../reducers/session';
import { call } from '../../../services/http';
import { goHome, goTo } from '../../../services/navigation';
import { confirm } from '../../../services/prompts';
import { toast } from '../../../services/toast';
import { store } from '../../../store';
import { t } from './texts';

export default function DeleteAccountScreen() {
  const me = useMe();
  const [posts, setPosts] = useState(false);
  const [problem, setProblem] = useState<string>();

  async function deleteAccount() {
    const question = { title: t('question'), message: t('final'), confirmLabel: common('delete') };
    if (!(await confirm({ ...question, destructive: true }))) return;
    try {
      await call(privacyRoutes.deleteAccount, { query: { posts: String(posts) } });
    } catch (failure) {
      return setProblem(failureText(failure));
    }
    store.dispatch(signedOut({ byChoice: true }));
    goHome();
    toast(t('deleted'));
  }

  return (
    <Screen
      title={t('title')}
      footer={
        <SubmitButton destructive label={t('submit')} onPress={deleteAccount} problem={problem} />
      }
    >
      <Page>
        <Card>
          <SectionTitle title={t('goesTitle')} />
          <Text>{t('goes')}</Text>
        </Card>
        <Card>
          <SectionTitle title={t('staysTitle')} />
          <Text>{t('stays')}</Text>
          <CheckRow label={t('posts')} value={posts} onChange={setPosts} />
        </Card>
        {me?.suspendedUntil && <Note label={t('suspended')} />}
        <MenuRow icon={faDownload} label={t('downloadFirst')} onPress={() => goTo('MyData')} />
      </Page>
    </Screen>
  );
}
