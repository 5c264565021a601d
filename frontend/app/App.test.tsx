// The whole app as a phone draws it. Only the network is a stand-in; the browser tests use the real server.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from './App';
import { connectionChanged } from './reducers/connection';
import { newsActions } from './reducers/news';
import { store } from './store';

const mockCard = {
  id: 'pazar',
  seq: 1,
  revision: 1,
  kind: 'citizen',
  status: 'published',
  authorId: 'kemal',
  author: { id: 'kemal', displayName: 'Kemal Doğan', officialTitle: null },
  title: 'Pazar hangi gün?',
  excerpt: '',
  photoKeys: [],
  photos: [],
  neighbourhoodId: 'fatih',
  poll: {
    options: [4, 4, 6].map((votes, id) => ({ id: `${id}`, text: 'ABC'[id], votes })),
    closesAt: '2999-01-01T00:00:00Z',
    closed: false,
    revision: 1,
  },
  commentCount: 0,
  createdAt: '2027-01-01T00:00:00Z',
};

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'tr' }] }));
jest.mock('expo-linking', () => ({ createURL: () => 'citylife://' }));
jest.mock('socket.io-client', () => ({
  io: () => new Proxy({}, { get: (_socket, _method, self) => () => self }),
}));
jest.mock('axios', () => {
  const page = { items: [], nextCursor: null, pinned: [], breaking: [], removed: [], position: 1 };
  const answers = () => ({
    '/api/town': { name: 'Örnekova' },
    '/api/neighbourhoods': { items: [{ id: 'fatih', name: 'Fatih' }] },
    '/api/news': { ...page, items: [mockCard] },
    '/api/news/pazar': { ...mockCard, body: 'Sonucu muhtarlığa ileteceğim.', timeline: [] },
  });
  return { create: () => ({ request: async ({ url }) => ({ data: answers()[url] ?? page }) }) };
});

beforeEach(() => jest.useFakeTimers());

it('opens a shared link from a cold start, in Turkish, and goes back to the feed', async () => {
  Linking.getInitialURL.mockResolvedValue('http://localhost:3000/news/pazar');
  render(<App />);
  expect(await screen.findByText('Sonucu muhtarlığa ileteceğim.')).toBeOnTheScreen();
  for (const name of ['A, %28,6, 4 oy', 'B, %28,6, 4 oy', 'C, %42,9, 6 oy'])
    expect(screen.getByRole('radio', { name })).toBeOnTheScreen();

  const options = mockCard.poll.options.map((option) => ({ ...option, votes: 1 }));
  act(
    () =>
      void store.dispatch(
        newsActions.pollHeard({ ...mockCard.poll, id: 'pazar', options, revision: 2 }),
      ),
  );
  expect(screen.getByRole('radio', { name: 'C, %33,3, 1 oy' })).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Geri' }));
  expect(await screen.findByRole('tab', { name: 'HABERLER', selected: true })).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('tab', { name: 'ANA SAYFA' }));
  expect(await screen.findByText('Son haberler')).toBeOnTheScreen();
  act(() => void store.dispatch(connectionChanged(false)));
  expect(screen.getByText('Çevrimdışı')).toBeOnTheScreen();
});
