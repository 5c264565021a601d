import { StyleSheet } from 'react-native';
import { colours, radius, tints } from '../../../../constants/theme';

export const styles = StyleSheet.create({
  bell: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: tints.brand.ground,
  },
  unread: { width: 10, height: 10, borderRadius: radius.round, backgroundColor: colours.brand },
});
