import * as Location from 'expo-location';
import { currentPosition } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(async () => null),
  getCurrentPositionAsync: jest.fn(),
}));

function phoneThat(granted: boolean, locate: () => Promise<unknown>) {
  (Location.requestForegroundPermissionsAsync as jest.Mock).mockResolvedValue({ granted });
  (Location.getCurrentPositionAsync as jest.Mock).mockImplementation(locate);
}

const found = async () => ({ coords: { latitude: 39.2, longitude: 33.6 } });

it('gives the position when it is allowed', async () => {
  phoneThat(true, found);
  expect(await currentPosition(20)).toEqual({ lat: 39.2, lng: 33.6 });
});

it.each([
  ['denied', false, found],
  ['switched off', true, () => Promise.reject(new Error('Location services are disabled'))],
  ['slow', true, () => new Promise(() => undefined)],
])('gives nothing when location is %s', async (_, granted, locate) => {
  phoneThat(granted, locate);
  expect(await currentPosition(20)).toBeUndefined();
});
