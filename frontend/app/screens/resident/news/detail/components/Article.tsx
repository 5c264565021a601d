import { keepsHistory, type NewsCard, type NewsDetail } from '@citylife/contract/news';
import { faArrowUpRightFromSquare } from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { Button } from '../../../../../components/Button';
import { Card } from '../../../../../components/Card';
import { LinkedText } from '../../../../../components/LinkedText';
import { PhotoGrid } from '../../../../../components/PhotoGrid';
import { SectionTitle } from '../../../../../components/Rows';
import { Text } from '../../../../../components/Text';
import { HiddenNote } from '../../../../../features/account';
import { Byline, ItemTags, newsText as t, PollBlock, useMarks } from '../../../../../features/news';
import { openOutside } from '../../../../../services/links';
import { goBack, goTo } from '../../../../../services/navigation';
import { ProblemProgress } from './ProblemProgress';

function Source({ source: { name, url } }: { source: NonNullable<NewsCard['source']> }) {
  const label = t('source', { name });
  if (!url)
    return (
      <Text variant="small" colour="secondary">
        {label}
      </Text>
    );
  return (
    <Button
      compact
      look="plain"
      icon={faArrowUpRightFromSquare}
      label={label}
      onPress={() => void openOutside(url)}
    />
  );
}

/** The card shows at once; until the detail is there, its excerpt stands in for the body. */
export function Article({ card, detail }: { card: NewsCard; detail: NewsDetail | undefined }) {
  const { id, poll } = card;
  const myVote = useMarks(id)?.vote;
  const text = detail?.body ?? card.excerpt;
  const isHidden = card.status === 'hidden';
  return (
    <>
      {isHidden && <HiddenNote reason={detail?.hiddenReason ?? null} />}
      <Byline card={card} onDeleted={goBack} />
      <Text variant="headline" role="heading" aria-level={2} selectable>
        {card.title}
      </Text>
      <ItemTags card={card} />
      {text ? <LinkedText>{text}</LinkedText> : null}
      <PhotoGrid photos={card.photos} isPrivate={isHidden} />
      {card.source && <Source source={card.source} />}
      {card.editedAt && keepsHistory(card) && (
        <Button
          compact
          look="plain"
          icon={faClockRotateLeft}
          label={t('history')}
          onPress={() => goTo('NewsHistory', { id })}
        />
      )}
      {poll && (
        <Card>
          <PollBlock newsId={id} title={card.title} poll={poll} myVote={myVote} />
        </Card>
      )}
      {card.problem && (
        <ProblemProgress
          card={card}
          status={card.problem.status}
          timeline={detail?.timeline ?? []}
        />
      )}
      <SectionTitle title={t('comments', { count: card.commentCount })} />
      {card.commentCount === 0 && !card.commentsClosedBy && (
        <Text variant="small" colour="secondary">
          {t('noComments')}
        </Text>
      )}
    </>
  );
}
