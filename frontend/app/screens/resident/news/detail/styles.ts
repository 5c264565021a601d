import { StyleSheet } from 'react-native';
import { colours, sizes, space, typography } from '../../../../../constants/theme';

const AVATAR_INDENT = 48;

export const styles = StyleSheet.create({
  underName: { paddingLeft: AVATAR_INDENT },
  reply: {
    marginLeft: space.lg,
    paddingLeft: space.sm,
    borderLeftWidth: 2,
    borderLeftColor: colours.border,
  },
  input: {
    flex: 1,
    minWidth: 0,
    height: sizes.target,
    paddingHorizontal: space.md,
    paddingVertical: 11,
    borderRadius: sizes.target / 2,
    backgroundColor: colours.card,
    fontSize: typography.body.fontSize,
    color: colours.text,
  },
  tallInput: { height: sizes.target * 2 },
});
