import { officialRefusals } from '@citylife/contract/officials';
import { defineTexts, translateRefusals } from '../../i18n';

export const officialText = defineTexts('officials', {
  title: ['Unvan', 'Title'],
  titleHint: [
    'Adın yanında rozet olarak görünür. Örnek: Fatih Muhtarlığı',
    'Shown as a badge beside the name. For example: Fatih Muhtarlığı',
  ],
  neighbourhoods: ['Sorumlu olduğu mahalleler', 'Neighbourhoods served'],
  appoint: ['Görevli ata', 'Appoint an official'],
  editOffice: ['Görevi düzenle', 'Edit the office'],
  phone: ['Cep telefonu', 'Mobile number'],
  phoneHint: ['Uygulamaya giriş yaptığı numara.', 'The number that they sign in with.'],
  appointed: ['{{name}} artık resmî hesap', '{{name}} is now an official'],
  myOffice: ['Resmî hesap', 'Official account'],
  purpose: [
    'Muhtarlar, belediye ve diğer kurumlar içindir. Resmî hesaplar, mahallelerinde sabitlenen duyurular yayımlar ve bildirilen sorunların durumunu günceller.',
    'For muhtars, the municipality and other public bodies. Officials post announcements that are pinned in their neighbourhoods, and update the status of reported problems.',
  ],
  proof: ['Editöre not (isteğe bağlı)', 'Note to the editor (optional)'],
  proofHint: [
    'Görevinizi nasıl doğrulayabiliriz? Editör, telefon numaranızı görür ve sizi arayabilir.',
    'How can we check your office? An editor sees your phone number, and may call you.',
  ],
  apply: ['Başvur', 'Apply'],
  pending: [
    'Başvurunuz editörde. Sonuçlanınca bildirim alacaksınız.',
    'An editor has your application. You will be notified of the answer.',
  ],
  declined: [
    'Başvurunuz onaylanmadı. Bilgileri düzeltip yeniden başvurabilirsiniz.',
    'Your application was declined. You can correct it and apply again.',
  ],
  withdraw: ['Başvuruyu geri çek', 'Withdraw the application'],
  inOffice: [
    'Hesabınız onaylı. Unvanınızı ya da mahallelerinizi değiştirmek için editöre başvurun.',
    'Your account is verified. Ask an editor to change your title or your neighbourhoods.',
  ],
  announce: ['Haber ya da duyuru yaz', 'Write news or an announcement'],
});

translateRefusals(officialRefusals, { no_such_account: 'Bu numarayla henüz kimse kaydolmamış' });
