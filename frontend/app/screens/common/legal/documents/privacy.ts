import { defineDocument } from '../document';

// This describes the database. Change it with any migration that stores more about a person.
export const privacy = defineDocument(
  'privacy',
  ['Aydınlatma metni', 'Privacy notice'],
  [
    [
      ['Veri sorumlusu', 'Who is responsible'],
      [
        'Bu metin, 6698 sayılı Kişisel Verilerin Korunması Kanunu’nun (KVKK) 10. maddesi gereği hazırlanmıştır. {{town}} uygulamasının veri sorumlusu: {{operator}}.',
        'This notice is given under Article 10 of Turkey’s Personal Data Protection Law no. 6698 (KVKK). The data controller for the {{town}} app is {{operator}}.',
      ],
    ],
    [
      ['Neleri saklıyoruz?', 'What we keep'],
      [
        'Hesabınız: telefon numaranız, adınız, mahalleniz, rolleriniz, kayıt ve koşulları kabul zamanınız, açık oturumlarınız, engellediğiniz kişiler, bildirimleriniz ve bildirim tercihleriniz.',
        'Your account: your phone number, name, neighbourhood and roles, when you signed up and accepted the terms, your open sign-ins, whom you have blocked, and your notifications and their settings.',
      ],
      [
        'Paylaştıklarınız: haberler, yorumlar, hikâyeler, ilanlar, değerlendirmeler ve fotoğraflar; basın haberleriyle resmî duyuruların eski sürümleri. Fotoğraflardaki konum bilgisi yükleme sırasında silinir.',
        'What you post: news, comments, stories, listings, reviews and photos, and earlier versions of press and official items. A photo’s location data is removed as it is uploaded.',
      ],
      [
        'Oylarınız: bir kez oy verebilmeniz ve kendi oyunuzu görebilmeniz için, hangi ankette hangi seçeneği seçtiğiniz hesabınızla birlikte saklanır. Uygulama bunu editörler dahil kimseye göstermez; ancak veritabanına erişen sunucu yöneticisi görebilir. Kaydettiğiniz haberler, “ben de” dedikleriniz ve favorileriniz de saklanır.',
        'Your votes: which option you chose in which poll is stored with your account, so that you vote once and can see your own vote. The app shows it to nobody else, editors included, but whoever administers the database can read it. What you saved, backed with “me too” or made a favourite is stored too.',
      ],
      [
        'İşlemleriniz: teslimat adresi ve notuyla siparişleriniz, yolculuk ve rezervasyonlarınız, ustalarla iş kayıtlarınız; işletme, usta ve resmî hesap başvurularınız. Kart bilgisi alınmaz.',
        'Your dealings: orders with their address and note, rides and bookings, jobs with tradespeople, and your applications as a business, a tradesperson or an official. No card details are taken.',
      ],
      [
        'Güvenlik: yaptığınız ve hakkınızda yapılan şikâyetler, askıya alınma süreniz, editör işlemlerinin kaydı ve kötüye kullanımı önleyen sayaçlar.',
        'Safety: reports by you and about you, any suspension, the log of editors’ actions, and counters that limit abuse.',
      ],
      [
        'Telefonunuzun konumu, eczanelere uzaklığı hesaplamak için yalnızca telefonunuzda kullanılır; sunucuya gönderilmez. Reklam ve izleme aracı yoktur.',
        'Your phone’s location is used only on the phone, for the distance to pharmacies, and is not sent to the server. There is no advertising and no tracking.',
      ],
    ],
    [
      ['Neden ve hangi dayanakla?', 'Why, and on what grounds'],
      [
        'Verileri, siz uygulamayı kullanırken elektronik ortamda toplarız. İstediğiniz hizmeti sunmak için sözleşmenin ifası (md. 5/2-c), kötüye kullanımı önlemek için meşru menfaat (md. 5/2-f), kanunun gerektirdiği hallerde hukuki yükümlülük (md. 5/2-ç) sebebiyle işleriz.',
        'We collect data electronically as you use the app. We process it to provide the service that you ask for (performance of a contract, Art. 5/2-c), to prevent abuse (legitimate interest, Art. 5/2-f), and where the law requires it (legal obligation, Art. 5/2-ç).',
      ],
    ],
    [
      ['Kimler görür?', 'Who sees it'],
      [
        'Adınız ve paylaştıklarınız herkese açıktır. İşletme ya da usta sayfanıza yazdığınız telefon da öyledir. İlan verirseniz, sizinle iletişim kurmak isteyen üyeler numaranızı görür. Sipariş verdiğiniz restoran adınızı, adresinizi ve numaranızı; kabul edilen bir yolculukta sürücü ile yolcu birbirinin numarasını görür.',
        'Your name and what you post are public, as is the phone number that you put on a business or tradesperson page. If you post a listing, members who ask to contact you see your number. A restaurant that you order from sees your name, address and number. On an accepted booking, the driver and the passenger see each other’s numbers.',
      ],
      [
        'Editörler şikâyet edilen içeriği, şikâyet notlarını, başvuranların ve resmî hesapların telefonlarını görür; kimin şikâyet ettiğini görmez.',
        'Editors see reported content, reporters’ notes, and the phone numbers of applicants and officials. They do not see who reported.',
      ],
      [
        'Giriş kodunu iletmek için numaranız SMS sağlayıcısına verilir. Kanunen zorunlu olduğunda yetkili makamlara bilgi verilir. Bunların dışında verileriniz üçüncü kişilerle paylaşılmaz ve satılmaz.',
        'Your number goes to the SMS provider, to deliver your sign-in code. Data is given to the authorities where the law demands it. Otherwise it is neither shared with third parties nor sold.',
      ],
    ],
    [
      ['Ne kadar süreyle?', 'For how long'],
      [
        'Hikâyeler 24 saat, kullanılmayan fotoğraflar 14 gün, bildirimler 60 gün, şikâyetler sonuçlandıktan sonra bir yıl saklanır. Giriş kodu istediğinizde numaranız en çok 24 saat, IP adresiniz en çok bir saat bir sayaçta tutulur. Editör işlem kaydı süresiz tutulur. Diğer veriler en geç siz silene ya da hesabınızı kapatana kadar kalır.',
        'Stories are kept for 24 hours, unused photos for 14 days, notifications for 60 days, and reports for a year after they are resolved. When you ask for a sign-in code, a counter holds your number for up to 24 hours and your IP address for up to an hour. The editors’ log is kept with no end date. The rest stays, at the longest, until you delete it or your account.',
      ],
    ],
    [
      ['Hesabınızı silerseniz', 'If you delete your account'],
      [
        'Profiliniz, numaranız, fotoğraflarınız, hikâyeleriniz, ilanlarınız, yolculuklarınız, değerlendirmeleriniz, işletme sayfalarınız ve oturumlarınız silinir. Silinmesini seçmezseniz haber ve yorumlarınızın metni “Silinmiş kullanıcı” adıyla kalır. Oylarınız toplamlarda, şikâyetleriniz, siparişleriniz ve ustalara verdiğiniz işler ise adınız, adresiniz ve notlarınız olmadan kayıtlarda kalır. Restoranın adı, müşterilerinin geçmiş siparişlerinde kalır.',
        'Your profile, number, photos, stories, listings, rides, reviews, business pages and sign-ins are deleted. Unless you choose otherwise, the text of your posts and comments stays, as “Deleted user”. Your votes stay in the totals, and your reports, orders and jobs with tradespeople stay on record without your name, address or notes. A restaurant’s name stays on its customers’ past orders.',
      ],
      [
        'Yukarıdaki giriş sayacı kendi süresini doldurur. Hesabınız askıdaysa, numaranızı yeniden tanımaya yarayan bir özet (hash) askı bitene kadar saklanır. Daha önce alınmış yedeklerdeki kopyalar, o yedekler silinene kadar kalır.',
        'The sign-in counter above runs out its time. If you are suspended, a fingerprint (hash) by which your number can be recognised is kept until the suspension ends. Copies in earlier backups remain until those backups are deleted.',
      ],
    ],
    [
      ['Haklarınız', 'Your rights'],
      [
        'KVKK’nın 11. maddesi uyarınca verilerinizin işlenip işlenmediğini, amacını ve kimlere aktarıldığını öğrenebilir; düzeltilmesini, silinmesini ve bunun aktarılanlara bildirilmesini isteyebilir; yalnızca otomatik işlemeyle aleyhinize doğan sonuca itiraz edebilir ve zararınızın giderilmesini talep edebilirsiniz.',
        'Under Article 11 of the KVKK you may learn whether and why your data is processed and who receives it; have it corrected or deleted, and have its recipients told; object to a result reached against you by automated means alone; and claim for damage.',
      ],
      [
        'Profil’den verilerinizi indirebilir, düzeltebilir ve hesabınızı silebilirsiniz. Diğer talepleriniz için bize yazın; en geç 30 günde yanıtlarız. Yanıtı yetersiz bulursanız Kişisel Verileri Koruma Kurulu’na şikâyette bulunabilirsiniz.',
        'In Profile you can download and correct your data, and delete your account. For anything else, write to us, and we will answer within 30 days. If the answer does not satisfy you, you may complain to the Personal Data Protection Board.',
      ],
    ],
  ],
);
