import type { ServerEvent, ServerEvents } from '@citylife/contract/events';
import { commonRefusals } from '@citylife/contract/refusals';
import { SECOND } from '@citylife/contract/time';
import { io } from 'socket.io-client';
import { createSignal } from '../utils/signal';
import { serverReached, tokenRejected } from './http';
import { SERVER_URL } from './serverAddress';

const RETRY_AFTER = 3 * SECOND;

// WebSocket only: polling would need sticky sessions when several processes serve a town.
const socket = io(SERVER_URL, {
  autoConnect: false,
  transports: ['websocket'],
  reconnectionDelayMax: 10 * SECOND,
});

/** Each room's listeners for "you have joined": the moment to fetch what was missed. */
const rooms = new Map<string, Set<() => void>>();

export const socketConnected = createSignal();

function join(room: string) {
  socket.emit('join', room, () => rooms.get(room)?.forEach((joined) => joined()));
}

/** Connects now, without waiting out the backoff. */
export function reconnectSocket() {
  if (!socket.connected) socket.disconnect().connect();
}

socket.on('connect', () => {
  serverReached.emit(true);
  for (const room of rooms.keys()) join(room);
  socketConnected.emit();
});

// Socket.IO retries a lost connection, but not one that the server ended or turned down.
socket.on('disconnect', (reason) => {
  if (reason === 'io server disconnect') socket.connect();
});
socket.on('connect_error', ({ message }) => {
  if (message === commonRefusals.sign_in_required.code) tokenRejected.emit();
  else if (!socket.active) setTimeout(reconnectSocket, RETRY_AFTER);
});

export function connectSocket(token: string | null) {
  socket.auth = token ? { token } : {};
  socket.disconnect().connect();
}

/** Stays in a room, across reconnections, until the returned function is called. */
export function enterRoom(room: string, onJoined: () => void) {
  const listeners = rooms.get(room) ?? new Set();
  rooms.set(room, listeners.add(onJoined));
  if (listeners.size === 1 && socket.connected) join(room);
  return () => {
    listeners.delete(onJoined);
    if (listeners.size > 0) return;
    rooms.delete(room);
    if (socket.connected) socket.emit('leave', room);
  };
}

export function onServerEvent<Event extends ServerEvent>(
  event: Event,
  listener: (payload: ServerEvents[Event]) => void,
) {
  socket.on<string>(event, listener);
  return () => void socket.off<string>(event, listener);
}
