import { defineTexts } from '../../../i18n';

export const t = defineTexts('deleteAccount', {
  title: ['Hesabımı sil', 'Delete account'],
  goesTitle: ['Neler silinir?', 'What is deleted'],
  goes: [
    'Profiliniz, telefon numaranız, fotoğraflarınız, hikâyeleriniz, ilanlarınız, yolculuklarınız ve işletme sayfalarınız. Bütün cihazlarda oturumunuz kapanır.',
    'Your profile, phone number, photos, stories, listings, rides and business pages. You are signed out on every device.',
  ],
  staysTitle: ['Neler kalır?', 'What stays'],
  stays: [
    'Haberlerinizin ve yorumlarınızın metni “Silinmiş kullanıcı” adıyla kalır. Oylarınız, sizinle bağı kalmadan anket toplamlarında sayılır.',
    'The text of your posts and comments stays, as “Deleted user”. Your votes stay in the polls’ totals, with no link to you.',
  ],
  posts: ['Haberlerimi ve yorumlarımı da sil', 'Delete my posts and comments too'],
  suspended: [
    'Hesabınız askıda. Aynı numarayla yeniden kaydolursanız askının kalan süresi devam eder.',
    'Your account is suspended. If you sign up again with this number, the rest of the suspension still applies.',
  ],
  downloadFirst: ['Önce verilerimi indir', 'Download my data first'],
  submit: ['Hesabımı kalıcı olarak sil', 'Delete my account'],
  question: ['Hesabınız silinsin mi?', 'Delete your account?'],
  final: [
    'Bu işlem geri alınamaz. Aynı numarayla yeni bir hesap açabilirsiniz.',
    'This cannot be undone. You can open a new account with the same number.',
  ],
  deleted: ['Hesabınız silindi', 'Your account was deleted'],
});
