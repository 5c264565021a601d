import { StyleSheet, View } from 'react-native';
import { typography } from '../../constants/theme';
import { Icon, type IconDefinition } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

/** A line of small text after its icon, for a card. */
export const Fact = ({
  icon,
  text,
  lines,
}: {
  icon: IconDefinition;
  text: string;
  lines?: number;
}) => (
  <Row top>
    <View style={styles.icon}>
      <Icon icon={icon} size={14} colour="brand" />
    </View>
    <Text variant="small" fill numberOfLines={lines}>
      {text}
    </Text>
  </Row>
);

const styles = StyleSheet.create({
  icon: { height: typography.small.lineHeight, justifyContent: 'center' },
});
