import { StyleSheet, View } from 'react-native';
import { radius, sizes, tints } from '../../constants/theme';
import { Icon, type IconDefinition } from './Icon';
import { Thumbnail, type PicturedPhoto } from './Picture';

interface Props {
  photo: PicturedPhoto | undefined;
  /** Stands in when there is no photo, so that cards line up. */
  icon: IconDefinition;
  isPrivate?: boolean;
}

/** A card's thumbnail. */
export const Cover = ({ photo, icon, isPrivate }: Props) =>
  photo ? (
    <Thumbnail photo={photo} isPrivate={isPrivate} />
  ) : (
    <View style={styles.blank}>
      <Icon icon={icon} size={30} colour="brand" />
    </View>
  );

const styles = StyleSheet.create({
  blank: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: tints.brand.ground,
  },
});
