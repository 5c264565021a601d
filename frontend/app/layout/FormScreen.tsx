import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { colours, radius } from '../../constants/theme';
import { Button } from '../components/Button';
import { SubmitButton, type SubmitProps } from '../components/form';
import { Row } from '../components/Stack';
import { Text } from '../components/Text';
import type { Form } from '../hooks/useSchemaForm';
import { common } from '../i18n/common';
import { confirm } from '../services/prompts';
import { Page, Screen, type ScreenFrameProps } from './Screen';

interface Props<Values extends FieldValues> extends Omit<ScreenFrameProps, 'footer'> {
  form: Form<Values>;
  submit: SubmitProps;
  /** Set when what is typed is kept as a draft, so that leaving needs no question. */
  keepsDraft?: boolean;
}

function useLeaveQuestion<Values extends FieldValues>(form: Form<Values>, keepsDraft?: boolean) {
  const navigation = useNavigation();
  usePreventRemove(!keepsDraft && form.formState.isDirty, ({ data }) => {
    if (!form.hasUnsavedChanges()) return navigation.dispatch(data.action);
    const question = {
      title: common('leaveTitle'),
      message: common('leaveMessage'),
      confirmLabel: common('leave'),
      destructive: true,
    };
    void confirm(question).then((leaves) => leaves && navigation.dispatch(data.action));
  });
}

/** A form on one page, with its button pinned below. It asks before losing what was typed. */
export function FormScreen<Values extends FieldValues>({
  form,
  submit,
  keepsDraft,
  children,
  ...frame
}: Props<Values>) {
  useLeaveQuestion(form, keepsDraft);
  return (
    <Screen {...frame} footer={<SubmitButton problem={form.problem} {...submit} />}>
      <Page>{children}</Page>
    </Screen>
  );
}

export function StepHeading({
  step,
  steps,
  title,
  hint,
}: {
  step: number;
  steps: number;
  title: string;
  hint?: string;
}) {
  return (
    <>
      <Row
        gap="xs"
        role="img"
        aria-label={common('step', { step: step + 1, steps })}
        style={styles.dots}
      >
        {Array.from({ length: steps }, (_, dot) => (
          <View
            key={dot}
            style={[styles.dot, dot <= step && styles.reached, dot === step && styles.current]}
          />
        ))}
      </Row>
      <Text variant="headline" role="heading" aria-level={2}>
        {title}
      </Text>
      {hint ? <Text colour="secondary">{hint}</Text> : null}
    </>
  );
}

export interface FormStep<Values extends FieldValues> {
  title: string;
  hint?: string;
  /** Checked before moving on. */
  fields: Path<Values>[];
  content: ReactNode;
}

/** A form of one question a step. A fault found on submitting goes back to its step. */
export function StepFormScreen<Values extends FieldValues>({
  form,
  submit,
  keepsDraft,
  steps,
  ...frame
}: Omit<Props<Values>, 'children'> & { steps: FormStep<Values>[] }) {
  const [index, setIndex] = useState(0);
  useLeaveQuestion(form, keepsDraft);
  // The form checks a field again as it changes only after a submit, which Continue is not.
  const { subscribe, trigger, getFieldState } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name }) {
          const field = name as Path<Values> | undefined;
          if (field && getFieldState(field).invalid) void trigger(field);
        },
      }),
    [subscribe, trigger, getFieldState],
  );
  const step = steps[index];
  if (!step) return null;

  async function finish() {
    await submit.onPress();
    const faulty = steps.findIndex(({ fields }) =>
      fields.some((field) => form.getFieldState(field).invalid),
    );
    if (faulty >= 0) setIndex(faulty);
  }
  const advance = async () => {
    await form.settle();
    if (await form.trigger(step.fields)) setIndex(index + 1);
  };
  const footer =
    index === steps.length - 1 ? (
      <SubmitButton problem={form.problem} {...submit} onPress={finish} />
    ) : (
      <Button label={common('continue')} onPress={advance} />
    );
  return (
    <Screen
      {...frame}
      onBack={index > 0 ? () => setIndex(index - 1) : frame.onBack}
      footer={footer}
    >
      <Page key={index}>
        <StepHeading step={index} steps={steps.length} title={step.title} hint={step.hint} />
        {step.content}
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  dots: { justifyContent: 'center' },
  dot: { width: 8, height: 8, borderRadius: radius.round, backgroundColor: colours.border },
  reached: { backgroundColor: colours.brand },
  current: { width: 24 },
});
