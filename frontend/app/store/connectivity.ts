import { townRoutes } from '@citylife/contract/town';
import { SECOND } from '@citylife/contract/time';
import { persistor, store } from '.';
import { connectionChanged } from '../reducers/connection';
import { signedOut } from '../reducers/session';
import { api, refreshEverything } from '../services/api';
import { onForegroundChange, onNetworkChange } from '../services/device';
import { call, serverReached, setHttpToken, tokenRejected } from '../services/http';
import { connectSocket, reconnectSocket, socketConnected } from '../services/socket';
import { createSignal } from '../utils/signal';

const PROBE_EVERY = 4 * SECOND;

/** The app may have missed events: it woke up, came back online or reconnected. */
export const resumed = createSignal();

const isOffline = () => store.getState().connection.isOffline;
const probe = () => void call(townRoutes.health).catch(() => undefined);

function resume() {
  store.dispatch(refreshEverything());
  resumed.emit();
}

function followSignIn() {
  let { token } = store.getState().session;
  setHttpToken(token);
  connectSocket(token);
  store.subscribe(() => {
    const next = store.getState().session.token;
    if (next === token) return;
    token = next;
    setHttpToken(token);
    connectSocket(token);
    // Nothing that was read as one user may be shown to the next.
    store.dispatch(token ? refreshEverything() : api.util.resetApiState());
  });
  tokenRejected.on(() => store.dispatch(signedOut({ byChoice: false })));
}

/** Ties the store to the network, once, after it is loaded from the phone. */
export function startConnectivity() {
  followSignIn();

  serverReached.on((reached) => {
    if (reached !== isOffline()) return;
    store.dispatch(connectionChanged(reached));
    if (!reached) return;
    reconnectSocket();
    resume();
  });
  onNetworkChange((connected) => (connected ? isOffline() && probe() : serverReached.emit(false)));
  setInterval(() => isOffline() && probe(), PROBE_EVERY);

  let hasConnected = false;
  socketConnected.on(() => {
    if (hasConnected) resume();
    hasConnected = true;
  });
  onForegroundChange((isInForeground) => {
    // The system can end an app in the background without warning.
    if (!isInForeground) return void persistor.flush();
    // A sleeping phone's socket can die with no event, so waking always catches up.
    reconnectSocket();
    resume();
  });
}
