import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { colours, typography, type Colour } from '../../constants/theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  colour?: Colour;
  centred?: boolean;
  /** Takes the free width of its row, and wraps within it. */
  fill?: boolean;
}

export function Text({ variant = 'body', colour = 'text', centred, fill, style, ...props }: Props) {
  return (
    <NativeText
      style={[
        variants[variant],
        inks[colour],
        styles.text,
        centred && styles.centred,
        fill && styles.fill,
        style,
      ]}
      {...props}
    />
  );
}

const variants = StyleSheet.create(typography);
const inks = StyleSheet.create(
  Object.fromEntries(Object.entries(colours).map(([name, color]) => [name, { color }])),
);
const styles = StyleSheet.create({
  text: { maxWidth: '100%' },
  centred: { textAlign: 'center' },
  fill: { flex: 1, minWidth: 0 },
});
