import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { MenuRow, SectionTitle } from '../../../components/Rows';
import { Column } from '../../../components/Stack';
import { EmptyState, NotLoaded } from '../../../components/States';
import {
  emptyFeed,
  FeedFrame,
  ItemRow,
  newsText,
  startWriting,
  useFeed,
  useNewsDraft,
} from '../../../features/news';
import { TonightCard } from '../../../features/pharmacies';
import { StoriesRow } from '../../../features/stories';
import { common } from '../../../i18n/common';
import { Page } from '../../../layout/Screen';
import { refreshEverything } from '../../../services/api';
import { goTo } from '../../../services/navigation';
import { BreakingBanner } from './components/BreakingBanner';
import { Tiles } from './components/Tiles';
import { t } from './texts';

const LATEST = 5;

function UnfinishedDraft() {
  const [draft] = useNewsDraft();
  if (!draft) return null;
  return (
    <Card>
      <MenuRow
        icon={faPen}
        label={newsText('resumeDraft')}
        detail={draft.values.title}
        onPress={startWriting}
      />
    </Card>
  );
}

export default function HomeScreen() {
  const dispatch = useDispatch();
  const { latest, breaking, list } = useFeed();

  function refresh() {
    dispatch(refreshEverything());
    return list.reload();
  }
  return (
    <FeedFrame>
      <Page onRefresh={refresh}>
        <StoriesRow />
        {breaking[0] && <BreakingBanner id={breaking[0]} />}
        <UnfinishedDraft />
        <Tiles />
        <TonightCard />
        <Column>
          <SectionTitle title={t('latest')}>
            <Button
              compact
              look="plain"
              label={common('all')}
              spoken={t('allNews')}
              onPress={() => goTo('Tabs', { screen: 'News' })}
            />
          </SectionTitle>
          {latest.slice(0, LATEST).map((id) => (
            <ItemRow key={id} id={id} />
          ))}
          {latest.length === 0 &&
            (list.items ? <EmptyState {...emptyFeed()} /> : <NotLoaded {...list} />)}
        </Column>
      </Page>
    </FeedFrame>
  );
}
