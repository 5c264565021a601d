import { StyleSheet } from 'react-native';
import { space } from '../../../../../constants/theme';

export const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  words: { flexGrow: 1, flexShrink: 1 },
  name: { paddingRight: space.xl },
  heart: { position: 'absolute', top: space.xs, right: space.xs },
});
