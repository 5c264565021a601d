import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, sizes, space } from '../../constants/theme';
import { common } from '../i18n/common';
import { IconButton } from './Button';
import { SectionTitle } from './Rows';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Stay in view while the content scrolls. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Keeps its height while its content changes, as under a search. */
  tall?: boolean;
}

/** A panel from the bottom, for a picker, filters or a short form. Mount it to show it. */
export function Sheet({ title, onClose, children, header, footer, tall }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      visible
      transparent
      animationType="fade"
      onRequestClose={onClose}
      statusBarTranslucent
      aria-label={title}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: top + space.xxl }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.sheet, tall && styles.tall, { paddingBottom: bottom + space.sm }]}>
          <View style={styles.part}>
            <SectionTitle title={title}>
              <IconButton icon={faXmark} label={common('close')} onPress={onClose} />
            </SectionTitle>
            {header}
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.part}>
            {children}
          </ScrollView>
          {footer && <View style={styles.part}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: colours.scrim,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.column,
    borderTopLeftRadius: space.lg,
    borderTopRightRadius: space.lg,
    backgroundColor: colours.page,
  },
  tall: { flex: 1 },
  part: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.xs },
});
