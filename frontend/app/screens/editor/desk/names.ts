import { defineTexts } from '../../../i18n';

// The server's modules name their own kinds and actions, so a name that is not here shows as it is.

const subjects = defineTexts<string>('deskSubjects', {
  news: ['Haber', 'News'],
  comment: ['Yorum', 'Comment'],
  story: ['Hikâye', 'Story'],
  user: ['Kullanıcı', 'User'],
  listing: ['İlan', 'Listing'],
  review: ['Değerlendirme', 'Review'],
  ride: ['Yolculuk', 'Ride'],
  official: ['Resmî hesap', 'Official'],
  restaurant: ['Restoran', 'Restaurant'],
  tradesperson: ['Usta', 'Tradesperson'],
  merchant_page: ['Esnaf sayfası', 'Merchant page'],
  town: ['İlçe ayarları', 'Town settings'],
  neighbourhood: ['Mahalle', 'Neighbourhood'],
  duty: ['Nöbet', 'Duty'],
  pharmacy: ['Eczane', 'Pharmacy'],
});

const verbs = defineTexts<string>('deskVerbs', {
  remove: ['kaldırıldı', 'removed'],
  restore: ['geri yüklendi', 'restored'],
  keep: ['şikâyetler kapatıldı', 'reports dismissed'],
  suspend: ['askıya alındı', 'suspended'],
  lift: ['askı kaldırıldı', 'suspension lifted'],
  approve: ['onaylandı', 'approved'],
  decline: ['reddedildi', 'declined'],
  appoint: ['atandı', 'appointed'],
  dismiss: ['görevden alındı', 'office ended'],
  add: ['eklendi', 'added'],
  edit: ['düzenlendi', 'edited'],
  update: ['güncellendi', 'updated'],
  import: ['içe aktarıldı', 'imported'],
  eraseVersion: ['eski sürümü silindi', 'earlier version erased'],
  setStatus: ['durumu değişti', 'status changed'],
});

export const subjectName = (subject: string) => subjects(subject);

export function actionName(action: string) {
  const [subject = '', verb = ''] = action.split('.');
  return `${subjects(subject)}: ${verbs(verb)}`;
}
