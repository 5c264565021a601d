import { StyleSheet } from 'react-native';
import { colours, radius, sizes, space } from '../../../../constants/theme';

export const styles = StyleSheet.create({
  breaking: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.target,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: colours.brandStrong,
  },
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexBasis: '20%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 2,
    paddingVertical: 12,
  },
  wideTile: { flexBasis: '40%' },
});
