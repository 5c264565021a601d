import { StyleSheet } from 'react-native';
import { colours, radius } from '../../../../../constants/theme';

export const styles = StyleSheet.create({
  preview: {
    width: 216,
    aspectRatio: 9 / 16,
    alignSelf: 'center',
    borderRadius: radius.card,
    backgroundColor: colours.night,
  },
});
