import { defineTexts } from '../../../../i18n';

export const t = defineTexts('dutyList', {
  view: ['Görünüm', 'View'],
  list: ['Liste', 'List'],
  map: ['Harita', 'Map'],
  emptyHint: [
    'Kapalı eczanelerin kapısında nöbetçi eczane yazar. Acil durumda 112’yi arayın.',
    'A closed pharmacy shows the duty pharmacy on its door. In an emergency, call 112.',
  ],
  metres: ['{{metres}} m', '{{metres}} m'],
  kilometres: ['{{whole}},{{tenths}} km', '{{whole}}.{{tenths}} km'],
});
