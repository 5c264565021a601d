import { commonRefusals, refusalOf, type Refusal } from '@citylife/contract/refusals';

/** The code of a request that got no answer in time. */
export const OFFLINE = 'offline';

/** Why a request failed: the server's refusal, or `OFFLINE` with status 0. Plain data, for Redux. */
export interface Failure extends Refusal {
  status: number;
}

export const offlineFailure: Failure = { status: 0, code: OFFLINE, error: 'Offline', field: null };

export const asFailure = (thrown: unknown): Failure =>
  typeof thrown === 'object' && thrown !== null && 'code' in thrown && 'status' in thrown
    ? (thrown as Failure)
    : { status: 500, ...refusalOf(commonRefusals.server_error) };
