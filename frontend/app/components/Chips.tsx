import { ScrollView, StyleSheet, View } from 'react-native';
import { colours, radius, sizes, space } from '../../constants/theme';
import { Icon, type IconDefinition } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconDefinition;
}

interface ChipProps extends TouchableProps {
  label: string;
  icon?: IconDefinition;
  selected?: boolean;
}

export function Chip({ label, icon, selected, style, ...props }: ChipProps) {
  const ink = selected ? 'onFill' : 'secondary';
  return (
    <Touchable style={[styles.target, style]} {...props}>
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon icon={icon} size={14} colour={ink} />}
        <Text variant="label" colour={ink} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipsProps<Value> {
  /** What is being chosen, for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** `bar` is one line across the top of a screen, which scrolls if it must. */
  layout?: 'bar' | 'wrap' | 'spread';
}

/** A choice of one. */
export function Chips<Value>({
  label,
  options,
  value,
  onChange,
  layout = 'wrap',
}: ChipsProps<Value>) {
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, layout === 'bar' ? styles.grow : styles.wrap]}
    >
      {options.map(({ value: own, ...option }) => (
        <Chip
          key={option.label}
          role="radio"
          aria-checked={own === value}
          selected={own === value}
          onPress={() => onChange(own)}
          style={layout !== 'wrap' && styles.grow}
          {...option}
        />
      ))}
    </View>
  );
  if (layout !== 'bar') return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: radius.round,
    backgroundColor: colours.fill,
  },
  selected: { backgroundColor: colours.brandStrong },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', columnGap: 6 },
  wrap: { flexWrap: 'wrap' },
  grow: { flexGrow: 1 },
  bar: { flexGrow: 0, flexShrink: 0 },
  barContent: { flexGrow: 1, paddingHorizontal: space.md },
});
