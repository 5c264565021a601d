import type { Story } from '@citylife/contract/stories';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { Picture } from '../../../../../components/Picture';
import { styles } from '../styles';

const RATIO = 9 / 16;
const HOLD_MS = 250;

interface Props {
  story: Story;
  onStep(by: 1 | -1): void;
  onHold(isHeld: boolean): void;
  onLoaded(): void;
}

/** The largest 9:16 frame that fits, with the whole photo inside it. A tap on its left third goes back. */
export function StoryFrame({ story, onStep, onHold, onLoaded }: Props) {
  const [stage, setStage] = useState({ width: 0, height: 0 });
  const width = Math.min(stage.width, stage.height * RATIO);
  const hold = Gesture.LongPress()
    .runOnJS(true)
    .minDuration(HOLD_MS)
    .onStart(() => onHold(true))
    .onFinalize(() => onHold(false));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDuration(HOLD_MS)
    .onEnd(({ x }, isTap) => isTap && onStep(x < stage.width / 3 ? -1 : 1));
  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={Gesture.Race(hold, tap)}>
        <View
          collapsable={false}
          style={styles.stage}
          onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
        >
          <View testID="story-frame" pointerEvents="none" style={{ width, height: width / RATIO }}>
            {width > 0 && (
              <Picture
                key={story.id}
                photo={{ key: story.photoKey }}
                width={width}
                fit="contain"
                isPrivate={story.hiddenReason !== null}
                onLoadEnd={onLoaded}
                style={StyleSheet.absoluteFill}
              />
            )}
          </View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
