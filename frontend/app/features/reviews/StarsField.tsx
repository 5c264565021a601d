import { MAX_REVIEW_LENGTH, MAX_STARS, type reviewInputSchema } from '@citylife/contract/reviews';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { StarIcon } from 'react-native-star-rating-widget';
import type { z } from 'zod';
import { colours, sizes } from '../../../constants/theme';
import { Field, TextField, type FieldProps } from '../../components/form';
import { Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import type { Form } from '../../hooks/useSchemaForm';
import { reviewText as t } from './texts';

const CHOICES = Array.from({ length: MAX_STARS }, (_, index) => index + 1);

/**
 * Its value is 1 to 5, or 0 until a star is chosen. Each star is a control of its own, because the
 * widget's swipe area takes no keyboard focus.
 */
export function StarsField<Values extends FieldValues>({
  form,
  name,
  ...labels
}: FieldProps<Values>) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field {...labels} error={fieldState.error?.message}>
      <Row gap="none" role="radiogroup" aria-label={labels.label}>
        {CHOICES.map((stars) => (
          <Touchable
            key={stars}
            role="radio"
            aria-label={t('stars', { stars })}
            aria-checked={stars === field.value}
            onPress={() => field.onChange(stars)}
            style={styles.star}
          >
            <StarIcon
              index={stars - 1}
              type={stars <= field.value ? 'full' : 'empty'}
              size={38}
              color={colours.brand}
            />
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

/** The stars and the text of a `useSchemaForm(reviewInputSchema, { stars: 0, text: '' })`. */
export const ReviewFields = ({ form }: { form: Form<z.input<typeof reviewInputSchema>> }) => (
  <>
    <StarsField form={form} name="stars" label={t('yourStars')} />
    <TextField
      form={form}
      name="text"
      label={t('yourWords')}
      hint={t('isPublic')}
      limit={MAX_REVIEW_LENGTH}
      multiline
    />
  </>
);

const styles = StyleSheet.create({
  star: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
