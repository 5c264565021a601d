import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faBookmark } from '@fortawesome/free-solid-svg-icons/faBookmark';
import { faCarSide } from '@fortawesome/free-solid-svg-icons/faCarSide';
import { faDownload } from '@fortawesome/free-solid-svg-icons/faDownload';
import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines';
import { faGavel } from '@fortawesome/free-solid-svg-icons/faGavel';
import { faHandshake } from '@fortawesome/free-solid-svg-icons/faHandshake';
import { faLandmark } from '@fortawesome/free-solid-svg-icons/faLandmark';
import { faNewspaper } from '@fortawesome/free-solid-svg-icons/faNewspaper';
import { faReceipt } from '@fortawesome/free-solid-svg-icons/faReceipt';
import { faScrewdriverWrench } from '@fortawesome/free-solid-svg-icons/faScrewdriverWrench';
import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { faStore } from '@fortawesome/free-solid-svg-icons/faStore';
import { faTag } from '@fortawesome/free-solid-svg-icons/faTag';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import type { IconDefinition } from '../../../components/Icon';
import { newsText } from '../../../features/news';
import { notificationText } from '../../../features/notifications';
import { t } from './texts';

export type MenuLink = [label: string, icon: IconDefinition, path: string];

export const editorLinks = (): MenuLink[] => [[t('desk'), faGavel, '/desk']];

export const ownLinks = (): MenuLink[] => [
  [newsText('myPosts'), faNewspaper, '/my-posts'],
  [newsText('savedItems'), faBookmark, '/saved'],
  [t('orders'), faReceipt, '/orders'],
  [t('rides'), faCarSide, '/my-rides'],
  [t('listings'), faTag, '/my-listings'],
];

export const workLinks = (): MenuLink[] => [
  [t('restaurant'), faUtensils, '/merchant'],
  [t('shop'), faStore, '/my-shop'],
  [t('trade'), faScrewdriverWrench, '/my-trade'],
  [t('office'), faLandmark, '/my-office'],
];

export const settingsLinks = (): MenuLink[] => [
  [notificationText('settings'), faBell, '/notifications/settings'],
  [t('blocked'), faBan, '/blocked'],
  [t('myData'), faDownload, '/my-data'],
  [t('deleteAccount'), faTrash, '/delete-account'],
];

export const aboutLinks = (): MenuLink[] => [
  [t('terms'), faFileLines, '/legal/terms'],
  [t('rules'), faHandshake, '/legal/rules'],
  [t('privacy'), faShieldHalved, '/legal/privacy'],
  [t('contact'), faEnvelope, '/legal/contact'],
];
