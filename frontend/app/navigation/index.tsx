import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { colours } from '../../constants/theme';
import { useTown } from '../features/town';
import type { Language } from '../i18n';
import { navigationRef, pathRequested } from '../services/navigation';
import { onAppShown } from '../services/shell';
import { loadLaterParts } from './later';
import { linking, routeOfPath } from './linking';
import { SCREENS } from './routes';
import { Tabs } from './Tabs';

// Once the first screen has had the connection to itself.
const PRELOAD_AFTER_MS = 2000;

const Stack = createNativeStackNavigator();

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colours.page, primary: colours.brandStrong },
};

function openPath(path: string) {
  const route = routeOfPath(path);
  if (!route) return;
  const tab = route.state?.routes[0];
  if (tab) navigationRef.navigate('Tabs', { screen: tab.name, params: tab.params }, { pop: true });
  else navigationRef.navigate(route.name, route.params);
}

/** A change of language draws every screen anew, in the same place. */
export function Navigation({ language }: { language: Language }) {
  const townName = useTown()?.name;
  const [place, setPlace] = useState<{ language: Language; state?: InitialState }>({ language });
  if (place.language !== language) setPlace({ language, state: navigationRef.getRootState() });
  useEffect(() => pathRequested.on(openPath), []);
  useEffect(() => {
    const timer = setTimeout(() => loadLaterParts().catch(() => undefined), PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <NavigationContainer
      key={place.language}
      ref={navigationRef}
      initialState={place.state}
      linking={linking}
      theme={theme}
      documentTitle={{ formatter: () => townName ?? 'Local City Life' }}
      onReady={() => onAppShown(language)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {SCREENS.map(({ name, component }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            getId={({ params }) => (params as { id?: string } | undefined)?.id}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
