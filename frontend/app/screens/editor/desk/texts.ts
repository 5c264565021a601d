import { defineTexts } from '../../../i18n';

export const t = defineTexts('desk', {
  title: ['Editör masası', 'Editor’s desk'],
  reports: ['Şikâyetler', 'Reports'],
  verifications: ['Başvurular', 'Applications'],
  officials: ['Görevliler', 'Officials'],
  suspensions: ['Askıdakiler', 'Suspended'],
  log: ['Kayıt', 'Log'],
  town: ['İlçe ayarları', 'Town set-up'],
  rota: ['Nöbet listesi', 'Pharmacy rota'],
  open: ['Aç', 'Open'],
  noteHint: [
    'İlgili kişiye gönderilir ve işlem kaydına yazılır.',
    'It is sent to the person concerned, and written in the log.',
  ],

  noReports: ['Bekleyen şikâyet yok', 'No reports are waiting'],
  noReportsHint: [
    'Bir içerik şikâyetlerle gizlendiğinde size bildirim gelir.',
    'You are notified when reports hide something.',
  ],
  hidden: ['Gizlendi', 'Hidden'],
  reportCount: ['{{count}} şikâyet', '{{count}} report', '{{count}} reports'],
  restore: ['Geri yükle', 'Restore'],
  restored: ['Yeniden yayında', 'Restored'],
  keep: ['Sorun yok', 'Dismiss'],
  kept: ['Şikâyetler kapatıldı', 'The reports were dismissed'],
  removeTitle: ['İçerik kaldırılsın mı?', 'Remove this?'],
  removeMessage: [
    'Fotoğraflarıyla birlikte her yerden silinir. Geri alınamaz.',
    'It is deleted everywhere, with its photos. This cannot be undone.',
  ],
  removed: ['Kaldırıldı', 'Removed'],

  suspend: ['Askıya al', 'Suspend'],
  suspendAuthor: ['Yazarı askıya al', 'Suspend the author'],
  suspendTitle: ['{{name}} askıya alınsın mı?', 'Suspend {{name}}?'],
  suspendMessage: [
    'Bu sürede okuyabilir; ama yazamaz, oy ve sipariş veremez.',
    'They can still read, but cannot post, vote or order.',
  ],
  duration: ['Süre', 'For how long'],
  suspended: ['Askıya alındı', 'Suspended'],
  until: ['Askı bitişi: {{end}}', 'Suspended until {{end}}'],
  lift: ['Askıyı kaldır', 'Lift the suspension'],
  lifted: ['Askı kaldırıldı', 'The suspension was lifted'],
  noSuspensions: ['Askıda hesap yok', 'Nobody is suspended'],
  noSuspensionsHint: [
    'Bir hesabı, hakkındaki şikâyetin kartından askıya alabilirsiniz.',
    'You can suspend someone from a report’s card.',
  ],

  noApplications: ['Bekleyen başvuru yok', 'No applications are waiting'],
  noApplicationsHint: [
    'Resmî hesap, restoran, esnaf ve usta başvuruları buraya gelir.',
    'Officials, restaurants, merchants and tradespeople apply here.',
  ],
  approve: ['Onayla', 'Approve'],
  approved: ['Onaylandı', 'Approved'],
  decline: ['Reddet', 'Decline'],
  declineTitle: ['Başvuru reddedilsin mi?', 'Decline this application?'],
  declined: ['Reddedildi', 'Declined'],

  noOfficials: ['Henüz görevli yok', 'No officials yet'],
  noOfficialsHint: [
    'Muhtarları telefon numarasıyla atayabilirsiniz; kendileri de Profil’den başvurabilir.',
    'Appoint muhtars by their phone number, or have them apply from Profile.',
  ],
  dismiss: ['Görevden al', 'End the office'],
  dismissTitle: ['{{name}} görevden alınsın mı?', 'End the office of {{name}}?'],
  dismissMessage: [
    'Rozeti kalkar ve resmî duyuru yayımlayamaz. Hesabı açık kalır.',
    'They lose the badge, and cannot post official announcements. Their account stays.',
  ],
  dismissed: ['Görevden alındı', 'The office was ended'],

  noLog: ['Henüz işlem yok', 'Nothing has been done yet'],
  noLogHint: ['Editörlerin her işlemi buraya yazılır.', 'Every editor’s action is written here.'],
});
