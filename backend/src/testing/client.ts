import { accountRoutes } from '@citylife/contract/accounts';
import { mediaRoutes, type Photo } from '@citylife/contract/media';
import type { Refusal } from '@citylife/contract/refusals';
import {
  requestFor,
  type Route,
  type RouteInput,
  type RouteOutput,
} from '@citylife/contract/route';

/** Calls a running server as a guest or with a token. The demo, tests and benchmarks use it. */
export function createClient(origin: string, token?: string) {
  function send<R extends Route>(route: R, input?: RouteInput<R>, form?: FormData) {
    const { method, url, headers, body } = requestFor(route, input);
    if (token) headers.authorization = `Bearer ${token}`;
    if (body) headers['content-type'] = 'application/json';
    return fetch(origin + url, { method, headers, body: form ?? JSON.stringify(body) });
  }

  /** The answer, checked against the contract. A refusal is thrown, with its status and fields. */
  async function call<R extends Route>(route: R, input?: RouteInput<R>, form?: FormData) {
    const response = await send(route, input, form);
    const answer: unknown = await response.json();
    if (response.ok) return route.response.parse(answer) as RouteOutput<R>;
    const refusal = answer as Refusal;
    throw Object.assign(new Error(`${route.method} ${route.path}: ${refusal.error}`), refusal, {
      status: response.status,
    });
  }

  function upload(bytes: Uint8Array): Promise<Photo> {
    const form = new FormData();
    form.append('file', new Blob([new Uint8Array(bytes)]), 'photo.jpg');
    return call(mediaRoutes.upload, {}, form);
  }

  return { token, send, call, upload };
}

export type Client = ReturnType<typeof createClient>;

export interface Profile {
  phone: string;
  displayName: string;
  neighbourhoodId: string;
}

/** Signs in with local mode's code and fills in the profile. */
export async function signUp(origin: string, { phone, ...profile }: Profile) {
  const guest = createClient(origin);
  await guest.call(accountRoutes.requestCode, { body: { phone } });
  const { token } = await guest.call(accountRoutes.verifyCode, { body: { phone, code: '000000' } });
  const client = createClient(origin, token);
  const me = await client.call(accountRoutes.updateMe, {
    body: { ...profile, acceptsTerms: true },
  });
  return { ...client, token, id: me.id, phone: me.phone, me };
}

export type User = Awaited<ReturnType<typeof signUp>>;
