import { townDate, townInstant, townTime } from '@citylife/contract/time';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { language } from '../../i18n';
import { common } from '../../i18n/common';
import { formatDay } from '../../i18n/dates';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { fieldStyles } from './Field';

export interface ClockInputProps {
  mode: 'date' | 'time';
  label: string;
  /** YYYY-MM-DD or HH:mm, on the town's clocks; empty when there is none. */
  value: string;
  onChange(value: string): void;
}

/** The platform's own date or time picker. */
export function ClockInput({ mode, label, value, onChange }: ClockInputProps) {
  const [picked, setPicked] = useState<Date>();
  const isDate = mode === 'date';

  function open() {
    const now = Date.now();
    setPicked(
      new Date(
        value === ''
          ? now
          : isDate
            ? townInstant(value, '12:00')
            : townInstant(townDate(now), value),
      ),
    );
  }
  function choose(date: Date) {
    setPicked(undefined);
    onChange((isDate ? townDate : townTime)(date.getTime()));
  }

  const shared = { mode, timeZoneName: 'Europe/Istanbul' } as const;
  const shown = value && (isDate ? formatDay(townInstant(value)) : value);
  return (
    <>
      <Touchable
        aria-label={`${label}: ${shown || common('choose')}`}
        onPress={open}
        style={[fieldStyles.box, fieldStyles.picker]}
      >
        <Text colour={shown ? 'text' : 'hint'}>{shown || common(mode)}</Text>
      </Touchable>
      {picked && Platform.OS === 'android' && (
        <DateTimePicker
          {...shared}
          is24Hour
          value={picked}
          onValueChange={(_event, date) => choose(date)}
          onDismiss={() => setPicked(undefined)}
        />
      )}
      {picked && Platform.OS === 'ios' && (
        <Sheet
          title={label}
          onClose={() => setPicked(undefined)}
          footer={<Button label={common('done')} onPress={() => choose(picked)} />}
        >
          <DateTimePicker
            {...shared}
            display="spinner"
            themeVariant="light"
            locale={language()}
            value={picked}
            onValueChange={(_event, date) => setPicked(date)}
          />
        </Sheet>
      )}
    </>
  );
}
