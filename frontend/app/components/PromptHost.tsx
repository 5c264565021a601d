import { useEffect, useRef, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, radius, sizes, space } from '../../constants/theme';
import { common } from '../i18n/common';
import {
  actionsRequested,
  questionAsked,
  type Question,
  type SheetAction,
} from '../services/prompts';
import { Button } from './Button';
import { MenuRow } from './Rows';
import { Column } from './Stack';
import { Text } from './Text';

function Actions({ actions, onClosed }: { actions: SheetAction[]; onClosed(): void }) {
  const sheet = useRef<ActionSheetRef>(null);
  const chosen = useRef<SheetAction>(undefined);
  const insets = useSafeAreaInsets();
  useEffect(() => sheet.current?.show(), []);
  // The action waits for the sheet to go: iOS will not open a picker or a dialog over a closing one.
  useEffect(() => () => void setTimeout(() => chosen.current?.onPress()), []);

  function close(action?: SheetAction) {
    chosen.current = action;
    sheet.current?.hide();
  }
  return (
    <ActionSheet
      ref={sheet}
      gestureEnabled
      safeAreaInsets={insets}
      onClose={onClosed}
      containerStyle={styles.sheet}
    >
      <View style={styles.actions}>
        {actions.map((action) => (
          <MenuRow key={action.label} plain {...action} onPress={() => close(action)} />
        ))}
        <Button compact look="outlined" label={common('cancel')} onPress={() => close()} />
      </View>
    </ActionSheet>
  );
}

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

/** Draws what `showActions` and `confirm` ask for. */
export function PromptHost() {
  const [actions, setActions] = useState<SheetAction[]>();
  const [question, setQuestion] = useState<Parameters<typeof questionAsked.emit>[0]>();
  useEffect(() => actionsRequested.on(setActions), []);
  useEffect(() => questionAsked.on(setQuestion), []);

  function answer(confirmed: boolean) {
    setQuestion(undefined);
    question?.answer(confirmed);
  }
  return (
    <>
      {actions && <Actions actions={actions} onClosed={() => setActions(undefined)} />}
      {question && <Dialog {...question} answer={answer} />}
    </>
  );
}

const styles = StyleSheet.create({
  sheet: { maxWidth: sizes.column, borderTopLeftRadius: space.lg, borderTopRightRadius: space.lg },
  actions: { gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.md },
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
