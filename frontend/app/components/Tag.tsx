import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, tints, type Tint } from '../../constants/theme';
import { Icon, type IconDefinition } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tint?: Tint;
  icon?: IconDefinition;
}

/** A small label: a status, a category or a badge. */
export const Tag = memo(function Tag({ label, tint = 'neutral', icon }: Props) {
  const { ground, text } = tints[tint];
  return (
    <View style={[styles.tag, { backgroundColor: ground }]}>
      {icon && <Icon icon={icon} size={12} ink={text} />}
      <Text variant="tag" style={[styles.label, { color: text }]}>
        {label}
      </Text>
    </View>
  );
});

/** A boxed message in the flow of a page. */
export function Note({ label, tint = 'notice', icon }: Props) {
  const { ground, text } = tints[tint];
  return (
    <View style={[styles.note, { backgroundColor: ground }]}>
      {icon && <Icon icon={icon} size={18} ink={text} />}
      <Text variant="small" fill style={{ color: text }}>
        {label}
      </Text>
    </View>
  );
}

const row = { flexDirection: 'row', alignItems: 'center' } as const;
const styles = StyleSheet.create({
  tag: {
    ...row,
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
  note: { ...row, gap: space.sm, padding: space.sm, borderRadius: radius.field },
});
