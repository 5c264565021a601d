import { defineDocument } from '../document';

export const terms = defineDocument(
  'terms',
  ['Kullanım koşulları', 'Terms'],
  [
    [
      ['Hizmet', 'The service'],
      [
        '{{town}} uygulaması ücretsizdir; işleten: {{operator}}. Hesap açarak bu koşulları ve topluluk kurallarını kabul etmiş olursunuz.',
        'The {{town}} app is free, and is run by {{operator}}. By opening an account you accept these terms and the community rules.',
      ],
    ],
    [
      ['Hesabınız', 'Your account'],
      [
        'Hesap, size ait bir Türkiye cep telefonu numarasıyla açılır. Hesabınızla yapılanlardan siz sorumlusunuz; giriş kodunuzu kimseyle paylaşmayın. 18 yaşından küçükseniz velinizin izni gerekir. Hesabınızı istediğiniz zaman Profil’den silebilirsiniz.',
        'An account needs a Turkish mobile number that is yours. You answer for what is done with it, so give your sign-in code to nobody. If you are under 18, you need a parent’s or guardian’s consent. You can delete your account from Profile at any time.',
      ],
    ],
    [
      ['Paylaştıklarınız', 'What you post'],
      [
        'Paylaştıklarınız sizindir ve sorumluluğu size aittir. Bunların uygulamada ve paylaşım bağlantılarında gösterilmesine izin verirsiniz; hesabı olmayanlar da görebilir.',
        'What you post stays yours, and you answer for it. You allow it to be shown in the app and at shared links, where people without an account can see it too.',
      ],
      [
        'Kurallara aykırı içeriğe ve başkalarını taciz eden kullanıcılara hoşgörü gösterilmez. Editörler içeriği kaldırabilir ve hesabı askıya alabilir. Bir karara iletişim adresimizden itiraz edebilirsiniz.',
        'Content that breaks the rules, and users who abuse others, are not tolerated. Editors may remove content and suspend accounts. You can appeal against a decision at our contact address.',
      ],
    ],
    [
      ['Siparişler, ilanlar, ustalar ve yolculuklar', 'Orders, listings, tradespeople and rides'],
      [
        'Uygulama yalnızca insanları buluşturur; ödeme almaz ve aranızdaki anlaşmanın tarafı değildir. Onay rozeti, başvuruyu bir editörün incelediğini gösterir; işin kalitesine güvence vermez. Yolculuklarda yalnızca yakıt masrafı paylaşılır; ücretli yolcu taşınamaz.',
        'The app only brings people together. It takes no payment, and is not a party to what you agree. A verified badge means that an editor reviewed the application; it does not guarantee the work. Rides share the cost of fuel only, and may not carry passengers for profit.',
      ],
    ],
    [
      ['Bilgilerin doğruluğu', 'Accuracy'],
      [
        'Haberleri kullanıcılar, nöbet listesini editörler girer; hata olabilir. Yola çıkmadan önce eczaneyi arayın. Uygulama bir acil yardım hattı değildir: acil durumda 112’yi arayın. Hizmet kesintiye uğrayabilir.',
        'Users write the news and editors enter the pharmacy rota, and either can be wrong. Call a pharmacy before you set out. The app is not an emergency line: in an emergency, call 112. The service may be interrupted.',
      ],
    ],
    [
      ['Uygulanacak hukuk', 'Governing law'],
      [
        'Bu koşullara Türkiye Cumhuriyeti hukuku uygulanır. Kanundan doğan haklarınız saklıdır.',
        'Turkish law governs these terms. They do not limit your statutory rights.',
      ],
    ],
  ],
);
