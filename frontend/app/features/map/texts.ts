import { defineTexts } from '../../i18n';

export const mapText = defineTexts('townMap', {
  map: ['Harita', 'Map'],
  zoomIn: ['Yakınlaştır', 'Zoom in'],
  zoomOut: ['Uzaklaştır', 'Zoom out'],
  openStreetMap: ['© OpenStreetMap katkıcıları', '© OpenStreetMap contributors'],
  sample: ['Örnek harita: sokaklar gerçek değil', 'Sample map: the streets are made up'],
  noStreets: ['Sokak haritası henüz eklenmedi', 'No street map has been added yet'],
  streetsUnavailable: ['Sokaklar yüklenemedi', 'The streets could not be loaded'],
});
