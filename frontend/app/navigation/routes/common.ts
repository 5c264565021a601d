import { lazy } from 'react';
import NotFoundScreen from '../../screens/common/notFound';
import { screen } from '../screenEntry';

declare global {
  interface ScreenParams {
    SignIn: { then: 'back' } | undefined;
    EditProfile: undefined;
    Notifications: undefined;
    NotificationSettings: undefined;
    NotFound: undefined;
  }
}

export const commonScreens = [
  screen(
    'SignIn',
    'sign-in',
    lazy(() => import('../../screens/common/signIn')),
  ),
  screen(
    'EditProfile',
    'profile/edit',
    lazy(() => import('../../screens/common/editProfile')),
    'resident',
  ),
  screen(
    'Notifications',
    'notifications',
    lazy(() => import('../../screens/common/notifications')),
    'resident',
  ),
  screen(
    'NotificationSettings',
    'notifications/settings',
    lazy(() => import('../../screens/common/notificationSettings')),
    'resident',
  ),
  screen('NotFound', '*', NotFoundScreen),
];
