import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import type { HtmlFrameProps } from './htmlFrameProps';

const FILL = { position: 'absolute', width: '100%', height: '100%', border: 0 } as const;

/** The sandbox gives the page no origin, so it cannot reach the app's storage or its sign-in. */
export function HtmlFrame({ ref, html, title, onMessage }: HtmlFrameProps) {
  const frame = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(
    ref,
    () => ({ post: (text) => frame.current?.contentWindow?.postMessage(text, '*') }),
    [],
  );
  // A layout effect listens before the page can speak.
  useLayoutEffect(() => {
    const listener = ({ source, data }: MessageEvent) => {
      if (source === frame.current?.contentWindow && typeof data === 'string') onMessage(data);
    };
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, [onMessage]);
  return <iframe ref={frame} title={title} srcDoc={html} sandbox="allow-scripts" style={FILL} />;
}
