import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colours, radius, shadows, space } from '../../constants/theme';
import { Touchable } from './Touchable';

interface Props {
  children: ReactNode;
  onPress?(): void;
  /**
   * Set it when the card holds buttons of its own, which cannot sit inside another. A tap still
   * opens the card; give keyboards and screen readers a link inside it too.
   */
  hasControls?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ onPress, hasControls, style, ...props }: Props) {
  if (!onPress) return <View style={[styles.card, style]} {...props} />;
  const passive = hasControls && ({ role: 'article', accessible: false, tabIndex: -1 } as const);
  return <Touchable onPress={onPress} style={[styles.card, style]} {...passive} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    ...shadows.card,
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colours.card,
  },
});
