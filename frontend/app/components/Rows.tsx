import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { colours, sizes, space } from '../../constants/theme';
import { Icon, type IconDefinition } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Labelled {
  label: string;
  detail?: string;
}

function Labels({ label, detail, destructive }: Labelled & { destructive?: boolean }) {
  return (
    <Column fill gap="none">
      <Text colour={destructive ? 'error' : 'text'}>{label}</Text>
      {detail ? (
        <Text variant="small" colour="secondary">
          {detail}
        </Text>
      ) : null}
    </Column>
  );
}

interface MenuRowProps extends Labelled {
  icon?: IconDefinition;
  destructive?: boolean;
  /** Leave out the chevron of a row that opens no screen. */
  plain?: boolean;
  onPress(): unknown;
}

export function MenuRow({ icon, plain, onPress, ...labels }: MenuRowProps) {
  return (
    <Touchable onPress={() => void onPress()} style={styles.row}>
      {icon && <Icon icon={icon} colour={labels.destructive ? 'error' : 'brand'} />}
      <Labels {...labels} />
      {!plain && <Icon icon={faChevronRight} size={14} colour="hint" />}
    </Touchable>
  );
}

interface ToggleProps extends Labelled {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, ...labels }: ToggleProps) {
  return (
    <Row style={styles.row}>
      <Labels {...labels} />
      <Switch
        aria-label={labels.label}
        value={value}
        onValueChange={onChange}
        color={colours.brandStrong}
        style={styles.switch}
      />
    </Row>
  );
}

export function CheckRow({ value, onChange, ...labels }: ToggleProps) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={[styles.box, value && styles.checked]}>
        {value && <Icon icon={faCheck} size={14} colour="onFill" />}
      </View>
      <Labels {...labels} />
    </Touchable>
  );
}

/** A heading over part of a page, with perhaps a link at its end. */
export function SectionTitle({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <Row spread>
      <Text variant="title" role="heading" aria-level={2} fill>
        {title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.header,
    paddingVertical: space.xs,
  },
  switch: { marginVertical: 12 },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colours.fieldBorder,
  },
  checked: { backgroundColor: colours.brandStrong, borderColor: colours.brandStrong },
});
