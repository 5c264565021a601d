import NotFoundScreen from '../../screens/common/notFound';
import { laterScreen, screen } from '../screenEntry';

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
  laterScreen('SignIn', 'sign-in'),
  laterScreen('EditProfile', 'profile/edit', 'resident'),
  laterScreen('Notifications', 'notifications', 'resident'),
  laterScreen('NotificationSettings', 'notifications/settings', 'resident'),
  screen('NotFound', '*', NotFoundScreen),
];
