import { TRADE_NAMES, tradeRefusals } from '@citylife/contract/trades';
import { defineTexts, translateRefusals } from '../../i18n';

export const tradeName = defineTexts('tradeNames', TRADE_NAMES);

export const tradeText = defineTexts('trades', {
  tradespeople: ['Ustalar', 'Tradespeople'],
  tradesperson: ['Usta', 'Profile'],
  trade: ['Meslek', 'Trade'],
  allTrades: ['Tüm meslekler', 'All trades'],
  sort: ['Sıralama', 'Sort'],
  rating: ['Puana göre', 'By rating'],
  completedJobs: ['İş sayısına göre', 'By completed jobs'],
  nobody: ['Usta bulunamadı', 'No tradespeople found'],
  nobodyHint: [
    'Başka bir meslek ya da mahalle seçin. Ustaysanız profilinizi ekleyin.',
    'Try another trade or neighbourhood. If you have a trade, add your profile.',
  ],
  verified: ['Doğrulandı', 'Verified'],
  jobCount: ['{{count}} tamamlanan iş', '{{count}} completed job', '{{count}} completed jobs'],
  wholeTown: ['Tüm ilçe', 'Whole town'],
  call: ['Ara', 'Call'],
  callName: ['Ara: {{name}}', 'Call {{name}}'],

  hired: ['Bu ustayla çalıştım', 'I hired them'],
  hiredAgain: ['Yeniden çalıştım', 'I hired them again'],
  hireHint: [
    'Bu ustayla çalıştıysanız belirtin, ardından değerlendirme yazabilirsiniz.',
    'If you hired them, say so, and you can write a review.',
  ],
  hireTitle: ['{{name}} ile çalıştınız mı?', 'Did you hire {{name}}?'],
  hireMessage: [
    'Usta adınızı görür ve iş bitince tamamlandı olarak işaretler. Numaranız paylaşılmaz.',
    'They will see your name, and mark the job completed when it is done. Your number is not shared.',
  ],
  yes: ['Evet', 'Yes'],
  openJob: [
    'İşiniz açık. Bitince usta tamamlandı olarak işaretler.',
    'Your job is open. They mark it completed when it is done.',
  ],
  completedJob: ['İşiniz tamamlandı.', 'Your job is completed.'],
  dismissedJob: ['Usta bu işi yapmadığını belirtti.', 'They say that they did not do this job.'],
  writeReview: ['Değerlendirme yaz', 'Write review'],
  editReview: ['Değerlendirmemi düzenle', 'Edit my review'],
  yourReview: ['Değerlendirme', 'Review'],

  myTrade: ['Usta profilim', 'My trade'],
  invitation: ['Usta mısınız?', 'Do you have a trade?'],
  invitationHint: [
    'Ücretsiz profil oluşturun; komşularınız sizi bulsun ve tek dokunuşla arasın.',
    'Create a free profile, so that neighbours can find you and call with one tap.',
  ],
  createProfile: ['Profil oluştur', 'Create a profile'],
  editProfile: ['Profili düzenle', 'Edit profile'],
  viewProfile: ['Profili gör', 'View profile'],
  pending: [
    'Editör onayı bekleniyor. Onaylanınca profilinizde “Doğrulandı” rozeti görünür.',
    'Waiting for an editor. Once they approve, your profile gets the “Verified” badge.',
  ],
  declined: [
    'Editör profilinizi onaylamadı, bu yüzden listede değil. Düzeltip kaydederek yeniden başvurun.',
    'An editor did not approve your profile, so it is not listed. Correct and save it to apply again.',
  ],
  unlisted: [
    'Profilinizi listeden kaldırdınız; başkaları göremez.',
    'You took your profile off the list, so others cannot see it.',
  ],
  jobs: ['İşlerim', 'My jobs'],
  open: ['Açık', 'Open'],
  completed: ['Tamamlanan', 'Completed'],
  noJobs: ['Burada iş yok', 'No jobs here'],
  noJobsHint: [
    'Müşterilerinizden profilinizde “Bu ustayla çalıştım”a dokunmalarını isteyin.',
    'Ask your customers to tap “I hired them” on your profile.',
  ],
  complete: ['Tamamlandı', 'Mark completed'],
  jobCompleted: ['İş tamamlandı olarak işaretlendi', 'The job is marked completed'],
  dismiss: ['Bu işi yapmadım', 'Not my job'],
  dismissTitle: ['Bu iş kapatılsın mı?', 'Close this job?'],
  dismissMessage: [
    'Tamamlanan işlerinize sayılmaz. Müşteri yine de değerlendirme yazabilir.',
    'It will not count as completed. The customer can still write a review.',
  ],

  name: ['Adınız ya da iş yerinizin adı', 'Your name or business name'],
  trades: ['Meslekler', 'Trades'],
  tradesHint: ['En çok {{limit}} meslek.', 'Up to {{limit}}.'],
  areas: ['Çalıştığınız mahalleler', 'Neighbourhoods that you serve'],
  areasHint: ['Tüm ilçede çalışıyorsanız boş bırakın.', 'Leave it empty for the whole town.'],
  phone: ['İş telefonu', 'Work phone'],
  phoneHint: ['Bu numarayı herkes görür.', 'Everyone will see this number.'],
  bio: ['Hakkınızda (isteğe bağlı)', 'About you (optional)'],
  isListed: ['Listede görün', 'Show me in the list'],
  isListedHint: [
    'Kapatırsanız profiliniz ve numaranız gizlenir; puanınız korunur.',
    'Off hides your profile and your number, and keeps your rating.',
  ],
  badgeWarning: [
    'Adınızı ya da numaranızı değiştirir veya meslek eklerseniz rozetiniz, editör yeniden onaylayana kadar kalkar.',
    'A new name, number or trade removes your badge until an editor approves it.',
  ],
});

translateRefusals(tradeRefusals, {
  own_trade_profile: 'Kendinize iş açamaz, kendinizi değerlendiremezsiniz',
  cannot_hire: 'Bu usta için iş açamazsınız',
  hire_first: 'Değerlendirme yazmadan önce “Bu ustayla çalıştım”a dokunun',
  trade_profile_exists: 'Zaten bir usta profiliniz var',
  job_already_open: 'Bu ustayla zaten açık bir işiniz var',
  job_settled: 'Bu iş zaten kapatıldı',
});
