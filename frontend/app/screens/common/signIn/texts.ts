import { defineTexts } from '../../../i18n';

export const t = defineTexts('signIn', {
  phoneTitle: ['Cep telefonu numaranız', 'Your mobile number'],
  phoneHint: [
    'Size SMS ile bir giriş kodu göndereceğiz. Numaranız paylaşımlarınızda görünmez.',
    'We will text you a code. Your number is not shown on your posts.',
  ],
  phone: ['Telefon numarası', 'Phone number'],
  sendCode: ['Kod gönder', 'Send code'],
  codeTitle: ['Gelen kodu yazın', 'Enter the code'],
  codeHint: [
    '{{phone}} numarasına 6 haneli bir kod gönderdik.',
    'We sent a 6-digit code to {{phone}}.',
  ],
  localCode: [
    'Deneme sunucusu: SMS gönderilmez, kod 000000.',
    'Test server: no SMS is sent, and the code is 000000.',
  ],
  code: ['Giriş kodu', 'Code'],
  verify: ['Doğrula', 'Verify'],
  resend: ['Kodu yeniden gönder', 'Send the code again'],
  resendIn: ['Yeniden gönder ({{seconds}} sn)', 'Send again ({{seconds}} s)'],
  profileTitle: ['Sizi tanıyalım', 'About you'],
  profileHint: [
    'Mahallenizin resmî duyuruları size bildirilir.',
    'You will be told of your neighbourhood’s official announcements.',
  ],
  acceptTerms: [
    'Kullanım koşullarını ve topluluk kurallarını kabul ediyorum',
    'I accept the terms and the community rules',
  ],
  terms: ['Koşullar', 'Terms'],
  rules: ['Kurallar', 'Rules'],
  privacy: ['KVKK aydınlatma metni', 'Privacy notice'],
  start: ['Başla', 'Start'],
});
