import { defineTexts } from '../../../i18n';

export const t = defineTexts('profile', {
  title: ['Profil', 'Profile'],
  guestTitle: ['Aramıza katılın', 'Join in'],
  guestHint: [
    'Haber yazmak, oy vermek ve sipariş vermek için cep telefonu numaranız yeter.',
    'Your mobile number is all you need to post, vote and order.',
  ],
  language: ['Dil', 'Language'],
  desk: ['Editör masası', 'Editor’s desk'],
  orders: ['Siparişlerim', 'My orders'],
  rides: ['Yolculuklarım', 'My bookings and rides'],
  listings: ['İlanlarım', 'My listings'],
  work: ['İşim ve görevim', 'My work'],
  restaurant: ['Restoran paneli', 'Merchant panel'],
  shop: ['Esnaf sayfam', 'My merchant page'],
  trade: ['Usta profilim', 'My tradesperson profile'],
  office: ['Muhtarlık ve resmî hesap', 'Official account'],
  settings: ['Ayarlar', 'Settings'],
  blocked: ['Engellediklerim', 'Blocked users'],
  myData: ['Verilerimi indir', 'Download my data'],
  deleteAccount: ['Hesabımı sil', 'Delete account'],
  about: ['Hakkında', 'About'],
  terms: ['Kullanım koşulları', 'Terms'],
  rules: ['Topluluk kuralları', 'Community rules'],
  privacy: ['KVKK aydınlatma metni', 'Privacy notice'],
  contact: ['İletişim', 'Contact'],
  sample: [
    '{{town}} uydurma bir ilçedir; buradaki kişiler, dükkânlar ve resimler de öyle.',
    '{{town}} is made up, as are the people, shops and pictures in it.',
  ],
});
