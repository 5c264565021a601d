import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { StyleSheet, TextInput } from 'react-native';
import { colours, radius, sizes, space, typography } from '../../constants/theme';
import { common } from '../i18n/common';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Row } from './Stack';

interface Props {
  label: string;
  value: string;
  onChange(text: string): void;
  autoFocus?: boolean;
}

export function SearchBox({ label, value, onChange, autoFocus }: Props) {
  return (
    <Row style={styles.box}>
      <Icon icon={faMagnifyingGlass} size={16} colour="hint" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colours.hint}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCorrect={false}
        maxLength={100}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={faXmark}
          size={16}
          colour="hint"
          label={common('clear')}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: space.md, borderRadius: radius.round, backgroundColor: colours.card },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    fontSize: typography.body.fontSize,
    color: colours.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
