/** What the server emits, by event name. Each domain adds its own events to this interface. */
export interface ServerEvents {
  /** The account changed elsewhere (a role, an office, a suspension): load it again. */
  'me:update': null;
}

export type ServerEvent = keyof ServerEvents;

export const userRoom = (userId: string) => `user:${userId}`;

export const SOCKET_LIMITS = { rooms: 50, messageBytes: 4096, messagesPerMinute: 600 };
