import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { colours, radius, sizes, space } from '../../../constants/theme';
import { Icon } from '../../components/Icon';
import { OptionSheet } from '../../components/OptionSheet';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { common } from '../../i18n/common';
import { preferencesChanged } from '../../reducers/preferences';
import { useNeighbourhoodOptions } from './NeighbourhoodField';
import { useNeighbourhoodFilter, useNeighbourhoodNames } from './useTown';

/** Shows and changes the neighbourhood filter that `useNeighbourhoodFilter` gives. */
export function NeighbourhoodChip() {
  const dispatch = useDispatch();
  const [isOpen, setIsOpen] = useState(false);
  const chosen = useNeighbourhoodFilter() ?? null;
  const name = useNeighbourhoodNames(chosen) || common('all');
  const options = useNeighbourhoodOptions(common('all'));
  return (
    <>
      <Touchable
        aria-label={`${common('neighbourhood')}: ${name}`}
        onPress={() => setIsOpen(true)}
        style={styles.target}
      >
        <Row gap="xs" style={styles.chip}>
          <Icon icon={faLocationDot} size={14} colour="brand" />
          <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.name}>
            {name}
          </Text>
          <Icon icon={faChevronDown} size={10} />
        </Row>
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={common('neighbourhood')}
          options={options}
          chosen={[chosen]}
          onChoose={(neighbourhoodId) => dispatch(preferencesChanged({ neighbourhoodId }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, minHeight: sizes.target, justifyContent: 'center' },
  chip: {
    minHeight: 34,
    paddingHorizontal: space.sm,
    borderRadius: radius.round,
    backgroundColor: colours.card,
  },
  name: { flexShrink: 1 },
});
