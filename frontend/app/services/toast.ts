import Toast from 'react-native-toast-message';
import { failureText } from '../i18n/refusals';

export const toast = (text: string, more?: { detail?: string; onPress?: () => void }) =>
  Toast.show({
    type: more ? 'info' : 'success',
    text1: text,
    text2: more?.detail,
    onPress: more?.onPress,
  });

export const toastProblem = (text: string) =>
  Toast.show({ type: 'error', text1: text, visibilityTime: 6000 });

export const toastFailure = (thrown: unknown) => toastProblem(failureText(thrown));
