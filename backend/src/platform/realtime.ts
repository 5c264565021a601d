import type { Server as HttpServer } from 'node:http';
import {
  SOCKET_LIMITS,
  userRoom,
  type ServerEvent,
  type ServerEvents,
} from '@citylife/contract/events';
import { MINUTE } from '@citylife/contract/time';
import { Server, type Socket } from 'socket.io';
import { Refused } from './refuse';
import { bearerToken, type Authenticate, type Viewer } from './viewer';

/** By the part of a room's name before the colon: may this viewer join the room with this id? */
export type RoomGuards = Record<string, (viewer: Viewer | null, id: string) => Promise<boolean>>;

export const tokenRoom = (tokenHash: string) => `token:${tokenHash}`;

const viewerOf = (socket: Socket) => (socket.data as { viewer: Viewer | null }).viewer;

function limitMessages(socket: Socket) {
  let [count, since] = [0, Date.now()];
  socket.use((_message, next) => {
    if (Date.now() - since > MINUTE) [count, since] = [0, Date.now()];
    if (++count > SOCKET_LIMITS.messagesPerMinute) socket.disconnect(true);
    else next();
  });
}

export function createRealtime(httpServer: HttpServer, onError: (error: unknown) => void) {
  const io = new Server(httpServer, {
    serveClient: false,
    maxHttpBufferSize: SOCKET_LIMITS.messageBytes,
  });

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
    io,

    /** A socket that is in several of the rooms gets the event once. */
    emit<Event extends ServerEvent>(rooms: string[], event: Event, payload: ServerEvents[Event]) {
      // To Socket.IO, no rooms means everyone.
      if (rooms.length > 0) io.to(rooms).emit(event, payload);
    },

    disconnect: (room: string) => io.in(room).disconnectSockets(true),

    accept(authenticate: Authenticate, guards: RoomGuards) {
      io.use((socket, next) => {
        const { auth, headers } = socket.handshake;
        const token = typeof auth.token === 'string' ? auth.token : headers.authorization;
        authenticate(bearerToken(token)).then(
          (viewer) => {
            // A suspended user can still watch what a guest can.
            socket.data = { viewer: viewer?.suspendedUntil ? null : viewer };
            next();
          },
          (error: unknown) =>
            next(new Error(error instanceof Refused ? error.refusal.code : 'server_error')),
        );
      });
      io.on('connection', (socket) => {
        const viewer = viewerOf(socket);
        if (viewer) void socket.join([userRoom(viewer.id), tokenRoom(viewer.tokenHash)]);
        limitMessages(socket);
        serveRooms(socket, guards);
      });
    },
  };
}

export type Realtime = ReturnType<typeof createRealtime>;
