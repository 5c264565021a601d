import { latLngBounds, type Map } from 'leaflet';
import type { Place, Scene } from '../app/features/map/messages';

const TURKEY = [
  { lat: 36, lng: 26 },
  { lat: 42, lng: 45 },
];
const STREET_ZOOM = 16;
const TOWN_ZOOM = 14;

/** Shows the pins, or else the scene's centre, the middle of the town, or all its neighbourhoods. */
export function frame(map: Map, { pins, centre, streetMap, neighbourhoods }: Scene) {
  const fit = (places: Place[], maxZoom: number) =>
    map.fitBounds(latLngBounds(places), {
      maxZoom,
      // Room for the pins' labels, the zoom buttons and the attribution.
      paddingTopLeft: [70, 70],
      paddingBottomRight: [105, 30],
      animate: false,
    });
  // With no streets, only a wider view has names in it to find the way by.
  const closest = streetMap ? STREET_ZOOM : TOWN_ZOOM;
  if (pins.length > 0) fit(pins, closest);
  else if (centre) map.setView(centre, closest, { animate: false });
  else if (streetMap) map.setView(streetMap.centre, TOWN_ZOOM, { animate: false });
  else fit(neighbourhoods.length > 0 ? neighbourhoods : TURKEY, TOWN_ZOOM);
}
