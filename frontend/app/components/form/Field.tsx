import type { ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { colours, radius, space, typography } from '../../../constants/theme';
import type { Form } from '../../hooks/useSchemaForm';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

export interface FieldProps<Values extends FieldValues> {
  form: Form<Values>;
  name: Path<Values>;
  label: string;
  hint?: string;
}

interface Props {
  /** Leave out where the field's place says what it is. */
  label?: string;
  hint?: string;
  error?: string;
  counter?: string;
  children: ReactNode;
}

/** A label over a control, and its hint or error under it. */
export function Field({ label, hint, error, counter, children }: Props) {
  return (
    <Column gap="xs">
      {label ? (
        <Row spread>
          <Text variant="label" fill>
            {label}
          </Text>
          {counter ? (
            <Text variant="caption" colour="secondary">
              {counter}
            </Text>
          ) : null}
        </Row>
      ) : null}
      {children}
      {error ? (
        <Text variant="small" colour="error" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" colour="secondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: 46,
    paddingHorizontal: 12,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colours.fieldBorder,
    borderRadius: radius.field,
    backgroundColor: colours.page,
  },
  text: { fontSize: typography.body.fontSize, color: colours.text },
  wrong: { borderColor: colours.error },
  picker: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
