import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useRef, useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, space } from '../../constants/theme';
import { common } from '../i18n/common';
import { IconButton } from './Button';
import { Picture, type PicturedPhoto } from './Picture';
import { Row } from './Stack';
import { Text } from './Text';

interface Props {
  photos: PicturedPhoto[];
  first: number;
  isPrivate?: boolean;
  onClose(): void;
}

/** Whole photos, full screen, a swipe apart. */
export function Gallery({ photos, first, isPrivate, onClose }: Props) {
  const { width } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const [index, setIndex] = useState(first);
  const pager = useRef<ScrollView>(null);
  const show = (page: number, animated = true) =>
    pager.current?.scrollTo({ x: page * width, animated });
  return (
    <Modal
      visible
      animationType="fade"
      onRequestClose={onClose}
      statusBarTranslucent
      aria-label={common('photos')}
    >
      {/* On the web a click bubbles out of a modal, and would open the card that holds it. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={[styles.gallery, { paddingTop: top, paddingBottom: bottom }]}
      >
        <Row spread style={styles.bar}>
          <Text variant="label" colour="onFill">
            {index + 1} / {photos.length}
          </Text>
          <IconButton icon={faXmark} colour="onFill" label={common('close')} onPress={onClose} />
        </Row>
        <ScrollView
          ref={pager}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          onContentSizeChange={() => show(index, false)}
          scrollEventThrottle={50}
          onScroll={({ nativeEvent }) => setIndex(Math.round(nativeEvent.contentOffset.x / width))}
        >
          {photos.map((photo, page) => (
            <Pressable
              key={photo.key}
              accessible={false}
              tabIndex={-1}
              style={[styles.page, { width }]}
            >
              {Math.abs(page - index) <= 1 && (
                <Picture photo={photo} fit="contain" isPrivate={isPrivate} style={styles.page} />
              )}
            </Pressable>
          ))}
        </ScrollView>
        <Row style={styles.bar}>
          <IconButton
            icon={faChevronLeft}
            colour="onFill"
            label={common('previous')}
            disabled={index === 0}
            onPress={() => show(index - 1)}
          />
          <Text variant="small" colour="onFill" centred fill>
            {photos[index]?.description}
          </Text>
          <IconButton
            icon={faChevronRight}
            colour="onFill"
            label={common('next')}
            disabled={index === photos.length - 1}
            onPress={() => show(index + 1)}
          />
        </Row>
      </Pressable>
    </Modal>
  );
}

const styles = StyleSheet.create({
  gallery: { flex: 1, backgroundColor: colours.night },
  bar: { paddingHorizontal: space.md, paddingVertical: space.xs },
  page: { height: '100%' },
});
