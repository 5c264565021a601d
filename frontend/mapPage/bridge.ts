import type { FromPage, ToPage } from '../app/features/map/messages';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(text: string): void };
  }
}

export function tellApp(message: FromPage) {
  const text = JSON.stringify(message);
  if (window.parent === window) window.ReactNativeWebView?.postMessage(text);
  else window.parent.postMessage(text, '*');
}

export function hearApp(listener: (message: ToPage) => void) {
  const hear = ({ source, data }: MessageEvent) => {
    // A WebView's messages have no source.
    if (source === null || source === window.parent) listener(JSON.parse(data) as ToPage);
  };
  // Capturing, because Android sends them to `document`, from where they do not bubble.
  window.addEventListener('message', hear, { capture: true });
}
