import { fold } from '@citylife/contract/turkish';
import type { Tx } from '../../platform';
import { saveNeighbourhoods, listNeighbourhoods, updateTown } from './repository';

/** Örnekova is made up. Its neighbourhoods have names that are common all over Turkey. */
export const EXAMPLE_TOWN_CENTRE = { lat: 39.2, lng: 33.6 };

const NAMES =
  `Cumhuriyet, Fatih, Atatürk, Yenimahalle, Çarşı, İstasyon, Bahçelievler, Barbaros, Esentepe,
  Gazi, Hürriyet, İnönü, İstiklal, Kurtuluş, Mevlana, Mimar Sinan, Sanayi, Yavuzselim, Yunus Emre, Zafer,
  Cami, Çamlık, Irmak, Akbayır, Akpınar, Alaçam, Armutlu, Aşağıoba, Aydınlar, Bademli, Bağlarbaşı, Başpınar,
  Beşevler, Boğaziçi, Bozkır, Cevizli, Çakıllı, Çayırbaşı, Çeltikçi, Çınarlı, Çiğdemli, Dağyolu, Değirmendere,
  Demirciler, Dereköy, Doğanlar, Dutluca, Elmalı, Erenler, Eskiköy, Gökçeli, Gölbaşı, Gülveren, Gümüşsu,
  Güneşli, Harmanlar, Hisar, Ihlamur, Ilıca, İğdeli, Karaağaç, Kavaklı, Kayabaşı, Kirazlı, Kızılöz, Köprübaşı,
  Kuyucak, Meşeli, Ovacık, Ömerli, Örencik, Pınarbaşı, Sarıkaya, Söğütlü, Şirinevler, Taşpınar, Tepecik,
  Uzunçayır, Üçpınar, Üzümlü, Yaylacık, Yeşilyurt, Yukarıoba, Zeytinli`.split(/,\s+/);

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** Spreads the neighbourhoods evenly outwards from the centre. */
function placeOf(index: number) {
  const [distance, angle] = [0.004 * Math.sqrt(index), index * GOLDEN_ANGLE];
  return {
    lat: Number((EXAMPLE_TOWN_CENTRE.lat + distance * Math.sin(angle)).toFixed(5)),
    lng: Number((EXAMPLE_TOWN_CENTRE.lng + 1.3 * distance * Math.cos(angle)).toFixed(5)),
  };
}

/** Fills an empty database with the example town. Its ids are the folded names: `fatih`. */
export async function ensureExampleTown(tx: Tx) {
  if ((await listNeighbourhoods(tx)).length > 0) return;
  await updateTown(tx, {
    name: 'Örnekova',
    cityName: 'Örnekşehir',
    operatorName: 'Örnekova Gönüllüleri (örnek)',
    contactEmail: 'iletisim@ornekova.example',
    contactPhone: '+903120000000',
    contactAddress: 'Cumhuriyet Meydanı 1, Örnekova',
  });
  await saveNeighbourhoods(
    tx,
    NAMES.map((name, index) => ({ id: fold(name).replace(' ', '-'), name, ...placeOf(index) })),
  );
}
