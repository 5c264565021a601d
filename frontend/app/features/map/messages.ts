// What the app and the map's page (`frontend/mapPage`) say to each other, as JSON text.
import type { StreetMap } from '@citylife/contract/map';
import type { TileAddress } from '@citylife/contract/mapTiles';

export interface Place {
  lat: number;
  lng: number;
}

export interface Pin extends Place {
  id: string;
  label: string;
  muted?: boolean;
}

/** Everything that the page shows. It is sent whole, whenever any of it changes. */
export interface Scene {
  pins: Pin[];
  neighbourhoods: (Place & { name: string })[];
  centre?: Place;
  /** Whether a tap reports its place. */
  placing: boolean;
  streetMap: StreetMap | null;
  language: string;
  texts: Record<'map' | 'zoomIn' | 'zoomOut' | 'attribution', string>;
}

export type ToPage =
  | { type: 'scene'; scene: Scene }
  | { type: 'tile'; request: number; tile: string | null }
  | { type: 'tileFailed'; request: number };

export type FromPage =
  | { type: 'ready' }
  | { type: 'streetsDrawn' }
  | { type: 'needTile'; request: number; address: TileAddress }
  | { type: 'pinPressed'; id: string }
  | { type: 'placed'; place: Place };
