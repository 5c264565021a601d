import { SECOND } from '@citylife/contract/time';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Animated, Easing, Platform, View } from 'react-native';
import { Row } from '../../../../../components/Stack';
import { styles } from '../styles';

const SHOWN_FOR = 6 * SECOND;

interface Props {
  count: number;
  current: number;
  isRunning: boolean;
  onFinished(): void;
}

/** One bar a story. It is also the timer; give it a new `key` for each story. */
export function ProgressBars({ count, current, isRunning, onFinished }: Props) {
  const [progress] = useState(() => new Animated.Value(0));
  const elapsed = useRef(0);
  const finish = useEffectEvent(onFinished);
  useEffect(() => {
    if (!isRunning) return;
    const startedAt = Date.now();
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: Math.max(0, SHOWN_FOR - elapsed.current),
      easing: Easing.linear,
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start(({ finished }) => finished && finish());
    return () => {
      elapsed.current += Date.now() - startedAt;
      animation.stop();
    };
  }, [isRunning, progress]);
  return (
    <Row gap="xs">
      {Array.from({ length: count }, (_, bar) => (
        <View key={bar} style={styles.track}>
          {bar <= current && (
            <Animated.View
              style={[styles.progress, bar === current && { transform: [{ scaleX: progress }] }]}
            />
          )}
        </View>
      ))}
    </Row>
  );
}
