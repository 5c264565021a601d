import { useEffect, useState, type ComponentType } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { colours, radius, space } from '../../constants/theme';
import { common } from '../i18n/common';
import {
  actionsRequested,
  questionAsked,
  type Question,
  type SheetAction,
} from '../services/prompts';
import type { ActionsSheetProps } from './ActionsSheet';
import { Button } from './Button';
import { CrashGuard } from './CrashGuard';
import { Sheet } from './Sheet';
import { Column } from './Stack';
import { Text } from './Text';

function Dialog({
  title,
  message,
  confirmLabel,
  destructive,
  answer,
}: Question & { answer(confirmed: boolean): void }) {
  return (
    <Modal
      visible
      transparent
      animationType="fade"
      onRequestClose={() => answer(false)}
      statusBarTranslucent
      aria-label={title}
    >
      <View style={styles.scrim}>
        <Column style={styles.dialog}>
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          {message ? <Text colour="secondary">{message}</Text> : null}
          <Button
            look={destructive ? 'danger' : 'filled'}
            label={confirmLabel}
            onPress={() => answer(true)}
          />
          <Button look="plain" label={common('cancel')} onPress={() => answer(false)} />
        </Column>
      </View>
    </Modal>
  );
}

/** Draws what `showActions` and `confirm` ask for. The sheet is handed in, because it loads later. */
export function PromptHost({ Actions }: { Actions: ComponentType<ActionsSheetProps> }) {
  const [actions, setActions] = useState<SheetAction[]>();
  const [question, setQuestion] = useState<Parameters<typeof questionAsked.emit>[0]>();
  useEffect(() => actionsRequested.on(setActions), []);
  useEffect(() => questionAsked.on(setQuestion), []);

  const closeActions = () => setActions(undefined);
  function answer(confirmed: boolean) {
    setQuestion(undefined);
    question?.answer(confirmed);
  }
  return (
    <>
      {actions && (
        <CrashGuard
          frame={(message) => (
            <Sheet title="" onClose={closeActions}>
              {message}
            </Sheet>
          )}
        >
          <Actions actions={actions} onClosed={closeActions} />
        </CrashGuard>
      )}
      {question && <Dialog {...question} answer={answer} />}
    </>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    backgroundColor: colours.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colours.page,
  },
});
