import type { Server as HttpServer } from 'node:http';
import {
  SOCKET_LIMITS,
  userRoom,
  type ServerEvent,
  type ServerEvents,
} from '@citylife/contract/events';
import { MINUTE } from '@citylife/contract/time';
import { Server, type Socket } from 'socket.io';
import type { Database } from './database';
import { cameThroughProxy } from './http/proxies';
import { Refused } from './refuse';
import { openRelay } from './relay';
import type { Settings } from './settings';
import { bearerToken, type Authenticate, type Viewer } from './viewer';

/** By the part of a room's name before the colon: may this viewer join the room with this id? */
export type RoomGuards = Record<string, (viewer: Viewer | null, id: string) => Promise<boolean>>;

export const tokenRoom = (tokenHash: string) => `token:${tokenHash}`;

const accountOf = (socket: Socket) => (socket.data as { viewer: Viewer | null }).viewer;

/** A suspended user can still watch what a guest can. */
const viewerOf = (socket: Socket) => (accountOf(socket)?.suspendedUntil ? null : accountOf(socket));

function limitMessages(socket: Socket) {
  let [count, since] = [0, Date.now()];
  socket.use((_message, next) => {
    if (Date.now() - since > MINUTE) [count, since] = [0, Date.now()];
    if (++count > SOCKET_LIMITS.messagesPerMinute) socket.disconnect(true);
    else next();
  });
}

/** What the sockets in some rooms are to get, on whichever process holds them. */
type Delivery = { rooms: string[] } & ({ event: string; payload: unknown } | { disconnect: true });

export async function createRealtime(
  httpServer: HttpServer,
  { db, settings }: { db: Database; settings: Settings },
  onError: (error: unknown) => void,
) {
  const io = new Server(httpServer, {
    serveClient: false,
    maxHttpBufferSize: SOCKET_LIMITS.messageBytes,
    allowRequest: ({ headers }, decide) =>
      decide(null, !(settings.isLocal && cameThroughProxy(headers))),
  });

  function deliverHere(delivery: Delivery) {
    const sockets = io.local.in(delivery.rooms);
    if ('event' in delivery) sockets.emit(delivery.event, delivery.payload);
    else sockets.disconnectSockets(true);
  }

  // Closing the transport, unlike disconnecting, makes phones reconnect and catch up by themselves.
  const reconnectAll = () => io.sockets.sockets.forEach(({ conn }) => conn.close());
  const relay =
    'url' in settings.database
      ? await openRelay<Delivery>(io, db, settings.database.url, {
          onMessage: deliverHere,
          onGap: reconnectAll,
          onError,
        })
      : undefined;

  function deliver(delivery: Delivery) {
    deliverHere(delivery);
    relay?.send(delivery);
  }

  function serveRooms(socket: Socket, guards: RoomGuards) {
    const guardOf = (room: string) => {
      const [, prefix = '', id = ''] = /^(\w+):([\w-]{1,64})$/.exec(room) ?? [];
      const guard = Object.hasOwn(guards, prefix) ? guards[prefix] : undefined;
      return guard && (() => guard(viewerOf(socket), id));
    };
    // In turn, so that a leave cannot overtake the join whose guard is still reading.
    let queue: Promise<unknown> = Promise.resolve();
    const answer = (event: string, act: (room: string) => Promise<boolean>) =>
      socket.on(event, (room: unknown, acknowledge: unknown) => {
        queue = queue
          .then(() => typeof room === 'string' && act(room))
          .catch(onError)
          .then((ok) => typeof acknowledge === 'function' && acknowledge({ ok: ok === true }));
      });

    answer('join', async (room) => {
      const hasSpace = socket.rooms.has(room) || socket.rooms.size < SOCKET_LIMITS.rooms;
      if (!hasSpace || !(await guardOf(room)?.()) || !socket.connected) return false;
      await socket.join(room);
      return true;
    });
    answer('leave', async (room) => {
      if (!guardOf(room)) return false;
      await socket.leave(room);
      return true;
    });
  }

  return {
    /** Ends every connection. Phones reconnect by themselves. */
    hangUp: () => void io.engine.close(),

    close: async () => relay?.close(),

    /** A socket that is in several of the rooms gets the event once. */
    emit<Event extends ServerEvent>(rooms: string[], event: Event, payload: ServerEvents[Event]) {
      // To Socket.IO, no rooms means everyone.
      if (rooms.length > 0) deliver({ rooms, event, payload });
    },

    disconnect: (room: string) => deliver({ rooms: [room], disconnect: true }),

    accept(authenticate: Authenticate, guards: RoomGuards) {
      io.use((socket, next) => {
        const { auth, headers } = socket.handshake;
        const token = typeof auth.token === 'string' ? auth.token : headers.authorization;
        authenticate(bearerToken(token)).then(
          (viewer) => {
            socket.data = { viewer };
            next();
          },
          (error: unknown) =>
            next(new Error(error instanceof Refused ? error.refusal.code : 'server_error')),
        );
      });
      io.on('connection', (socket) => {
        const [account, viewer] = [accountOf(socket), viewerOf(socket)];
        if (account) void socket.join(tokenRoom(account.tokenHash));
        if (viewer) void socket.join(userRoom(viewer.id));
        limitMessages(socket);
        serveRooms(socket, guards);
      });
    },
  };
}

export type Realtime = Awaited<ReturnType<typeof createRealtime>>;
