import { hash, randomInt } from 'node:crypto';
import { accountRefusals, CODE_LENGTH } from '@citylife/contract/accounts';
import { commonRefusals } from '@citylife/contract/refusals';
import { DAY, HOUR, MINUTE, SECOND } from '@citylife/contract/time';
import { normalizeIP } from '@fastify/rate-limit';
import {
  newSecret,
  refused,
  tokenRoom,
  type Authenticate,
  type Limit,
  type Platform,
  type SmsSender,
  type Tx,
} from '../../platform';
import { readTown } from '../town';
import {
  deleteCode,
  deleteSessions,
  findCode,
  findSessionUser,
  insertSession,
  saveCode,
} from './sessions.repository';
import type { UserRow } from './tables';
import { findOrCreateUser, hasProfile, officeOf, rolesOf } from './users.repository';

const CODE_LIFETIME = 5 * MINUTE;
const RESEND: Limit = { name: 'code-resend', most: 1, per: MINUTE };
const CODES_BY_NUMBER: Limit = { name: 'codes-by-number', most: 10, per: DAY };
// High, because a mobile carrier puts many residents behind one address.
const CODES_BY_ADDRESS: Limit = { name: 'codes-by-address', most: 200, per: HOUR };
const WRONG_CODES: Limit = { name: 'wrong-codes', most: 5, per: 10 * MINUTE };

const digest = (secret: string) => hash('sha256', secret, 'base64url');

/** Runs in the write that signs a user in. */
type SignInListener = (tx: Tx, user: UserRow) => Promise<void>;

export function createSignIn({ db, now, limits, realtime, log }: Platform, sms: SmsSender) {
  const signInListeners: SignInListener[] = [];

  async function requestCode(phone: string, address: string) {
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    const spent = [
      [RESEND, phone],
      [CODES_BY_NUMBER, phone],
      [CODES_BY_ADDRESS, normalizeIP(address)],
    ] as const;
    await db.write(async (tx) => {
      await limits.assertRoom(tx, WRONG_CODES, phone);
      for (const [limit, subject] of spent) await limits.take(tx, limit, subject);

      await saveCode(tx, { phone, codeHash: digest(code), expiresAt: now() + CODE_LIFETIME });
    });
    const { name } = await readTown(db);
    try {
      await sms.send(phone, `${code} ${name} giriş kodunuz. Kimseyle paylaşmayın.`);
    } catch (error) {
      log.error({ reason: error instanceof Error && error.message }, 'A sign-in code was not sent');
      // The fault is ours, so the user may try again at once.
      await db.write(async (tx) => {
        await deleteCode(tx, phone);
        for (const [limit, subject] of spent) await limits.giveBack(tx, limit, subject);
      });
      throw refused(accountRefusals.sms_failed);
    }
    return { phone, resendInSeconds: RESEND.per / SECOND };
  }

  async function verifyCode(phone: string, code: string) {
    const token = newSecret();
    const user = await db.write(async (tx) => {
      await limits.assertRoom(tx, WRONG_CODES, phone);
      const sent = await findCode(tx, phone);
      if (!sent || sent.expiresAt <= now()) return undefined;
      if (sent.codeHash !== digest(code) && code !== sms.testCode) {
        // Returned, not thrown: a refusal would roll the count back.
        await limits.take(tx, WRONG_CODES, phone);
        return undefined;
      }
      await deleteCode(tx, phone);
      await limits.giveBack(tx, RESEND, phone);
      const account = await findOrCreateUser(tx, phone, now());
      for (const listener of signInListeners) await listener(tx, account);
      await insertSession(tx, { tokenHash: digest(token), userId: account.id, createdAt: now() });
      return account;
    });
    if (!user) throw refused(accountRefusals.wrong_code, 'code');
    return { token, user };
  }

  const authenticate: Authenticate = async (token) => {
    if (!token) return null;
    const tokenHash = digest(token);
    const [user] = await findSessionUser(db, { tokenHash });
    if (!user) throw refused(commonRefusals.sign_in_required);
    return {
      id: user.id,
      tokenHash,
      roles: rolesOf(user),
      neighbourhoodId: user.neighbourhoodId,
      office: officeOf(user),
      hasProfile: hasProfile(user),
      hasBlocks: Boolean(user.hasBlocks),
      suspendedUntil: (user.suspendedUntil ?? 0) > now() ? user.suspendedUntil : null,
    };
  };

  /** Ends one sign-in, or all of a user's, with their sockets. */
  async function revoke(tx: Tx, by: 'tokenHash' | 'userId', value: string) {
    for (const { tokenHash } of await deleteSessions(tx, by, value)) {
      tx.afterCommit(() => realtime.disconnect(tokenRoom(tokenHash)));
    }
  }

  const onSignIn = (listener: SignInListener) => void signInListeners.push(listener);

  return { requestCode, verifyCode, authenticate, revoke, onSignIn };
}

export type SignIn = ReturnType<typeof createSignIn>;
