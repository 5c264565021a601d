import { StyleSheet, View } from 'react-native';
import { colours, radius, space } from '../../constants/theme';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface TimelineStep {
  title: string;
  detail?: string;
  note?: string;
  /** Still to come. */
  isAhead?: boolean;
}

export function Timeline({ steps }: { steps: TimelineStep[] }) {
  return (
    <View role="list">
      {steps.map(({ title, detail, note, isAhead }, index) => (
        <Row key={index} role="listitem" top>
          <View style={styles.rail}>
            <View style={[styles.dot, isAhead && styles.ahead]} />
            {index < steps.length - 1 && <View style={styles.line} />}
          </View>
          <Column fill gap="none" style={index < steps.length - 1 && styles.spaced}>
            <Text variant={isAhead ? 'small' : 'label'} colour={isAhead ? 'secondary' : 'text'}>
              {title}
            </Text>
            {note ? <Text variant="small">{note}</Text> : null}
            {detail ? (
              <Text variant="caption" colour="secondary">
                {detail}
              </Text>
            ) : null}
          </Column>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { alignSelf: 'stretch', alignItems: 'center', paddingTop: 3, gap: 3 },
  dot: { width: 14, height: 14, borderRadius: radius.round, backgroundColor: colours.brand },
  ahead: { backgroundColor: colours.page, borderWidth: 2, borderColor: colours.fieldBorder },
  line: { flex: 1, width: 2, backgroundColor: colours.border },
  spaced: { paddingBottom: space.md },
});
