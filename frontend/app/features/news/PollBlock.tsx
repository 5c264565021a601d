import { isPollOpen, totalVotes, votePercent, type Poll } from '@citylife/contract/polls';
import { toMillis } from '@citylife/contract/time';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { useEffect, useState } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { colours, radius, sizes, space } from '../../../constants/theme';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useNow } from '../../hooks/useNow';
import { formatDuration } from '../../i18n/dates';
import { vote } from './itemActions';
import { newsText as t } from './texts';

export function formatPercent(percent: number) {
  const digit = Math.round(percent * 10) % 10;
  return t('percent', { whole: Math.floor(percent), tenth: digit ? t('tenth', { digit }) : '' });
}

function Bar({ percent, isMine }: { percent: number; isMine: boolean }) {
  const [scaleX] = useState(() => new Animated.Value(percent / 100));
  useEffect(() => {
    Animated.timing(scaleX, {
      toValue: percent / 100,
      duration: 300,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [scaleX, percent]);
  return (
    <Animated.View style={[styles.bar, isMine && styles.myBar, { transform: [{ scaleX }] }]} />
  );
}

interface Props {
  newsId: string;
  title: string;
  poll: Poll;
  myVote: string | undefined;
}

/** Choose, then confirm. Once this reader has voted, or it has closed, it shows results only. */
export function PollBlock({ newsId, title, poll, myVote }: Props) {
  const now = useNow();
  const [choice, setChoice] = useState<string>();
  const isOpen = isPollOpen(poll, now);
  const canVote = isOpen && myVote === undefined;
  const total = totalVotes(poll);
  const votes = t('votes', { count: total });
  return (
    <Column>
      <View role={canVote ? 'radiogroup' : 'list'} aria-label={title} style={styles.options}>
        {poll.options.map((option) => {
          const percent = votePercent(option.votes, total);
          const [isMine, isChosen] = [option.id === myVote, canVote && option.id === choice];
          const label = [
            option.text,
            formatPercent(percent),
            t('votes', { count: option.votes }),
            ...(isMine ? [t('myVote')] : []),
          ].join(', ');
          const content = (
            <>
              <Bar percent={percent} isMine={isMine} />
              {canVote && <View style={[styles.radio, isChosen && styles.radioOn]} />}
              <Text variant={isMine ? 'strong' : 'body'} style={styles.text}>
                {option.text}
              </Text>
              {isMine && <Icon icon={faCircleCheck} size={16} colour="brandStrong" />}
              <Text variant="label" style={styles.share}>
                {formatPercent(percent)}
              </Text>
              <Text variant="caption">{option.votes}</Text>
            </>
          );
          return canVote ? (
            <Touchable
              key={option.id}
              role="radio"
              aria-checked={isChosen}
              aria-label={label}
              onPress={() => setChoice(option.id)}
              style={[styles.option, isChosen && styles.chosen]}
            >
              {content}
            </Touchable>
          ) : (
            <View
              key={option.id}
              role="listitem"
              accessible
              aria-label={label}
              style={styles.option}
            >
              {content}
            </View>
          );
        })}
      </View>
      {canVote && choice !== undefined && (
        <>
          <Button compact label={t('vote')} onPress={() => vote(newsId, choice)} />
          <Text variant="caption" colour="secondary" centred>
            {t('voteIsFinal')}
          </Text>
        </>
      )}
      <Row gap="xs">
        {isOpen && <View style={styles.live} />}
        <Text variant="caption" colour="secondary" fill>
          {isOpen
            ? t('pollLive', { votes, left: formatDuration(toMillis(poll.closesAt) - now) })
            : t('pollFinal', { votes })}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  options: { gap: 8 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: sizes.target,
    paddingHorizontal: 12,
    paddingVertical: space.xs,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: radius.field,
    backgroundColor: colours.page,
  },
  chosen: { borderColor: colours.brandStrong },
  bar: { position: 'absolute', inset: 0, transformOrigin: 'left', backgroundColor: colours.fill },
  myBar: { backgroundColor: colours.brandTint },
  radio: {
    width: 18,
    height: 18,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colours.secondary,
  },
  radioOn: { borderWidth: 6, borderColor: colours.brandStrong },
  text: { flexShrink: 1 },
  share: { marginLeft: 'auto', flexShrink: 0 },
  live: { width: 7, height: 7, borderRadius: radius.round, backgroundColor: colours.success },
});
