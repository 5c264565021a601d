import { StyleSheet, View, type ViewProps } from 'react-native';
import { space, type Space } from '../../constants/theme';

interface Props extends ViewProps {
  gap?: Space;
  /** Takes the free space of its parent. */
  fill?: boolean;
}

export function Column({ gap = 'sm', fill, style, ...props }: Props) {
  return <View style={[gaps[gap], fill && styles.fill, style]} {...props} />;
}

export function Row({
  wrap,
  spread,
  top,
  style,
  ...props
}: Props & { wrap?: boolean; spread?: boolean; top?: boolean }) {
  return (
    <Column
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, top && styles.top, style]}
      {...props}
    />
  );
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);
const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
});
