import { createNavigationContainerRef, StackActions } from '@react-navigation/native';
import { createSignal } from '../utils/signal';

declare global {
  /** Each screen's parameters, by name. The files in `navigation/routes` fill it in. */
  interface ScreenParams {
    Tabs:
      { screen: 'Home' | 'News' | 'Food' | 'Listings' | 'Profile'; params?: object } | undefined;
  }
}

export type ScreenName = keyof ScreenParams;

export interface ScreenProps<Name extends ScreenName> {
  route: { params: ScreenParams[Name] };
}

type Destination = {
  [Name in ScreenName]: undefined extends ScreenParams[Name]
    ? [Name, ScreenParams[Name]?]
    : [Name, ScreenParams[Name]];
}[ScreenName];

export const navigationRef = createNavigationContainerRef<Record<string, object | undefined>>();

export const goTo = (...[name, params]: Destination) =>
  navigationRef.navigate<string>(name, params, { pop: name === 'Tabs' });

/** Like `goTo`, but Back skips the present screen. */
export const replaceWith = (...[name, params]: Destination) =>
  navigationRef.dispatch(StackActions.replace(name, params));

export const goHome = () => goTo('Tabs', { screen: 'Home' });

export const goBack = () => (navigationRef.canGoBack() ? navigationRef.goBack() : goHome());

export const pathRequested = createSignal<string>();

/** Opens the screen that has this URL path, such as a notification's link. */
export const openPath = pathRequested.emit;
