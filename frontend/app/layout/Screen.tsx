import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faWifi } from '@fortawesome/free-solid-svg-icons/faWifi';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, sizes, space } from '../../constants/theme';
import { IconButton } from '../components/Button';
import { Icon } from '../components/Icon';
import { usePullToRefresh } from '../components/PagedList';
import { Row } from '../components/Stack';
import { NotLoaded } from '../components/States';
import { Text } from '../components/Text';
import type { Loading } from '../hooks/useRoute';
import { useIsOffline } from '../hooks/useStore';
import { common } from '../i18n/common';
import { goBack } from '../services/navigation';

export interface ScreenFrameProps {
  title: string;
  /** Draws the title as the town's logo. */
  branded?: boolean;
  /** In place of the back chevron, which tabs do not have. */
  left?: ReactNode;
  actions?: ReactNode;
  onBack?(): void;
  /** Stays under the content, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

function OfflineBanner() {
  if (!useIsOffline()) return null;
  return (
    <Row role="alert" style={styles.banner}>
      <Icon icon={faWifi} size={14} colour="onFill" />
      <Text variant="small" colour="onFill">
        {common('offline')}
      </Text>
    </Row>
  );
}

/** Every screen's frame. Its content fills the rest: a `PagedList`, or a `Page` that scrolls. */
export function Screen({
  title,
  branded,
  left,
  actions,
  onBack = goBack,
  footer,
  children,
}: ScreenFrameProps) {
  const { top, bottom } = useSafeAreaInsets();
  const isNarrow = useWindowDimensions().width < sizes.narrowScreen;
  const side = [styles.side, actions || left ? styles.wideSide : null];
  const isTab = useNavigation().getState()?.type === 'tab';
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Row gap="none" style={[styles.header, { marginTop: top }]}>
        <Row gap="none" style={side}>
          {left ??
            (!isTab && <IconButton icon={faChevronLeft} label={common('back')} onPress={onBack} />)}
        </Row>
        <Text
          role="heading"
          variant={branded && !isNarrow ? 'headline' : 'heading'}
          colour={branded ? 'brand' : 'text'}
          numberOfLines={branded ? 1 : 2}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </Text>
        <Row gap="none" style={[side, styles.end]}>
          {actions}
        </Row>
      </Row>
      <OfflineBanner />
      <View style={styles.screen}>{children}</View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
      {!isTab && <View style={{ height: bottom }} />}
    </KeyboardAvoidingView>
  );
}

/** Padded content that scrolls, for what is not a long list. */
export function Page({
  children,
  onRefresh,
}: {
  children: ReactNode;
  onRefresh?(): Promise<unknown>;
}) {
  const refreshControl = usePullToRefresh(async () => onRefresh?.());
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && refreshControl}
      contentContainerStyle={styles.page}
    >
      {children}
    </ScrollView>
  );
}

/** A whole screen for something that has not loaded. */
export const PendingScreen = ({ title, of }: { title: string; of: Loading }) => (
  <Screen title={title}>
    <Page>
      <NotLoaded failure={of.failure} reload={of.reload} />
    </Page>
  </Screen>
);

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colours.page },
  header: { minHeight: sizes.header, paddingHorizontal: space.xs },
  side: { flex: 1, minWidth: sizes.target },
  wideSide: { minWidth: sizes.target * 2 },
  end: { justifyContent: 'flex-end' },
  title: { flexShrink: 1, textAlign: 'center', paddingHorizontal: space.xs },
  banner: { justifyContent: 'center', padding: space.xs, backgroundColor: colours.text },
  footer: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colours.border,
  },
  page: {
    gap: space.md,
    paddingHorizontal: space.md,
    paddingTop: space.xs,
    paddingBottom: space.xl,
  },
});
