import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { colours, radius, shadows, sizes, space, type Colour } from '../../constants/theme';
import { Text } from './Text';

// Above the tab bar, or a form's submit button.
const CLEARANCE = 85;

const withEdge = (edge: Colour) =>
  function Message({ text1, text2, isVisible, hide, onPress }: ToastConfigParams<unknown>) {
    if (!isVisible) return null;
    function press() {
      hide();
      onPress();
    }
    return (
      <Pressable
        role="alert"
        onPress={press}
        style={[styles.toast, { borderLeftColor: colours[edge] }]}
      >
        <Text variant="label">{text1}</Text>
        {text2 ? <Text variant="small">{text2}</Text> : null}
      </Pressable>
    );
  };

const config = { success: withEdge('success'), error: withEdge('error'), info: withEdge('info') };

export function ToastHost() {
  return (
    <Toast
      config={config}
      position="bottom"
      bottomOffset={useSafeAreaInsets().bottom + CLEARANCE}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    ...shadows.floating,
    width: '92%',
    maxWidth: sizes.column - space.xl,
    padding: space.md,
    borderLeftWidth: space.xs,
    borderRadius: radius.field,
    backgroundColor: colours.page,
  },
});
