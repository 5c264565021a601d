import { settleSetting, type Tx } from './database';
import { OperatorError, type Settings } from './settings';

export const MODE_SETTING = 'mode';

/** Refuses settings that would put local mode before the public, or serve a town unsafely. */
export function assertServable({ isLocal, publicUrl, smsGatewayUrl, rateLimits }: Settings) {
  const faults = isLocal
    ? [publicUrl && 'PUBLIC_URL is set, but in local mode anyone can sign in as anyone.']
    : [
        !publicUrl && 'PUBLIC_URL is not set. It is the address that residents open.',
        !smsGatewayUrl && 'SMS_GATEWAY_URL is not set. Sign-in codes are sent through it.',
        !rateLimits && 'RATE_LIMITS=off is for local mode only.',
      ];
  const advice = isLocal ? 'Unset it, or leave out --local.' : 'To try the app out, add --local.';
  if (faults.some(Boolean)) throw new OperatorError([...faults, advice].filter(Boolean).join('\n'));
}

/** Stamps a database with the mode that first serves it, and refuses the other. */
export async function claimDatabase(tx: Tx, { isLocal }: Settings) {
  const mode = isLocal ? 'local' : 'production';
  if ((await settleSetting(tx, MODE_SETTING, mode)) === mode) return;
  const fault = isLocal
    ? 'This database is a real town’s, and local mode would let anyone sign in to it.'
    : 'Local mode has served this database, so anyone may hold a sign-in to it.';
  throw new OperatorError(`${fault} Use another DATA_DIR or DATABASE_URL.`);
}
