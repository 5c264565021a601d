import { POLL_LIMITS } from '@citylife/contract/polls';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useController } from 'react-hook-form';
import { Button, IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Field, SelectField, TextBox } from '../../../components/form';
import { SectionTitle } from '../../../components/Rows';
import { Column, Row } from '../../../components/Stack';
import type { Form } from '../../../hooks/useSchemaForm';
import { common } from '../../../i18n/common';
import { newsText as t } from '../texts';
import type { ComposerValues } from './values';

/** An edit can reword the options, but not drop the poll or move its end. */
export function PollFields({ form, isEdit }: { form: Form<ComposerValues>; isEdit?: boolean }) {
  const {
    field: { value: options, onChange },
  } = useController({ control: form.control, name: 'poll.options' });
  const errors = form.formState.errors.poll?.options;
  const lengths = Array.from({ length: POLL_LIMITS.mostDays }, (_, day) => ({
    value: day + 1,
    label: common('days', { count: day + 1 }),
  }));
  return (
    <Card>
      <SectionTitle title={t('poll')}>
        {!isEdit && (
          <IconButton
            icon={faTrash}
            size={16}
            colour="secondary"
            label={t('removePoll')}
            onPress={() => form.setValue('hasPoll', false)}
          />
        )}
      </SectionTitle>
      <Field error={errors?.message}>
        {options.map((text, position) => {
          const index = position + 1;
          return (
            <Row key={position} gap="none" top>
              <Column fill>
                <TextBox
                  hideLabel
                  label={t('option', { index })}
                  placeholder={t('option', { index })}
                  value={text}
                  error={errors?.[position]?.message}
                  onChangeText={(next) =>
                    onChange(options.map((other, at) => (at === position ? next : other)))
                  }
                />
              </Column>
              {options.length > POLL_LIMITS.fewestOptions && (
                <IconButton
                  icon={faXmark}
                  size={16}
                  colour="secondary"
                  label={t('removeOption', { index })}
                  onPress={() => onChange(options.filter((_, at) => at !== position))}
                />
              )}
            </Row>
          );
        })}
      </Field>
      {options.length < POLL_LIMITS.mostOptions && (
        <Button
          compact
          look="plain"
          icon={faPlus}
          label={t('addOption')}
          onPress={() => onChange([...options, ''])}
        />
      )}
      {!isEdit && (
        <SelectField
          form={form}
          name="poll.closesInDays"
          label={t('pollLength')}
          options={lengths}
        />
      )}
    </Card>
  );
}
