import { StyleSheet } from 'react-native';
import { radius, sizes, space } from '../../../../constants/theme';

export const styles = StyleSheet.create({
  pillTarget: { minHeight: sizes.target, justifyContent: 'center', paddingRight: space.sm },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderRadius: radius.round,
  },
  dot: { width: 8, height: 8, borderRadius: radius.round },
});
