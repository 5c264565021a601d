import { createHmac, timingSafeEqual } from 'node:crypto';
import { MINUTE } from '@citylife/contract/time';

const PASS_LIFETIME = 15 * MINUTE;

/** Signed, short-lived passes to photos that are not public: an `<img>` cannot send a token. */
export function createPasses(secret: string, now: () => number) {
  const passFor = (key: string, until: number) =>
    `${until}.${createHmac('sha256', secret).update(`${key} ${until}`).digest('base64url')}`;

  return {
    issue: (key: string) => passFor(key, now() + PASS_LIFETIME),

    admits(key: string, pass = '') {
      const until = Number.parseInt(pass, 10);
      const [given, right] = [Buffer.from(pass), Buffer.from(passFor(key, until))];
      return until > now() && given.length === right.length && timingSafeEqual(given, right);
    },
  };
}
