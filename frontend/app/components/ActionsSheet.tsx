import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, space } from '../../constants/theme';
import { common } from '../i18n/common';
import type { SheetAction } from '../services/prompts';
import { Button } from './Button';
import { MenuRow } from './Rows';

export interface ActionsSheetProps {
  actions: SheetAction[];
  onClosed(): void;
}

export function ActionsSheet({ actions, onClosed }: ActionsSheetProps) {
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

const styles = StyleSheet.create({
  sheet: { maxWidth: sizes.column, borderTopLeftRadius: space.lg, borderTopRightRadius: space.lg },
  actions: { gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.md },
});
