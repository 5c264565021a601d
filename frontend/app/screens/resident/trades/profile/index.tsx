import { formatPhone } from '@citylife/contract/phone';
import { reviewRoutes } from '@citylife/contract/reviews';
import { tradeRoutes } from '@citylife/contract/trades';
import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { Button, IconButton } from '../../../../components/Button';
import { Fact } from '../../../../components/Fact';
import { LinkedText } from '../../../../components/LinkedText';
import { PagedList } from '../../../../components/PagedList';
import { SectionTitle } from '../../../../components/Rows';
import { safetyActions } from '../../../../features/account';
import { ReviewCard, reviewText } from '../../../../features/reviews';
import { tradeText as t, TradespersonSummary, useLiveTrades } from '../../../../features/trades';
import { useRoute, useRouteList } from '../../../../hooks/useRoute';
import { useMe } from '../../../../hooks/useStore';
import { common } from '../../../../i18n/common';
import { PendingScreen, Screen } from '../../../../layout/Screen';
import { dial } from '../../../../services/links';
import { goTo, type ScreenProps } from '../../../../services/navigation';
import { showActions } from '../../../../services/prompts';
import { Hiring } from './components/Hiring';

export default function TradespersonScreen({ route: { params } }: ScreenProps<'Tradesperson'>) {
  const me = useMe();
  const loaded = useRoute(tradeRoutes.detail, { params });
  const reviews = useRouteList(reviewRoutes.list, { query: { targetId: params.id } });
  useLiveTrades();
  const person = loaded.data;
  if (!person) return <PendingScreen title={t('tradesperson')} of={loaded} />;

  const isMine = person.userId === me?.id;
  const showOptions = () => showActions(safetyActions('tradesperson', person.id, person.user));
  const header = (
    <>
      <TradespersonSummary person={person} />
      <Fact icon={faPhone} text={formatPhone(person.phone)} />
      {person.bio ? <LinkedText>{person.bio}</LinkedText> : null}
      {!isMine && <Hiring person={person} />}
      <SectionTitle title={reviewText('title')} />
    </>
  );
  return (
    <Screen
      title={t('tradesperson')}
      actions={
        isMine ? (
          <IconButton icon={faPen} label={t('editProfile')} onPress={() => goTo('EditTrade')} />
        ) : (
          <IconButton icon={faEllipsis} label={common('more')} onPress={showOptions} />
        )
      }
      footer={
        !isMine && <Button icon={faPhone} label={t('call')} onPress={() => dial(person.phone)} />
      }
    >
      <PagedList
        list={{ ...reviews, reload: () => Promise.all([loaded.reload(), reviews.reload()]) }}
        header={header}
        renderItem={(review) => <ReviewCard review={review} />}
        empty={{ icon: faStar, title: reviewText('none') }}
      />
    </Screen>
  );
}
