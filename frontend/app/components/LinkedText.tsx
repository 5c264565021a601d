import { StyleSheet } from 'react-native';
import { openOutside } from '../services/links';
import { linkSpans } from '../utils/linkSpans';
import { Text } from './Text';

/** A user's text, with its web addresses and phone numbers made tappable. */
export function LinkedText({
  children,
  variant,
}: {
  children: string;
  variant?: 'body' | 'small';
}) {
  return (
    <Text variant={variant} selectable>
      {linkSpans(children).map(({ text, url }, index) =>
        url ? (
          <Text
            key={index}
            role="link"
            variant={variant}
            colour="brandStrong"
            style={styles.link}
            onPress={() => void openOutside(url)}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
