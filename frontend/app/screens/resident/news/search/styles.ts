import { StyleSheet } from 'react-native';
import { space } from '../../../../../constants/theme';

export const styles = StyleSheet.create({ query: { paddingHorizontal: space.md } });
