import { latitude, longitude, parseDegrees, type Position } from '@citylife/contract/places';
import { useWatch, type Path, type PathValue } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Field, TextField } from '../../components/form';
import { Column, Row } from '../../components/Stack';
import type { Form } from '../../hooks/useSchemaForm';
import { TownMap } from '../map';
import { t } from './texts';

const AXES = ['lat', 'lng'] as const;

/** A position as a form holds it. */
export interface TypedPosition {
  lat: string;
  lng: string;
}

export const typedPosition = (place?: Record<keyof Position, number | null>): TypedPosition => ({
  lat: String(place?.lat ?? ''),
  lng: String(place?.lng ?? ''),
});

// Text that is no number becomes 0, which is out of bounds and so gets the same advice.
const degreesOf = (typed: string) => (typed.trim() ? parseDegrees(typed) || 0 : null);

/** The `toInput` of a form that has `PositionFields`. */
export const withPosition = <Values extends TypedPosition>(values: Values) => ({
  ...values,
  lat: degreesOf(values.lat),
  lng: degreesOf(values.lng),
});

interface Props<Values extends TypedPosition> {
  form: Form<Values>;
  pinLabel: string;
  centre?: Position;
}

/** A form's `lat` and `lng`, set by a tap on the map or typed. */
export function PositionFields<Values extends TypedPosition>({
  form,
  pinLabel,
  centre,
}: Props<Values>) {
  const typed = withPosition(useWatch({ control: form.control }) as Values);
  const [lat, lng] = [latitude.safeParse(typed.lat).data, longitude.safeParse(typed.lng).data];

  function place(position: Position) {
    for (const axis of AXES) {
      const value = position[axis].toFixed(5) as PathValue<Values, Path<Values>>;
      form.setValue(axis as Path<Values>, value, { shouldDirty: true });
    }
    form.clearErrors([...AXES] as Path<Values>[]);
  }
  return (
    <>
      <Field label={t('position')} hint={t('positionHint')}>
        <TownMap
          pins={lat && lng ? [{ id: 'placed', lat, lng, label: pinLabel }] : []}
          onPlace={place}
          centre={centre}
          style={styles.map}
        />
      </Field>
      <Row top>
        {AXES.map((axis) => (
          <Column key={axis} fill>
            <TextField
              form={form}
              name={axis as Path<Values>}
              label={t(axis)}
              inputMode="decimal"
            />
          </Column>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ map: { height: 280 } });
