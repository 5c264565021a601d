import type { ServerEvent, ServerEvents } from '@citylife/contract/events';
import { useEffect, useEffectEvent } from 'react';
import { enterRoom, onServerEvent } from '../services/socket';

/** Stays in a room while mounted. `onJoined` runs after each join: fetch what was missed there. */
export function useRoom(room: string | undefined, onJoined: () => unknown) {
  const joined = useEffectEvent(onJoined);
  useEffect(() => (room ? enterRoom(room, () => void joined()) : undefined), [room]);
}

export function useServerEvent<Event extends ServerEvent>(
  event: Event,
  listener: (payload: ServerEvents[Event]) => unknown,
) {
  const heard = useEffectEvent(listener);
  useEffect(() => onServerEvent(event, (payload) => void heard(payload)), [event]);
}
