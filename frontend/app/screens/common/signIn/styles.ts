import { StyleSheet } from 'react-native';
import { typography } from '../../../../constants/theme';

export const SIGN_IN_STEPS = 3;

export const styles = StyleSheet.create({
  phone: { fontSize: typography.heading.fontSize },
  code: { fontSize: typography.display.fontSize, letterSpacing: 10, textAlign: 'center' },
});
