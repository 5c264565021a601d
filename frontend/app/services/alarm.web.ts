import { useSyncExternalStore } from 'react';
import tone from '../../assets/order-alert.wav';
import { createSignal } from '../utils/signal';

// Not expo-audio: its web player drops the promise that says whether the browser allowed the sound.
const audio = new Audio(String(tone));
audio.loop = true;

const needChanged = createSignal();
let needsTap = !navigator.userActivation?.hasBeenActive;
let isWanted = false;

function setNeedsTap(next: boolean) {
  needsTap = next;
  needChanged.emit();
}

const play = () =>
  audio.play().catch(({ name }: DOMException) => name === 'NotAllowedError' && setNeedsTap(true));

// Safari lets an element play by itself only after it has once been played during a tap.
function unlock() {
  if (!needsTap) return;
  setNeedsTap(false);
  void play();
  if (!isWanted) audio.pause();
}
window.addEventListener('click', unlock, true);
window.addEventListener('keyup', unlock, true);

/** Repeats the tone until the returned function is called. If it is held back, the next tap starts it. */
export function soundAlarm() {
  isWanted = true;
  audio.currentTime = 0;
  void play();
  return () => {
    isWanted = false;
    audio.pause();
  };
}

export const useAlarmNeedsTap = () => useSyncExternalStore(needChanged.on, () => needsTap);
