import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { colours, shadows, sizes } from '../constants/theme';
import { PromptHost } from './components/PromptHost';
import { ToastHost } from './components/ToastHost';
import { useFreshAccount } from './features/account';
import { useOrderAlerts } from './features/orderAlerts';
import { useLiveNews } from './features/news';
import { useNotificationAlerts } from './features/notifications';
import { useFreshTown } from './features/town';
import { useAppState } from './hooks/useStore';
import { language as currentLanguage, setLanguage } from './i18n';
import { Navigation } from './navigation';
import { later } from './navigation/later';
import { isDeviceEnglish } from './services/locale';
import { persistor, store } from './store';
import { startConnectivity } from './store/connectivity';

const ActionsSheet = later('ActionsSheet', () => null);

/** What goes on whichever screen is open. Apart, so that it redraws no screen. */
function Background() {
  useFreshTown();
  useFreshAccount();
  useLiveNews();
  useNotificationAlerts();
  useOrderAlerts();
  return null;
}

function Content() {
  const language =
    useAppState((state) => state.preferences.language) ?? (isDeviceEnglish() ? 'en' : 'tr');
  // Before any child is drawn, which an effect would be too late for.
  if (language !== currentLanguage()) setLanguage(language);
  return (
    <View style={styles.column}>
      <Background />
      <Navigation language={language} />
      <PromptHost Actions={ActionsSheet} />
      <ToastHost />
    </View>
  );
}

export const App = () => (
  <Provider store={store}>
    <PersistGate persistor={persistor} onBeforeLift={startConnectivity}>
      <View style={styles.window}>
        <SafeAreaProvider>
          <StatusBar style="dark" />
          <Content />
        </SafeAreaProvider>
      </View>
    </PersistGate>
  </Provider>
);

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: colours.card },
  column: {
    ...shadows.card,
    flex: 1,
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    overflow: 'hidden',
    backgroundColor: colours.page,
  },
});
