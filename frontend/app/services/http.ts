import { refusalSchema } from '@citylife/contract/refusals';
import { requestFor } from '@citylife/contract/route';
import { SECOND } from '@citylife/contract/time';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import type { CallRoute } from '../utils/callRoute';
import { asFailure, offlineFailure } from '../utils/failure';
import { createSignal } from '../utils/signal';
import { SERVER_URL } from './serverAddress';

const client = axios.create({ baseURL: SERVER_URL, timeout: 10 * SECOND });

let token: string | null = null;

export const setHttpToken = (next: string | null) => void (token = next);

/** Whether the server answered the latest request. */
export const serverReached = createSignal<boolean>();
export const tokenRejected = createSignal();

/** Sends a request with the sign-in. Rejects with a `Failure`. */
export async function send<Answer>(config: AxiosRequestConfig): Promise<Answer> {
  const sentWith = token;
  try {
    const headers = { ...config.headers, ...(sentWith && { authorization: `Bearer ${sentWith}` }) };
    const { data } = await client.request<Answer>({ ...config, headers });
    serverReached.emit(true);
    return data;
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    const status = error.response?.status ?? 0;
    const refusal = refusalSchema.safeParse(error.response?.data).data;
    // A gateway error with no refusal in it is a proxy whose server is down.
    const reached = status > 0 && (refusal !== undefined || status < 502);
    serverReached.emit(reached);
    if (!reached) throw offlineFailure;
    // An answer to an earlier sign-in must not end the present one.
    if (status === 401 && sentWith && sentWith === token) tokenRejected.emit();
    throw { ...(refusal ?? asFailure(error.message)), status };
  }
}

export const call: CallRoute = (route, input) => {
  const { body, ...request } = requestFor(route, input);
  // Android's network layer labels a missing body as a form, which the server would refuse.
  return send({ ...request, data: body ?? (route.method === 'GET' ? undefined : {}) });
};
