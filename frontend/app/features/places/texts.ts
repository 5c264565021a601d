import { placeRefusals } from '@citylife/contract/places';
import { defineTexts, translateRefusals } from '../../i18n';

export const t = defineTexts('places', {
  position: ['Konum', 'Position'],
  positionHint: [
    'İşaretlemek için haritaya dokunun ya da koordinatları yazın.',
    'Tap the map to place the pin, or type its coordinates.',
  ],
  lat: ['Enlem', 'Latitude'],
  lng: ['Boylam', 'Longitude'],
});

translateRefusals(placeRefusals, {
  bad_latitude: '40,2386 gibi Türkiye içinde bir enlem yazın',
  bad_longitude: '33,0322 gibi Türkiye içinde bir boylam yazın',
  half_position: 'Enlemi ve boylamı birlikte yazın ya da ikisini de boş bırakın',
});
