import { merchantPageRefusals } from '@citylife/contract/merchantPages';
import { defineTexts, translateRefusals } from '../../i18n';

export const shopText = defineTexts('merchantPages', {
  merchants: ['Esnaf', 'Merchants'],
  page: ['Esnaf sayfası', 'Merchant page'],
  mine: ['Esnaf sayfam', 'My merchant page'],
  search: ['Esnaf ara', 'Search merchants'],
  verified: ['Doğrulandı', 'Verified'],
  unverified: ['Henüz doğrulanmadı', 'Not verified yet'],
  call: ['Ara', 'Call'],
  owner: ['İşletme sahibi', 'Owner'],
  none: ['Henüz esnaf sayfası yok', 'No merchant pages yet'],
  noneOfMine: ['Dükkânınızı tanıtın', 'Put your shop on the app'],
  invitation: [
    'Dükkânınızın sayfası ücretsizdir: adı, telefonu ve fotoğraflarıyla herkes sizi bulur.',
    'A page for your shop is free. Anyone can find it, with its phone number and photos.',
  ],
  create: ['Sayfa oluştur', 'Create a page'],
  created: ['Sayfanız yayında', 'Your page is up'],
  pending: [
    'Sayfanız yayında. Editör doğruladığında rozet alacak.',
    'Your page is up. It gets its badge once an editor has verified it.',
  ],
  rejected: [
    'Editör sayfanızı doğrulayamadı. Bilgileri düzeltip kaydederseniz yeniden incelenir.',
    'An editor could not verify your page. Correct it and save, and it will be looked at again.',
  ],
  name: ['Dükkânın adı', 'Shop name'],
  phone: ['Dükkânın telefonu', 'Shop phone'],
  phoneHint: ['Sayfanızı açan herkes görür.', 'Anyone who opens your page can see it.'],
  about: ['Hakkında', 'About'],
  aboutHint: [
    'Ne sattığınızı, adresinizi ve çalışma saatlerinizi yazın.',
    'Say what you sell, where you are and when you are open.',
  ],
  reverify: [
    'Adı ya da telefonu değiştirirseniz rozet, editör yeniden doğrulayana kadar kalkar.',
    'If you change the name or phone, the badge is off until an editor verifies it again.',
  ],
  delete: ['Sayfayı sil', 'Delete the page'],
  deleteMessage: [
    'Sayfa, fotoğrafları ve rozetiyle birlikte silinir.',
    'The page goes, with its photos and its badge.',
  ],
  deleted: ['Sayfa silindi', 'Page deleted'],
});

translateRefusals(merchantPageRefusals, {
  merchant_page_exists: 'Zaten bir esnaf sayfanız var',
  merchant_page_hidden: 'Bu sayfa, editör inceleyene kadar gizli',
});
