import { useImperativeHandle, useRef, useState } from 'react';
import { WebView } from 'react-native-webview';
import type { HtmlFrameProps } from './htmlFrameProps';

/** Runs a page of the app's own, which can only exchange messages with the app. */
export function HtmlFrame({ ref, html, title, onMessage }: HtmlFrameProps) {
  const webView = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({ post: (text) => webView.current?.postMessage(text) }), []);
  // A phone short of memory ends the page's process, and only a new WebView brings it back.
  const [life, setLife] = useState(0);
  const restart = () => setLife(life + 1);
  return (
    <WebView
      key={life}
      ref={webView}
      testID="html-frame"
      accessibilityLabel={title}
      source={{ html }}
      // An address outside this list would open in the browser. So all pass, and are refused below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onContentProcessDidTerminate={restart}
      onRenderProcessGone={restart}
      nestedScrollEnabled
      bounces={false}
      setBuiltInZoomControls={false}
    />
  );
}
