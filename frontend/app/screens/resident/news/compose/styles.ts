import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ saved: { flexShrink: 1, textAlign: 'right' } });
