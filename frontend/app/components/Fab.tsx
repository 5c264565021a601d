import { StyleSheet } from 'react-native';
import { colours, radius, shadows, space } from '../../constants/theme';
import { Icon, type IconDefinition } from './Icon';
import { Touchable } from './Touchable';

/** A screen's main action, floating over its list. */
export function Fab({
  icon,
  label,
  onPress,
}: {
  icon: IconDefinition;
  label: string;
  onPress(): unknown;
}) {
  return (
    <Touchable aria-label={label} onPress={() => void onPress()} style={styles.fab}>
      <Icon icon={icon} size={24} colour="onFill" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fab: {
    ...shadows.floating,
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colours.brand,
  },
});
