import { laterScreen } from '../screenEntry';

declare global {
  interface ScreenParams {
    Report: { targetType: string; targetId: string };
    Desk: { section?: string } | undefined;
    AppointOfficial: { id?: string } | undefined;
    MyOffice: undefined;
    Blocked: undefined;
    MyData: undefined;
    DeleteAccount: undefined;
    Legal: { page: string };
  }
}

export const moderationScreens = [
  laterScreen('Report', 'report/:targetType/:targetId', 'resident'),
  laterScreen('Desk', 'desk', 'editor'),
  laterScreen('AppointOfficial', 'desk/official', 'editor'),
  laterScreen('MyOffice', 'my-office', 'resident'),
  laterScreen('Blocked', 'blocked', 'resident'),
  laterScreen('MyData', 'my-data', 'resident'),
  laterScreen('DeleteAccount', 'delete-account', 'resident'),
  laterScreen('Legal', 'legal/:page'),
];
