import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { soundAlarm } from './alarm';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

test('the alarm loops, also on a silenced phone, and frees its player when stopped', () => {
  const player = { loop: false, play: jest.fn(), pause: jest.fn(), release: jest.fn() };
  (createAudioPlayer as jest.Mock).mockReturnValue(player);

  const stop = soundAlarm();
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true }),
  );
  expect(player.loop).toBe(true);
  expect(player.play).toHaveBeenCalledTimes(1);
  expect(player.release).not.toHaveBeenCalled();
  stop();
  expect(player.release).toHaveBeenCalledTimes(1);
});
