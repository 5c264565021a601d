import { lazy } from 'react';
import { screen } from '../screenEntry';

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
  screen(
    'Report',
    'report/:targetType/:targetId',
    lazy(() => import('../../screens/common/report')),
    'resident',
  ),
  screen(
    'Desk',
    'desk',
    lazy(() => import('../../screens/editor/desk')),
    'editor',
  ),
  screen(
    'AppointOfficial',
    'desk/official',
    lazy(() => import('../../screens/editor/appointOfficial')),
    'editor',
  ),
  screen(
    'MyOffice',
    'my-office',
    lazy(() => import('../../screens/resident/myOffice')),
    'resident',
  ),
  screen(
    'Blocked',
    'blocked',
    lazy(() => import('../../screens/common/blocked')),
    'resident',
  ),
  screen(
    'MyData',
    'my-data',
    lazy(() => import('../../screens/common/myData')),
    'resident',
  ),
  screen(
    'DeleteAccount',
    'delete-account',
    lazy(() => import('../../screens/common/deleteAccount')),
    'resident',
  ),
  screen(
    'Legal',
    'legal/:page',
    lazy(() => import('../../screens/common/legal')),
  ),
];
