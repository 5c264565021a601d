import page from '@generated/mapPage';
import { useEffect, useRef, useState } from 'react';
import { language } from '../../i18n';
import { HtmlFrame } from '../../services/HtmlFrame';
import type { FrameHandle } from '../../services/htmlFrameProps';
import { useNeighbourhoods } from '../town';
import { MapSpinner } from './MapSpinner';
import type { FromPage, Pin, Place, Scene, ToPage } from './messages';
import { mapText } from './texts';
import { useStreetMap } from './useStreetMap';

export interface LiveMapProps {
  pins: Pin[];
  onPinPress?: (id: string) => void;
  /** With this, a tap on the map reports its place. */
  onPlace?: (place: Place) => void;
  /** What to show while there are no pins. Without it, the map shows the town. */
  centre?: Place;
}

export default function LiveMap({ pins, centre, onPinPress, onPlace }: LiveMapProps) {
  const frame = useRef<FrameHandle>(null);
  // A count, because a phone can restart the page, which then needs the scene again.
  const [starts, setStarts] = useState(0);
  const [hasDrawnStreets, setHasDrawnStreets] = useState(false);
  const { streetMap, isAsking, attribution, readTile } = useStreetMap();

  const scene: Scene = {
    pins,
    centre,
    streetMap,
    placing: onPlace !== undefined,
    neighbourhoods: useNeighbourhoods().flatMap(({ name, lat, lng }) =>
      lat === null || lng === null ? [] : { name, lat, lng },
    ),
    language: language(),
    texts: {
      map: mapText('map'),
      zoomIn: mapText('zoomIn'),
      zoomOut: mapText('zoomOut'),
      attribution,
    },
  };
  const sceneText = JSON.stringify({ type: 'scene', scene } satisfies ToPage);
  useEffect(() => {
    if (starts > 0) frame.current?.post(sceneText);
  }, [starts, sceneText]);

  const tell = (message: ToPage) => frame.current?.post(JSON.stringify(message));

  function hear(text: string) {
    const message = JSON.parse(text) as FromPage;
    switch (message.type) {
      case 'ready':
        return setStarts((count) => count + 1);
      case 'streetsDrawn':
        return setHasDrawnStreets(true);
      case 'pinPressed':
        return onPinPress?.(message.id);
      case 'placed':
        return onPlace?.(message.place);
      case 'needTile':
        return void readTile(message.address).then(
          (tile) => tell({ type: 'tile', request: message.request, tile }),
          () => tell({ type: 'tileFailed', request: message.request }),
        );
    }
  }

  const isLoading = starts === 0 || isAsking || (streetMap !== null && !hasDrawnStreets);
  return (
    <>
      <HtmlFrame ref={frame} html={page.html} title={scene.texts.map} onMessage={hear} />
      {isLoading && <MapSpinner />}
    </>
  );
}
