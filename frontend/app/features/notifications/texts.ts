import { defineTexts } from '../../i18n';

export const notificationText = defineTexts('notifications', {
  title: ['Bildirimler', 'Notifications'],
  withUnread: ['Bildirimler, {{count}} okunmamış', 'Notifications, {{count}} unread'],
  unread: ['Okunmadı', 'Unread'],
  empty: ['Henüz bildirim yok', 'No notifications yet'],
  emptyHint: [
    'Son dakika haberleri, mahallenizin duyuruları ve size gelen yanıtlar burada toplanır.',
    'Breaking news, your neighbourhood’s announcements and replies to you gather here.',
  ],
  settings: ['Bildirim ayarları', 'Notification settings'],
  closedApp: [
    'Uygulama kapalıyken bildirim gelmez; açtığınızda hepsini burada bulursunuz.',
    'A closed app is not notified. You will find everything here when you next open it.',
  ],
  breaking: ['Son dakika haberleri', 'Breaking news'],
  announcement: ['Mahallemin resmî duyuruları', 'Official announcements for my neighbourhood'],
  reply: ['Yorumlar ve yanıtlar', 'Comments and replies'],
  problem_status: ['Bildirdiğim ve desteklediğim sorunlar', 'Problems that I reported or backed'],
  poll_result: ['Anket sonuçları', 'Poll results'],
  order: ['Siparişler', 'Orders'],
  ride: ['Yolculuklar', 'Rides'],
  job: ['Usta işleri', 'Tradespeople’s jobs'],
  account: ['Hesabım ve başvurularım', 'My account and applications'],
});
