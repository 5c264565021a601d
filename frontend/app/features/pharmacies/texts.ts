import { defineTexts } from '../../i18n';

export const pharmacyText = defineTexts('pharmacies', {
  title: ['Nöbetçi eczaneler', 'Duty pharmacies'],
  tonight: ['Bu gece nöbetçi', 'On duty tonight'],
  tonightAndMore: ['Bu gece nöbetçi · {{count}} eczane daha', 'On duty tonight · {{count}} more'],
  notPublished: ['Bugünün listesi henüz yayımlanmadı', "Today's list not yet published"],
  notKnown: ['Bugünün listesi için internete bağlanın', 'Go online for today’s list'],
  allEnded: ['Bugünün nöbetleri sona erdi', 'Today’s duties have ended'],
  openUntil: ['Açık · {{time}}’{{ending}} kadar', 'Open · until {{time}}'],
  openUntilTomorrow: ['Açık · yarın {{time}}’{{ending}} kadar', 'Open · until {{time}} tomorrow'],
  openUntilMidnight: ['Açık · gece yarısına kadar', 'Open · until midnight'],
  begins: ['Nöbet başlangıcı: {{time}}', 'Duty begins at {{time}}'],
  ended: ['Nöbeti bitti', 'Duty ended'],
  call: ['Ara', 'Call'],
  callName: ['Ara: {{name}}', 'Call {{name}}'],
  directions: ['Yol tarifi', 'Directions'],
  directionsTo: ['Yol tarifi: {{name}}', 'Directions to {{name}}'],
  todayEmpty: ['Bugünün nöbetçi eczanesi girilmedi', 'Today has no duty pharmacy'],
  tomorrowEmpty: ['Yarının nöbetçi eczanesi girilmedi', 'Tomorrow has no duty pharmacy'],
  openRota: ['Nöbet listesini aç', 'Open the rota'],
});
