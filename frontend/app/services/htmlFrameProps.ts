import type { Ref } from 'react';

export interface FrameHandle {
  /** Arrives in the page as a `message` event. */
  post(text: string): void;
}

export interface HtmlFrameProps {
  ref: Ref<FrameHandle>;
  html: string;
  title: string;
  onMessage(text: string): void;
}
