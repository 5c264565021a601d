import { fold } from '@citylife/contract/turkish';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, sizes } from '../../constants/theme';
import { common } from '../i18n/common';
import { Button } from './Button';
import type { Option } from './Chips';
import { Icon } from './Icon';
import { SearchBox } from './SearchBox';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SEARCHABLE_FROM = 12;

interface Props<Value> {
  title: string;
  options: readonly Option<Value>[];
  chosen: readonly Value[];
  /** With `multiple` the sheet stays open, and each tap should toggle its value. */
  onChoose(value: Value): void;
  multiple?: boolean;
  onClose(): void;
}

/** A list to choose from, searchable however Turkish is typed. */
export function OptionSheet<Value>({
  title,
  options,
  chosen,
  onChoose,
  multiple,
  onClose,
}: Props<Value>) {
  const [search, setSearch] = useState('');
  const isLong = options.length >= SEARCHABLE_FROM;
  const matching = options.filter(({ label }) => fold(label).includes(fold(search.trim())));
  function choose(value: Value) {
    onChoose(value);
    if (!multiple) onClose();
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      tall={isLong}
      header={isLong && <SearchBox label={common('search')} value={search} onChange={setSearch} />}
      footer={multiple && <Button label={common('done')} onPress={onClose} />}
    >
      <View role={multiple ? 'group' : 'radiogroup'} aria-label={title}>
        {matching.map(({ value, label }) => {
          const isChosen = chosen.includes(value);
          return (
            <Touchable
              key={String(value)}
              role={multiple ? 'checkbox' : 'radio'}
              aria-checked={isChosen}
              onPress={() => choose(value)}
              style={styles.option}
            >
              <Text
                fill
                variant={isChosen ? 'strong' : 'body'}
                colour={isChosen ? 'brandStrong' : 'text'}
              >
                {label}
              </Text>
              {isChosen && <Icon icon={faCheck} size={16} colour="brandStrong" />}
            </Touchable>
          );
        })}
      </View>
      {matching.length === 0 && (
        <Text colour="secondary" centred>
          {common('noMatch')}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    borderBottomWidth: 1,
    borderBottomColor: colours.fill,
  },
});
