import { rotaRefusals } from '@citylife/contract/rota';
import { defineTexts, translateRefusals } from '../../i18n';

export const rotaText = defineTexts('rota', {
  title: ['Nöbet listesi', 'Pharmacy rota'],
  previousMonth: ['Önceki ay', 'Previous month'],
  nextMonth: ['Sonraki ay', 'Next month'],
  nobody: ['Nöbetçi girilmedi', 'Nobody on duty'],
  addTo: ['Nöbetçi ekle: {{day}}', 'Add a pharmacy to {{day}}'],
  duty: ['Nöbet', 'Duty'],
  pharmacy: ['Eczane', 'Pharmacy'],
  opensAt: ['Başlangıç', 'Opens at'],
  closesAt: ['Bitiş', 'Closes at'],
  closesHint: [
    'Başlangıçla aynı ya da daha erkense ertesi gün demektir.',
    'A time at or before the opening time means the next day.',
  ],
  hours: ['Saatler', 'Hours'],
  note: ['Not', 'Note'],
  noteHint: ['Eczaneyle birlikte herkese gösterilir.', 'Everyone sees it with the pharmacy.'],
  removeDuty: ['Nöbetten çıkar', 'Take off the rota'],
  removeDutyQuestion: [
    '{{name}} bu günün nöbetinden çıkarılsın mı?',
    'Take {{name}} off this day?',
  ],
  pharmacies: ['Eczaneler', 'Pharmacies'],
  newPharmacy: ['Yeni eczane', 'New pharmacy'],
  noPharmacies: ['Henüz eczane yok', 'No pharmacies yet'],
  noPharmaciesHint: [
    'Her eczaneyi bir kez eklersiniz; sonra nöbetleri listeden seçersiniz.',
    'Add each pharmacy once. After that, a night is a pick from the list.',
  ],
  name: ['Eczane adı', 'Pharmacy name'],
  address: ['Adres', 'Address'],
  phone: ['Telefon', 'Phone'],
  removePharmacy: ['Eczaneyi sil', 'Delete the pharmacy'],
  removePharmacyQuestion: ['{{name}} silinsin mi?', 'Delete {{name}}?'],
  removePharmacyMessage: ['Geçmiş nöbetleri de silinir.', 'Its past duties are deleted too.'],
  import: ['Liste aktar', 'Import a list'],
  importAdvice: [
    'İlk satır başlıklardır. Kayıtlı eczaneler için Tarih ve Eczane yeter. Yeni bir eczane için Adres (“Fatih Mah.” ile başlayan), Telefon, Enlem ve Boylam da gerekir. Başlangıç, Bitiş ve Not isteğe bağlıdır.',
    'The first row is the headings. Date and Pharmacy are enough for a known pharmacy. A new one also needs Address (beginning like “Fatih Mah.”), Phone, Latitude and Longitude. Opens at, Closes at and Note are optional.',
  ],
  importExample: [
    'Tarih;Eczane\n14.01.2027;Çınar Eczanesi',
    'Date;Pharmacy\n14.01.2027;Çınar Eczanesi',
  ],
  closingQuestion: [
    'Notta bir saat geçiyor. Bu nöbet kaçta bitiyor?',
    'The note names an hour. When does this duty end?',
  ],
  confirmClosing: ['Saati onayla', 'Confirm the time'],
});

translateRefusals(rotaRefusals, {
  pharmacy_exists: '{{name}} adında bir eczane zaten var',
  pharmacy_on_rota: 'Önce bu eczaneyi önümüzdeki nöbetlerden çıkarın',
  pharmacy_unknown: 'Bu eczane kayıtlı değil. Yazımını kontrol edin ya da önce eczaneyi ekleyin',
  pharmacy_incomplete: 'Yeni eczane için gerekli. Doldurun ya da önce eczaneyi ekleyin',
  too_many_pharmacies: 'En çok {{limit}} eczane eklenebilir',
  duty_exists: 'Bu eczane o gün zaten nöbetçi',
  too_many_duties: 'Bir güne en çok {{limit}} nöbet eklenebilir',
  duty_kept: 'O gün için daha önce girilen ve listede kalacak olan: {{names}}',
  bad_duty_date: 'Tarihi 14.01.2027 biçiminde yazın',
  dates_month_first: 'Tarihlerde ay önce yazılmış gibi. 14.01.2027 biçiminde yazın',
  bad_duty_time: 'Saati 08:30 biçiminde yazın',
  bad_duty_hours: 'Saatleri 08:30-08:30 biçiminde yazın',
  neighbourhood_not_in_town: 'İlçede {{name}} adında bir mahalle yok',
  closing_unconfirmed: 'Notta bir saat geçiyor. Bitiş saatini onaylayın',
});
