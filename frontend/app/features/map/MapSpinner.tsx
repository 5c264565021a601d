import { ActivityIndicator, StyleSheet } from 'react-native';
import { colours, space } from '../../../constants/theme';
import { common } from '../../i18n/common';

/** In a corner, because the pins can be used while the streets still load. */
export const MapSpinner = () => (
  <ActivityIndicator aria-label={common('loading')} color={colours.brand} style={styles.corner} />
);

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: space.md, left: space.md },
});
