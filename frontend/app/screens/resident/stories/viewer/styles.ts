import { StyleSheet } from 'react-native';
import { colours, radius, space } from '../../../../../constants/theme';

export const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colours.night },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  top: { paddingHorizontal: space.sm, paddingTop: space.sm },
  track: {
    flex: 1,
    height: 3,
    borderRadius: radius.round,
    overflow: 'hidden',
    backgroundColor: colours.veil,
  },
  progress: { flex: 1, transformOrigin: 'left', backgroundColor: colours.onFill },
  bottom: { paddingHorizontal: space.sm },
});
