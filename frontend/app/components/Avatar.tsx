import { upperTurkish } from '@citylife/contract/turkish';
import { StyleSheet, View } from 'react-native';
import { avatarColours, radius } from '../../constants/theme';
import { Text } from './Text';

/** A name's initials, on a colour that the name picks. */
export function Avatar({ name, size = 38 }: { name: string; size?: number }) {
  const initials = name
    .split(' ')
    .slice(0, 2)
    .map(([first = '']) => first)
    .join('');
  const sum = Array.from(name).reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: avatarColours[sum % avatarColours.length] },
      ]}
    >
      <Text variant={size > 50 ? 'headline' : 'label'} colour="onFill" allowFontScaling={false}>
        {upperTurkish(initials)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
