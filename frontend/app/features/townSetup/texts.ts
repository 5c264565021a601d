import { townSetupRefusals } from '@citylife/contract/townSetup';
import { defineTexts, translateRefusals } from '../../i18n';

export const townSetupText = defineTexts('townSetup', {
  title: ['İlçe ayarları', 'Town set-up'],
  name: ['İlçenin adı', 'Town name'],
  cityName: ['Büyük şehir', 'Big city'],
  cityHint: ['Yolculuklar ilçeyle bu şehir arasındadır.', 'Rides run between the town and here.'],
  contact: ['İletişim', 'Contact details'],
  contactHint: [
    'Kullanım koşullarında ve KVKK aydınlatma metninde herkese gösterilir.',
    'Everyone sees these in the terms and the privacy notice.',
  ],
  operatorName: ['Uygulamayı işleten', 'Run by'],
  email: ['E-posta', 'E-mail'],
  phone: ['Telefon', 'Phone'],
  address: ['Adres', 'Address'],
  dutyHours: ['Eczanelerin olağan nöbet saatleri', 'Usual pharmacy duty hours'],
  dutyOpensAt: ['Nöbet başlangıcı', 'Duty begins'],
  dutyOpensHint: ['Nöbet günü bu saatte değişir.', 'The duty day changes at this time.'],
  dutyClosesAt: ['Nöbet bitişi', 'Duty ends'],
  dutyClosesHint: [
    'Önceden girilmiş nöbetlerin saatleri değişmez.',
    'Duties that are already entered keep their hours.',
  ],
  neighbourhoods: ['Mahalleler', 'Neighbourhoods'],
  neighbourhoodCount: ['{{count}} mahalle', '{{count}} neighbourhood', '{{count}} neighbourhoods'],
  newNeighbourhood: ['Yeni mahalle', 'New neighbourhood'],
  neighbourhoodName: ['Mahalle adı', 'Neighbourhood name'],
  notPlaced: ['Haritada işaretlenmedi', 'Not placed on the map'],
  import: ['Liste aktar', 'Import a list'],
  importAdvice: [
    'Her satıra bir mahalle yazın; isterseniz enlemini ve boylamını da ekleyin. Yeni adlar eklenir, kayıtlı olanların konumu güncellenir. Hiçbir mahalle silinmez.',
    'Give one neighbourhood a row, with its latitude and longitude if you have them. New names are added and known ones are moved. None is deleted.',
  ],
  importExample: [
    'Mahalle;Enlem;Boylam\nCumhuriyet;40,2263;33,0302',
    'Name,Latitude,Longitude\nCumhuriyet,40.2263,33.0302',
  ],
});

translateRefusals(townSetupRefusals, {
  bad_email: 'ad@ornek.com gibi bir e-posta adresi yazın',
  neighbourhood_exists: '{{name}} adında bir mahalle zaten var',
  too_many_neighbourhoods: 'En çok {{limit}} mahalle eklenebilir',
  not_a_neighbourhood: 'Bu bir mahalle adına benzemiyor',
});
