import { StyleSheet } from 'react-native';
import { radius, sizes, space, tints } from '../../../../../constants/theme';

export const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: space.md },
  noPhoto: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: tints.brand.ground,
  },
  name: { paddingRight: space.xl },
  heart: { position: 'absolute', top: space.xs, right: space.xs },
});
