import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { openDirections } from './directions';
import { dial } from './links';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

it('opens the phone’s maps app at the coordinates', async () => {
  await openDirections({ lat: 40.2386, lng: 33.0322 });
  expect(openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'maps://?daddr=40.2386,33.0322',
      android: 'geo:40.2386,33.0322?q=40.2386,33.0322',
    }),
  );
});

it('opens the dialler with the number', async () => {
  await dial('+903120000001');
  expect(openURL).toHaveBeenLastCalledWith('tel:+903120000001');
});
