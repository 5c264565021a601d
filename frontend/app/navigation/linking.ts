import {
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { SERVER_URL } from '../services/serverAddress';
import { SCREENS } from './routes';
import { TABS } from './Tabs';

const pathsOf = (entries: readonly { name: string; path: string }[]) =>
  Object.fromEntries(entries.map(({ name, path }) => [name, path]));

type Linking = LinkingOptions<ParamListBase>;

const config = {
  initialRouteName: 'Tabs',
  screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(SCREENS) },
} as NonNullable<Linking['config']>;

export const routeOfPath = (path: string) => getStateFromPath(path, config)?.routes.at(-1);

/** Where Back leads from a shared link that started the app. */
const TAB_UNDER: Record<string, string> = { news: 'News', listing: 'Listings' };

export const linking: Linking = {
  prefixes: [createURL('/'), SERVER_URL],
  config,
  getStateFromPath(path, options) {
    const state = getStateFromPath(path, options);
    const tab = TAB_UNDER[/\w+/.exec(path)?.[0] ?? ''];
    const opened = state?.routes[1];
    return tab && opened
      ? { index: 1, routes: [{ name: 'Tabs', state: { routes: [{ name: tab }] } }, opened] }
      : state;
  },
};
