// Örnekova's made-up streets, for local mode. They are cut into tiles on request, with no tilemaker.
import { TILE_ZOOMS, type AreaKind, type LineKind } from '@citylife/contract/mapTiles';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import GeoJsonTiles from 'geojson-vt';
import { EXAMPLE_TOWN_CENTRE } from '../town';
import { versionOf, type Tiles } from './tilesFile';

/** Blocks east and north of the town square. */
type Spot = [east: number, north: number];

const BLOCK_DEGREES = 0.0015;
const TOWN_RADIUS = 13;
const COUNTRY_RADIUS = 36;

const AVENUES = ['Atatürk', 'İstasyon', 'Hastane', 'Çarşı', 'Değirmen', 'Okul', 'Pazar', 'Bağlar'];
const STREETS =
  `Akasya Ardıç Badem Ceviz Çam Çınar Çiğdem Defne Erguvan Fesleğen Gelincik Gül Ihlamur
  İğde Karanfil Kavak Kekik Kestane Kiraz Lale Lavanta Leylak Manolya Menekşe Meşe Nar Nergis Nilüfer
  Papatya Reyhan Sedir Selvi Söğüt Sümbül Şebboy Vişne Yasemin Yonca Zambak Zeytin`.split(/\s+/);

const range = (from: number, to: number) =>
  Array.from({ length: to - from + 1 }, (_, step) => from + step);

/** Bends the grid a little, so that it looks like a town that grew. */
function positionOf([east, north]: Spot) {
  const x = east + 0.18 * north + 0.7 * Math.sin(north / 4);
  const y = north - 0.12 * east + 0.6 * Math.sin(east / 5);
  const { lat, lng } = EXAMPLE_TOWN_CENTRE;
  return [lng + 1.3 * BLOCK_DEGREES * x, lat + BLOCK_DEGREES * y];
}

const line = (kind: LineKind, name: string | undefined, spots: Spot[]) => ({
  type: 'Feature' as const,
  properties: name ? { kind, name } : { kind },
  geometry: { type: 'LineString' as const, coordinates: spots.map(positionOf) },
});

const area = (kind: AreaKind, corners: Spot[]) => ({
  type: 'Feature' as const,
  properties: { kind },
  geometry: {
    type: 'Polygon' as const,
    coordinates: [[...corners, ...corners.slice(0, 1)].map(positionOf)],
  },
});

const circle = ([east, north]: Spot, radius: number) =>
  range(0, 48).map((step): Spot => {
    const angle = (step * Math.PI) / 24;
    return [east + radius * Math.cos(angle), north + radius * Math.sin(angle)];
  });

const block = ([east, north]: Spot): Spot[] => [
  [east, north],
  [east + 1, north],
  [east + 1, north + 1],
  [east, north + 1],
];

/** Two roads at each offset from the square, one going east and one north, ending at `radius`. */
const grid = (kind: LineKind, offsets: number[], radius: number, names: string[]) =>
  offsets.flatMap((offset, index) => {
    const reach = Math.round(Math.sqrt(radius ** 2 - offset ** 2));
    const steps = range(-reach, reach);
    return [
      line(
        kind,
        names[2 * index],
        steps.map((step) => [step, offset]),
      ),
      line(
        kind,
        names[2 * index + 1],
        steps.map((step) => [offset, step]),
      ),
    ];
  });

function drawTown() {
  const streetOffsets = range(-12, 12).filter((offset) => offset % 5 !== 0);
  const river = range(-50, 50).map((east): Spot => [east, -7.5 + 0.3 * Math.sin(east)]);
  const parks: Spot[] = [
    [0, 0],
    [-4, 2],
    [3, -4],
    [6, 6],
    [-8, -3],
    [-2, 8],
  ];
  return {
    areas: [
      area('built', circle([0, 0], TOWN_RADIUS)),
      area('green', circle([-21, 21], 6)),
      area('water', circle([21, -8], 2.5)),
      ...parks.map((corner) => area('green', block(corner))),
    ],
    lines: [
      line('stream', 'Örnek Çayı', river),
      line('avenue', 'Çevre Yolu', circle([0, 0], TOWN_RADIUS)),
      ...grid('street', [-30, -24, -18, 18, 24, 30], COUNTRY_RADIUS, []),
      line('street', 'Köyler Yolu', circle([0, 0], COUNTRY_RADIUS)),
      ...grid(
        'street',
        streetOffsets,
        TOWN_RADIUS,
        STREETS.map((name) => `${name} Sokak`),
      ),
      ...grid(
        'avenue',
        [-5, 5, -10, 10],
        COUNTRY_RADIUS,
        AVENUES.map((name) => `${name} Caddesi`),
      ),
      ...grid('highway', [0], 2 * COUNTRY_RADIUS, ['Cumhuriyet Bulvarı', 'Örnekşehir Yolu']),
    ],
  };
}

export function createSampleTiles(): Tiles {
  const town = drawTown();
  const layers = Object.entries(town).map(([name, features]) => ({
    name,
    index: new GeoJsonTiles({ type: 'FeatureCollection', features }, { maxZoom: TILE_ZOOMS.max }),
  }));
  return {
    streetMap: { isSample: true, version: versionOf(town), centre: EXAMPLE_TOWN_CENTRE },
    at({ z, x, y }) {
      if (z < TILE_ZOOMS.min || z > TILE_ZOOMS.max || Math.max(x, y) >= 2 ** z) return undefined;
      const drawn = layers.flatMap(({ name, index }) => {
        const tile = index.getTile(z, x, y);
        return tile?.features.length ? [[name, tile] as const] : [];
      });
      if (drawn.length === 0) return undefined;
      return Buffer.from(fromGeojsonVt(Object.fromEntries(drawn))).toString('base64');
    },
  };
}
