import { StyleSheet } from 'react-native';
import { colours, radius, shadows, sizes, space } from '../../../../../constants/theme';

export const styles = StyleSheet.create({
  list: { flex: 1 },
  pillTarget: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    minHeight: sizes.target,
    justifyContent: 'center',
  },
  pill: {
    ...shadows.floating,
    paddingHorizontal: space.md,
    paddingVertical: 7,
    borderRadius: radius.round,
    backgroundColor: colours.text,
  },
  upToDate: { paddingTop: space.xs, paddingBottom: space.md },
  rule: { flex: 1, height: 1, backgroundColor: colours.border },
  ruleText: { flexShrink: 1 },
});
