import { tradeRoutes, type JobStatus, type OwnTradeProfile } from '@citylife/contract/trades';
import { faClipboardCheck } from '@fortawesome/free-solid-svg-icons/faClipboardCheck';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { faScrewdriverWrench } from '@fortawesome/free-solid-svg-icons/faScrewdriverWrench';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Chips } from '../../../components/Chips';
import { PagedList } from '../../../components/PagedList';
import { SectionTitle } from '../../../components/Rows';
import { Row } from '../../../components/Stack';
import { EmptyState } from '../../../components/States';
import { Note } from '../../../components/Tag';
import { HiddenNote } from '../../../features/account';
import { tradeText as t, TradespersonSummary, useLiveTrades } from '../../../features/trades';
import { useRoute, useRouteList } from '../../../hooks/useRoute';
import { Page, PendingScreen, Screen } from '../../../layout/Screen';
import { goTo } from '../../../services/navigation';
import { JobCard } from './components/JobCard';

const TABS = ['open', 'completed'] as const;

const edit = () => goTo('EditTrade');

const Standing = ({ profile }: { profile: OwnTradeProfile }) => (
  <>
    <HiddenNote reason={profile.hiddenReason} />
    {profile.verification === 'pending' && <Note icon={faClock} label={t('pending')} />}
    {profile.verification === 'declined' && (
      <Note tint="error" icon={faEyeSlash} label={t('declined')} />
    )}
    {!profile.isListed && <Note icon={faEyeSlash} label={t('unlisted')} />}
    <TradespersonSummary person={profile} />
    <Row wrap>
      <Button
        compact
        grow
        look="outlined"
        label={t('viewProfile')}
        onPress={() => goTo('Tradesperson', { id: profile.id })}
      />
      <Button compact grow look="outlined" label={t('editProfile')} onPress={edit} />
    </Row>
  </>
);

export default function MyTradeScreen() {
  const [status, setStatus] = useState<JobStatus>('open');
  const loaded = useRoute(tradeRoutes.mine);
  const profile = loaded.data?.profile;
  const jobs = useRouteList(tradeRoutes.myJobs, { query: { status } }, { skip: !profile });
  useLiveTrades();
  if (!loaded.data) return <PendingScreen title={t('myTrade')} of={loaded} />;

  return (
    <Screen title={t('myTrade')}>
      {profile ? (
        <PagedList
          list={{ ...jobs, reload: () => Promise.all([loaded.reload(), jobs.reload()]) }}
          header={
            <>
              <Standing profile={profile} />
              <SectionTitle title={t('jobs')} />
              <Chips<JobStatus>
                layout="spread"
                label={t('jobs')}
                options={TABS.map((value) => ({ value, label: t(value) }))}
                value={status}
                onChange={setStatus}
              />
            </>
          }
          renderItem={(job) => <JobCard key={job.id} job={job} />}
          empty={{ icon: faClipboardCheck, title: t('noJobs'), hint: t('noJobsHint') }}
        />
      ) : (
        <Page>
          <EmptyState
            icon={faScrewdriverWrench}
            title={t('invitation')}
            hint={t('invitationHint')}
            action={{ label: t('createProfile'), onPress: edit }}
          />
        </Page>
      )}
    </Screen>
  );
}
