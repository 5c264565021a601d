import { divIcon, marker, type Marker } from 'leaflet';
import type { Pin, Scene } from '../app/features/map/messages';

/** Leaflet takes a string as HTML, so every text is given to it as an element. */
export function textElement(tag: 'span' | 'button', className: string, textContent: string) {
  return Object.assign(document.createElement(tag), { className, textContent });
}

const iconOf = (html: HTMLElement) => divIcon({ html, className: '', iconSize: [0, 0] });

export function pinMarker(pin: Pin) {
  const button = textElement('button', pin.muted ? 'pin muted' : 'pin', '');
  button.append(textElement('span', 'label', pin.label));
  return marker(pin, {
    icon: iconOf(button),
    // The button inside takes the focus.
    keyboard: false,
    zIndexOffset: pin.muted ? 1000 : 2000,
  });
}

export const nameMarker = ({ name, lat, lng }: Scene['neighbourhoods'][number]): Marker =>
  marker(
    { lat, lng },
    { icon: iconOf(textElement('span', 'name', name)), keyboard: false, interactive: false },
  );

const GAP = 6;
const touch = (a: DOMRect, b: DOMRect) =>
  a.left < b.right + GAP &&
  b.left < a.right + GAP &&
  a.top < b.bottom + GAP &&
  b.top < a.bottom + GAP;

/** Hides each neighbourhood name that a pin or an earlier name would cover. */
export function thinOutNames() {
  const measure = (selector: string) =>
    [...document.querySelectorAll<HTMLElement>(selector)].map((element) => ({
      element,
      box: element.getBoundingClientRect(),
    }));
  const taken = measure('.pin').map(({ box }) => box);
  for (const { element, box } of measure('.name')) {
    const isCovered = taken.some((other) => touch(box, other));
    element.style.visibility = isCovered ? 'hidden' : '';
    if (!isCovered) taken.push(box);
  }
}
