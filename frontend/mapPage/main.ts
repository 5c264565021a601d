// The page inside the map's WebView or iframe. It loads nothing: all that it shows comes in messages.
import { control, layerGroup, map as createMap, type LatLng } from 'leaflet';
import type { Scene } from '../app/features/map/messages';
import { colours, tints } from '../constants/theme';
import { hearApp, tellApp } from './bridge';
import { frame } from './framing';
import { nameMarker, pinMarker, textElement, thinOutNames } from './markers';
import { createStreetLayer, MIN_STREET_ZOOM } from './streets';

const MIN_ZOOM = 4;

for (const [name, colour] of Object.entries({ ...colours, quiet: tints.neutral.text })) {
  document.documentElement.style.setProperty(`--${name}`, colour);
}

const map = createMap('map', {
  maxZoom: 18,
  zoomControl: false,
  attributionControl: false,
  // The wheel scrolls the screen around the map.
  scrollWheelZoom: false,
  trackResize: false,
}).setView([39, 35], MIN_ZOOM);
const container = map.getContainer();
const [streets, names, pins] = [
  layerGroup().addTo(map),
  layerGroup().addTo(map),
  layerGroup().addTo(map),
];
const zoomButtons = control.zoom({ position: 'topright' });
const attribution = container.appendChild(textElement('span', 'attribution', ''));

let shown: Scene | undefined;
/** Once the reader has touched the map, it stays where they put it. */
let isTouched = false;

function showTexts({ texts, language }: Scene) {
  document.documentElement.lang = language;
  document.title = texts.map;
  Object.assign(container, { role: 'group', ariaLabel: texts.map });
  Object.assign(zoomButtons.options, { zoomInTitle: texts.zoomIn, zoomOutTitle: texts.zoomOut });
  zoomButtons.addTo(map);
  attribution.textContent = texts.attribution;
}

function showGround({ streetMap, neighbourhoods }: Scene) {
  map.setMinZoom(streetMap ? MIN_STREET_ZOOM : MIN_ZOOM);
  streets.clearLayers();
  if (streetMap) {
    // The town's own list names its places, when it says where they are.
    createStreetLayer({ withPlaceNames: neighbourhoods.length === 0 })
      .once('load', () => tellApp({ type: 'streetsDrawn' }))
      .addTo(streets);
  }
  names.clearLayers();
  for (const neighbourhood of neighbourhoods) names.addLayer(nameMarker(neighbourhood));
}

function showPins(scene: Scene) {
  pins.clearLayers();
  for (const pin of scene.pins) {
    pins.addLayer(pinMarker(pin).on('click', () => tellApp({ type: 'pinPressed', id: pin.id })));
  }
}

function show(scene: Scene) {
  const changed = (pick: (of: Scene) => unknown) =>
    !shown || JSON.stringify(pick(shown)) !== JSON.stringify(pick(scene));
  const hasNewTarget = changed((of) =>
    of.pins.length > 0 ? of.pins.map(({ lat, lng }) => [lat, lng]) : of.centre,
  );
  // A pin that was just placed is in view, and the map must not jump from under the finger.
  const staysPut =
    scene.placing &&
    scene.pins.length > 0 &&
    scene.pins.every((pin) => map.getBounds().contains(pin));
  if (hasNewTarget && !staysPut) isTouched = false;
  if (!isTouched) frame(map, scene);

  if (changed((of) => of.texts)) showTexts(scene);
  if (changed((of) => [of.streetMap, of.neighbourhoods])) showGround(scene);
  if (changed((of) => of.pins)) showPins(scene);
  container.classList.toggle('placing', scene.placing);
  thinOutNames();
  shown = scene;
}

function place(at: LatLng) {
  const { lat, lng } = at.wrap();
  // Six decimals are a tenth of a metre.
  const rounded = { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
  if (shown?.placing) tellApp({ type: 'placed', place: rounded });
}

map.on('click', ({ latlng }) => place(latlng));
map.on('keydown', ({ originalEvent: { key, target } }) => {
  if (key === 'Enter' && target === container) place(map.getCenter());
});
map.on('moveend', thinOutNames);
for (const type of ['pointerdown', 'keydown']) {
  container.addEventListener(type, () => (isTouched = true), { capture: true });
}

new ResizeObserver(() => {
  // A screen further back has no size.
  if (container.clientHeight === 0) return;
  map.invalidateSize({ animate: false });
  if (shown && !isTouched) frame(map, shown);
}).observe(container);

hearApp((message) => message.type === 'scene' && show(message.scene));
tellApp({ type: 'ready' });
