import { defineTexts } from '../../../i18n';

export const t = defineTexts('home', {
  latest: ['Son haberler', 'Latest news'],
  allNews: ['Tüm haberler', 'All news'],
  food: ['Yemek', 'Food'],
  trades: ['Ustalar', 'Trades'],
  rides: ['Yolculuk', 'Rides'],
  pharmacies: ['Eczane', 'Pharmacy'],
  secondhand: ['İkinci el', 'Second-hand'],
  jobs: ['İş ilanı', 'Jobs'],
  realEstate: ['Emlak', 'Real estate'],
  vehicles: ['Vasıta', 'Vehicles'],
});
