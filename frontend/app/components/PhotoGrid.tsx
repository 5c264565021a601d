import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius } from '../../constants/theme';
import { common } from '../i18n/common';
import { Gallery } from './Gallery';
import { Picture, type PicturedPhoto } from './Picture';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MOST_SHOWN = 3;
const GRID_WIDTH = 360;

/** Its height is known before any photo loads, so nothing below it moves. */
function shapeOf([first, second]: PicturedPhoto[]) {
  if (second) return 2.4;
  return first?.width && first.height ? Math.min(2, Math.max(1, first.width / first.height)) : 1.5;
}

/** Up to three photos side by side. A tap opens all of them in the gallery. */
export function PhotoGrid({ photos, isPrivate }: { photos: PicturedPhoto[]; isPrivate?: boolean }) {
  const [opened, setOpened] = useState<number>();
  if (photos.length === 0) return null;
  const shown = photos.slice(0, MOST_SHOWN);
  return (
    <View style={[styles.grid, { aspectRatio: shapeOf(photos) }]}>
      {shown.map((photo, index) => (
        <Touchable
          key={index}
          aria-label={
            photo.description ?? common('photoOf', { index: index + 1, total: photos.length })
          }
          onPress={() => setOpened(index)}
          style={styles.cell}
        >
          <Picture
            photo={photo}
            width={GRID_WIDTH / Math.min(2, shown.length)}
            isPrivate={isPrivate}
            style={StyleSheet.absoluteFill}
          />
          {index === MOST_SHOWN - 1 && photos.length > MOST_SHOWN && (
            <View style={styles.more}>
              <Text variant="heading" colour="onFill">
                +{photos.length - MOST_SHOWN}
              </Text>
            </View>
          )}
        </Touchable>
      ))}
      {opened !== undefined && (
        <Gallery
          photos={photos}
          first={opened}
          isPrivate={isPrivate}
          onClose={() => setOpened(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    gap: 3,
    width: '100%',
    borderRadius: radius.field,
    overflow: 'hidden',
  },
  cell: { flex: 1 },
  more: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colours.scrim },
});
