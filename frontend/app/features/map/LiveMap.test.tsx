import bundled from '@generated/mapTiles';
import { mapRoutes } from '@citylife/contract/map';
import { act, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { call, send } from '../../services/http';
import { store } from '../../store';
import { offlineFailure } from '../../utils/failure';
import LiveMap, { type LiveMapProps } from './LiveMap';
import type { FromPage, ToPage } from './messages';

const mockPosted: ToPage[] = [];

jest.mock('react-native-webview', () => {
  const { Component, createElement } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  class WebView extends Component {
    postMessage = (text: string) => mockPosted.push(JSON.parse(text));
    render = () => createElement(View, this.props);
  }
  return { WebView };
});
jest.mock('../../services/http', () => ({
  ...jest.requireActual('../../services/http'),
  send: jest.fn(),
  call: jest.fn(),
}));

const PLACE = { lat: 39.2, lng: 33.6 };
const PIN = { id: 'p1', label: '</script><b>Şifa</b>', ...PLACE };
const STREET_MAP = { isSample: false, version: 'v1', centre: PLACE };
const ADDRESS = { z: 14, x: 1, y: 2 };

const webView = () => screen.getByTestId('html-frame').props;

const pageSays = (message: FromPage) =>
  act(async () => webView().onMessage({ nativeEvent: { data: JSON.stringify(message) } }));

async function openMap(props?: Partial<LiveMapProps>) {
  render(
    <Provider store={store}>
      <LiveMap pins={[PIN]} {...props} />
    </Provider>,
  );
  await act(() => jest.advanceTimersByTimeAsync(100));
  await pageSays({ type: 'ready' });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(send).mockReset().mockResolvedValue({ streetMap: STREET_MAP });
  jest.mocked(call).mockReset();
  mockPosted.length = 0;
  bundled.file = { ...STREET_MAP, tiles: { '14/1/2': 'AAAA' } };
});

test('bundled tiles are drawn without asking the server', async () => {
  await openMap();
  await pageSays({ type: 'needTile', request: 1, address: ADDRESS });
  await pageSays({ type: 'needTile', request: 2, address: { ...ADDRESS, x: 9 } });
  expect(mockPosted).toMatchObject([
    { scene: { pins: [PIN], texts: { attribution: expect.stringContaining('OpenStreetMap') } } },
    { type: 'tile', request: 1, tile: 'AAAA' },
    { type: 'tile', request: 2, tile: null },
  ]);
  expect(send).not.toHaveBeenCalled();
  expect(call).not.toHaveBeenCalled();
});

test('a build with no tiles gets them from the server, and tells the page of a failure', async () => {
  bundled.file = null;
  jest.mocked(call).mockResolvedValueOnce({ tile: 'BBBB' }).mockRejectedValueOnce(offlineFailure);
  await openMap();
  await pageSays({ type: 'needTile', request: 1, address: ADDRESS });
  await pageSays({ type: 'needTile', request: 2, address: ADDRESS });
  expect(call).toHaveBeenCalledWith(mapRoutes.tile, { params: ADDRESS, query: { version: 'v1' } });
  expect(mockPosted).toMatchObject([
    { scene: { streetMap: STREET_MAP } },
    { type: 'tile', request: 1, tile: 'BBBB' },
    { type: 'tileFailed', request: 2 },
  ]);
});

test('taps on a pin and on the map reach the screen', async () => {
  const [onPinPress, onPlace] = [jest.fn(), jest.fn()];
  await openMap({ onPinPress, onPlace });
  expect(mockPosted).toMatchObject([{ scene: { placing: true } }]);
  await pageSays({ type: 'pinPressed', id: PIN.id });
  await pageSays({ type: 'placed', place: PLACE });
  expect(onPinPress).toHaveBeenCalledWith(PIN.id);
  expect(onPlace).toHaveBeenCalledWith(PLACE);
});

test('the page holds no name in its HTML, and cannot be led anywhere', async () => {
  await openMap();
  expect(webView().source).toEqual({ html: expect.not.stringContaining('Şifa') });
  expect(webView().onShouldStartLoadWithRequest({ url: 'about:blank' })).toBe(true);
  expect(webView().onShouldStartLoadWithRequest({ url: 'https://ornekova.example/' })).toBe(false);
});

test('a page that the phone ended gets its scene again', async () => {
  await openMap();
  await act(async () => webView().onContentProcessDidTerminate());
  await pageSays({ type: 'ready' });
  expect(mockPosted).toMatchObject([{ scene: { pins: [PIN] } }, { scene: { pins: [PIN] } }]);
});
