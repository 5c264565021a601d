import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import tone from '../../assets/order-alert.wav';

/** Repeats the tone, also on a silenced phone, until the returned function is called. */
export function soundAlarm() {
  void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  const player = createAudioPlayer(tone);
  player.loop = true;
  player.play();
  return () => {
    player.pause();
    player.release();
  };
}

/** Only a browser holds sound back until a tap. */
export const useAlarmNeedsTap = () => false;
