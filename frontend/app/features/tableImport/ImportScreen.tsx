import { failsWith, refusalOf } from '@citylife/contract/refusals';
import {
  countOutcomes,
  IMPORT_LIMITS,
  importRefusals,
  type ImportReport,
  type Remark,
  type TableSource,
} from '@citylife/contract/tableImport';
import { faFileArrowUp } from '@fortawesome/free-solid-svg-icons/faFileArrowUp';
import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { TextField } from '../../components/form';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { common } from '../../i18n/common';
import { failureText, refusalText } from '../../i18n/refusals';
import { FormScreen } from '../../layout/FormScreen';
import { pickFile } from '../../services/filePicker';
import { goBack } from '../../services/navigation';
import { toast, toastFailure, toastProblem } from '../../services/toast';
import { Report } from './Report';
import { t } from './texts';

const SIZE = { limit: IMPORT_LIMITS.bytes / 1000 };

const schema = z
  .object({
    text: z
      .string()
      .refine(
        (text) => new TextEncoder().encode(text).length <= IMPORT_LIMITS.bytes,
        failsWith(importRefusals.table_too_large, { values: SIZE }),
      ),
    file: z.object({ name: z.string(), base64: z.string() }).nullable(),
  })
  .transform(({ text, file }): TableSource => (file ? { base64: file.base64 } : { text }));

interface Props<Answer> {
  title: string;
  /** What the list should hold. */
  advice: string;
  placeholder: string;
  columns: Record<string, string>;
  preview(source: TableSource, answers: Answer[]): Promise<ImportReport>;
  save(source: TableSource, answers: Answer[]): Promise<unknown>;
  /** Draws a problem that an answer settles, and gives undefined for any other. */
  renderQuestion?(row: number, problem: Remark, answer: (given: Answer) => unknown): ReactNode;
}

/** Takes a pasted or uploaded list, shows what it would change, and saves it once all is right. */
export function ImportScreen<Answer = never>(props: Props<Answer>) {
  const { title, advice, placeholder, columns, renderQuestion } = props;
  const form = useSchemaForm(schema, { text: '', file: null });
  const file = useWatch({ control: form.control, name: 'file' });
  const [checked, setChecked] = useState<{
    source: TableSource;
    answers: Answer[];
    report: ImportReport;
  }>();

  const check = async (source: TableSource, answers: Answer[]) =>
    setChecked({ source, answers, report: await props.preview(source, answers) });
  // Not `form.submit`, which would count the list as saved and let it be lost without a question.
  const preview = form.handleSubmit((source) =>
    check(source as TableSource, []).catch((failure: unknown) =>
      form.setError('root', { message: failureText(failure) }),
    ),
  );
  const save = form.submit(async (source) => {
    await props.save(source, checked?.answers ?? []);
    toast(common('saved'));
    goBack();
  });

  async function chooseFile() {
    const picked = await pickFile();
    if (!picked) return;
    if (picked.size > IMPORT_LIMITS.bytes) {
      return toastProblem(refusalText(refusalOf(importRefusals.table_too_large, null, SIZE)));
    }
    const base64 = await picked.readBase64();
    form.setValue('file', { name: picked.name, base64 }, { shouldDirty: true });
    await preview();
  }

  if (checked) {
    const count = countOutcomes(checked.report.rows).refused;
    const blockedBy = count > 0 ? t('toCorrect', { count }) : undefined;
    const answer = (given: Answer) =>
      check(checked.source, [...checked.answers, given]).catch(toastFailure);
    const change = () => setChecked(undefined);
    return (
      <FormScreen
        title={title}
        form={form}
        onBack={change}
        submit={{ label: common('save'), onPress: save, blockedBy }}
      >
        <Button compact look="plain" label={t('changeList')} onPress={change} />
        <Report
          report={checked.report}
          columns={columns}
          renderQuestion={(row, problem) => renderQuestion?.(row, problem, answer)}
        />
      </FormScreen>
    );
  }
  return (
    <FormScreen title={title} form={form} submit={{ label: t('preview'), onPress: preview }}>
      <Text colour="secondary">{advice}</Text>
      {file ? (
        <Card>
          <Row>
            <Icon icon={faFileLines} colour="brand" />
            <Text fill>{file.name}</Text>
            <IconButton
              icon={faXmark}
              label={t('removeFile')}
              onPress={() => form.setValue('file', null, { shouldDirty: true })}
            />
          </Row>
        </Card>
      ) : (
        <TextField
          form={form}
          name="text"
          label={t('cells')}
          placeholder={placeholder}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          style={styles.cells}
        />
      )}
      <Button
        compact
        look="outlined"
        icon={faFileArrowUp}
        label={t('chooseFile')}
        onPress={() =>
          void chooseFile().catch(() =>
            toastProblem(refusalText(refusalOf(importRefusals.table_unreadable))),
          )
        }
      />
      <Text variant="caption" colour="secondary">
        {t('limits', { rows: IMPORT_LIMITS.rows, kB: SIZE.limit })}
      </Text>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ cells: { height: 200 } });
