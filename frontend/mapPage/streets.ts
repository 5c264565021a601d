import { TILE_ZOOMS, type AreaKind, type LineKind } from '@citylife/contract/mapTiles';
import type { GridLayer } from 'leaflet';
import {
  CenteredTextSymbolizer,
  exp,
  leafletLayer,
  LineLabelPlacement,
  LineLabelSymbolizer,
  LineSymbolizer,
  PolygonSymbolizer,
  type Filter,
  type LabelRule,
  type LeafletLayerOptions,
  type PaintRule,
} from 'protomaps-leaflet';
import { colours, mapColours, tints } from '../constants/theme';
import { hearApp, tellApp } from './bridge';

/** protomaps-leaflet draws each zoom level from the tiles of the level below it. */
export const MIN_STREET_ZOOM = TILE_ZOOMS.min + 1;

const only =
  (kind: AreaKind | LineKind): Filter =>
  (_zoom, { props }) =>
    props.kind === kind;

/** A width in pixels, given at zoom levels 12 and 18. */
const widening = (far: number, near: number) =>
  exp(1.5, [
    [12, far],
    [18, near],
  ]);

const fill = (kind: AreaKind, colour: string, minzoom?: number): PaintRule => ({
  dataLayer: 'areas',
  filter: only(kind),
  minzoom,
  symbolizer: new PolygonSymbolizer({ fill: colour }),
});

const stroke = (kind: LineKind, color: string, far: number, near: number): PaintRule => ({
  dataLayer: 'lines',
  filter: only(kind),
  symbolizer: new LineSymbolizer({
    color,
    width: widening(far, near),
    lineCap: 'round',
    lineJoin: 'round',
  }),
});

const PAINT_RULES = [
  fill('built', colours.fill),
  fill('green', mapColours.green),
  fill('water', mapColours.water),
  fill('building', colours.border, 16),
  stroke('stream', mapColours.water, 1.5, 8),
  stroke('rail', colours.fieldBorder, 1, 2),
  stroke('path', mapColours.roadEdge, 0.5, 2),
  stroke('street', mapColours.roadEdge, 0.8, 16),
  stroke('avenue', mapColours.roadEdge, 2.5, 22),
  stroke('street', colours.page, 0.1, 13),
  stroke('avenue', colours.page, 1.2, 19),
  stroke('highway', mapColours.highwayEdge, 3.5, 26),
  stroke('highway', tints.notice.ground, 2, 23),
];

const LABEL = { fill: tints.neutral.text, stroke: colours.page, width: 3 };

const namesAlong = (kind: LineKind, minzoom: number): LabelRule => ({
  dataLayer: 'lines',
  filter: only(kind),
  minzoom,
  symbolizer: new LineLabelSymbolizer({
    ...LABEL,
    font: '500 11px sans-serif',
    position: LineLabelPlacement.Center,
  }),
});

const LINE_NAMES = [
  namesAlong('highway', 13),
  namesAlong('avenue', 14),
  namesAlong('street', 15),
  namesAlong('stream', 15),
];

const PLACE_NAMES: LabelRule = {
  dataLayer: 'places',
  symbolizer: new CenteredTextSymbolizer({ ...LABEL, width: 1.5, font: '700 12px sans-serif' }),
};

const waiting = new Map<number, (tile: string | null | undefined) => void>();
let requests = 0;

hearApp((message) => {
  if (message.type === 'scene') return;
  waiting.get(message.request)?.(message.type === 'tile' ? message.tile : undefined);
  waiting.delete(message.request);
});

async function getZxy(z: number, x: number, y: number) {
  const tile = await new Promise<string | null | undefined>((resolve) => {
    requests += 1;
    waiting.set(requests, resolve);
    tellApp({ type: 'needTile', request: requests, address: { z, x, y } });
  });
  // After an error of this name, the library stays quiet and asks again when it next needs the tile.
  if (tile === undefined) throw new DOMException('The tile did not load', 'AbortError');
  return tile && { data: Uint8Array.from(atob(tile), (byte) => byte.charCodeAt(0)).buffer };
}

export const createStreetLayer = ({ withPlaceNames }: { withPlaceNames: boolean }) =>
  leafletLayer({
    // The library reads a PMTiles archive through this one method.
    url: { getZxy } as unknown as LeafletLayerOptions['url'],
    maxDataZoom: TILE_ZOOMS.max,
    minZoom: MIN_STREET_ZOOM,
    paintRules: PAINT_RULES,
    labelRules: withPlaceNames ? [PLACE_NAMES, ...LINE_NAMES] : LINE_NAMES,
    attribution: '',
  }) as unknown as GridLayer;
