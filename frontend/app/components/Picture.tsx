import { mediaRoutes, photoPath, type Photo } from '@citylife/contract/media';
import { Image, type ImageStyle } from 'expo-image';
import { PixelRatio, StyleSheet, type StyleProp } from 'react-native';
import { colours, radius, sizes } from '../../constants/theme';
import { useRoute } from '../hooks/useRoute';
import { SERVER_URL } from '../services/serverAddress';
import { localCopies } from '../services/uploads';

export type PicturedPhoto = Pick<Photo, 'key'> & Partial<Photo>;

interface Props {
  photo: PicturedPhoto;
  /** About how wide it is drawn, in points, which picks the size to load. Leave out for the full one. */
  width?: number;
  fit?: 'cover' | 'contain';
  /** For a photo that nothing public shows, such as a draft's: its owner and editors can see it. */
  isPrivate?: boolean;
  style?: StyleProp<ImageStyle>;
  onLoadEnd?(): void;
}

// Beyond two pixels a point the eye gains little, and data costs money.
const density = Math.min(2, PixelRatio.get());

function PublicPicture({
  photo,
  width,
  fit = 'cover',
  style,
  onLoadEnd,
  pass,
}: Props & { pass?: string | null }) {
  const uri =
    localCopies.get(photo.key) ??
    (pass !== null && SERVER_URL + photoPath(photo.key, width && width * density, pass));
  return (
    <Image
      source={uri || null}
      placeholder={
        photo.blurhash && fit === 'cover'
          ? { blurhash: photo.blurhash, width: 8, height: 8 }
          : undefined
      }
      placeholderContentFit="cover"
      contentFit={fit}
      recyclingKey={photo.key}
      accessible={photo.description !== undefined}
      accessibilityLabel={photo.description ?? ''}
      onLoadEnd={onLoadEnd}
      style={[fit === 'cover' && styles.ground, style]}
    />
  );
}

function PrivatePicture(props: Props) {
  const { key } = props.photo;
  const { data } = useRoute(
    mediaRoutes.pass,
    { params: { key } },
    { keep: 'never', skip: localCopies.has(key) },
  );
  return <PublicPicture {...props} pass={data?.pass ?? null} />;
}

export const Picture = (props: Props) =>
  props.isPrivate ? <PrivatePicture {...props} /> : <PublicPicture {...props} />;

export const Thumbnail = (props: Pick<Props, 'photo' | 'isPrivate'>) => (
  <Picture width={sizes.thumbnail} style={styles.thumbnail} {...props} />
);

const styles = StyleSheet.create({
  ground: { backgroundColor: colours.border },
  thumbnail: { width: sizes.thumbnail, height: sizes.thumbnail, borderRadius: radius.field },
});
