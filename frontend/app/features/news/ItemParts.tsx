import {
  isBreaking,
  type NewsCard,
  type NoticeTopic,
  type ProblemStatus,
} from '@citylife/contract/news';
import { faBolt } from '@fortawesome/free-solid-svg-icons/faBolt';
import { faBookmark } from '@fortawesome/free-solid-svg-icons/faBookmark';
import { faBullhorn } from '@fortawesome/free-solid-svg-icons/faBullhorn';
import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faDove } from '@fortawesome/free-solid-svg-icons/faDove';
import { faDroplet } from '@fortawesome/free-solid-svg-icons/faDroplet';
import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { faHand } from '@fortawesome/free-solid-svg-icons/faHand';
import { faPersonDigging } from '@fortawesome/free-solid-svg-icons/faPersonDigging';
import { faRoadBarrier } from '@fortawesome/free-solid-svg-icons/faRoadBarrier';
import { faShareNodes } from '@fortawesome/free-solid-svg-icons/faShareNodes';
import { StyleSheet } from 'react-native';
import { colours, radius, sizes, space, type Tint } from '../../../constants/theme';
import { Age } from '../../components/Age';
import { IconButton } from '../../components/Button';
import { Icon, type IconDefinition } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useNow } from '../../hooks/useNow';
import { useMe } from '../../hooks/useStore';
import { common } from '../../i18n/common';
import { formatDayTime, formatSpan } from '../../i18n/dates';
import { Author } from '../account';
import { useNeighbourhoodNames } from '../town';
import { setMeToo, setSaved, shareItem, showItemActions } from './itemActions';
import { newsText as t } from './texts';
import { useMarks } from './useFeed';

export const TOPIC_ICONS: Record<NoticeTopic, IconDefinition> = {
  water: faDroplet,
  power: faBolt,
  road: faRoadBarrier,
  funeral: faDove,
  event: faCalendarDay,
  other: faBullhorn,
};

const STATUS_LOOKS: Record<ProblemStatus, { tint: Tint; icon: IconDefinition }> = {
  open: { tint: 'notice', icon: faCircleExclamation },
  in_progress: { tint: 'info', icon: faPersonDigging },
  resolved: { tint: 'success', icon: faCheck },
};

export function noticeTime({ notice }: NewsCard) {
  if (notice?.startsAt && notice.endsAt) return formatSpan(notice.startsAt, notice.endsAt);
  if (notice?.startsAt) return t('from', { time: formatDayTime(notice.startsAt) });
  return notice?.endsAt ? t('until', { time: formatDayTime(notice.endsAt) }) : undefined;
}

const MOST_PLACES_NAMED = 3;

export function Byline({ card, onDeleted }: { card: NewsCard; onDeleted?(): void }) {
  const ids = card.notice?.neighbourhoodIds ?? [card.neighbourhoodId];
  const names = useNeighbourhoodNames(...ids.slice(0, MOST_PLACES_NAMED));
  const others = ids.length > MOST_PLACES_NAMED ? ` +${ids.length - MOST_PLACES_NAMED}` : '';
  const place = card.neighbourhoodId ? names + others : t('wholeTown');
  const isPress = card.kind === 'press';
  return (
    <Author
      user={card.author}
      badge={isPress ? t('press') : undefined}
      action={
        <IconButton
          icon={faEllipsis}
          size={18}
          colour="secondary"
          label={common('more')}
          onPress={() => showItemActions(card, onDeleted)}
        />
      }
    >
      {!isPress && `${t(card.kind)} · `}
      {place} · <Age of={card.createdAt} />
      {card.editedAt && ` · ${t('edited')}`}
    </Author>
  );
}

function BreakingTag({ card }: { card: NewsCard }) {
  return isBreaking(card, useNow()) && <Tag tint="alert" icon={faBolt} label={t('breaking')} />;
}

export function ItemTags({ card }: { card: NewsCard }) {
  const { notice, problem } = card;
  if (!notice && !problem && !card.breakingUntil && card.status === 'published') return null;
  const time = noticeTime(card);
  return (
    <Row wrap gap="xs">
      {card.status === 'hidden' && <Tag tint="error" icon={faEyeSlash} label={t('hidden')} />}
      {card.breakingUntil && <BreakingTag card={card} />}
      {notice && (
        <Tag tint="notice" icon={TOPIC_ICONS[notice.topic]} label={t(`topic.${notice.topic}`)} />
      )}
      {time && <Tag label={time} />}
      {problem && <Tag {...STATUS_LOOKS[problem.status]} label={t(`status.${problem.status}`)} />}
      {problem && <Tag label={t(`category.${problem.category}`)} />}
    </Row>
  );
}

export function MeTooButton({ card: { id, authorId, problem } }: { card: NewsCard }) {
  const backs = useMarks(id)?.meToo === true;
  const isOwn = useMe()?.id === authorId;
  if (!problem) return null;
  const isFixed = isOwn || problem.status === 'resolved';
  const ink = backs ? 'onFill' : isFixed ? 'secondary' : 'brandStrong';
  return (
    <Touchable
      role="checkbox"
      aria-checked={backs}
      disabled={isFixed}
      onPress={() => void setMeToo(id, !backs)}
      style={styles.target}
    >
      <Row gap="xs" style={!isFixed || backs ? [styles.meToo, backs && styles.backed] : null}>
        <Icon icon={faHand} size={16} colour={ink} />
        <Text variant="label" colour={ink}>
          {t('meToo', { count: problem.meTooCount })}
        </Text>
      </Row>
    </Touchable>
  );
}

export function SaveAndShare({ card, size = 18 }: { card: NewsCard; size?: number }) {
  const isSaved = useMarks(card.id)?.saved === true;
  if (card.status !== 'published') return null;
  return (
    <>
      <IconButton
        icon={faBookmark}
        size={size}
        colour={isSaved ? 'brand' : 'secondary'}
        label={t(isSaved ? 'unsave' : 'save')}
        onPress={() => setSaved(card.id, !isSaved)}
      />
      <IconButton
        icon={faShareNodes}
        size={size}
        colour="secondary"
        label={common('share')}
        onPress={() => shareItem(card)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, justifyContent: 'center', alignSelf: 'flex-start' },
  meToo: {
    minHeight: 32,
    paddingHorizontal: space.sm,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colours.brandStrong,
  },
  backed: { backgroundColor: colours.brandStrong },
});
