import {
  reportRefusals,
  USER_TARGET,
  type Suspension,
  type suspensionInputSchema,
} from '@citylife/contract/reports';
import { DAY, toIso } from '@citylife/contract/time';
import type { z } from 'zod';
import { found, refused, tokenRoom, type Tx } from '../../platform';
import { logEditorAction } from '../editorLog';
import type { ModerationContext } from './context';
import { messages } from './messages';
import { closeCase } from './reports.repository';
import { listServedSuspensions, listTokenHashes } from './suspensions.repository';

export function createSuspensions({ now, notify, profiles, realtime }: ModerationContext) {
  /** A socket's rights are fixed as it connects, so the user's are dropped and connect again. */
  async function setEnd(tx: Tx, userId: string, suspendedUntil: number | null) {
    await profiles.change(tx, userId, { suspendedUntil });
    for (const { tokenHash } of await listTokenHashes(tx, userId)) {
      tx.afterCommit(() => realtime.disconnect(tokenRoom(tokenHash)));
    }
  }

  return {
    async suspend(
      tx: Tx,
      editorId: string,
      id: string,
      { days, note }: z.output<typeof suspensionInputSchema>,
    ): Promise<Suspension> {
      const { roles, displayName, office } = await profiles.me(tx, id);
      if (roles.includes('editor')) throw refused(reportRefusals.cannot_suspend_editor);
      const until = now() + days * DAY;
      await notify(tx, [id], messages.suspended(id, until, note));
      await setEnd(tx, id, until);
      await closeCase(tx, { targetType: USER_TARGET, targetId: id }, now());
      const action = 'user.suspend';
      await logEditorAction(tx, { editorId, action, targetId: id, note, createdAt: now() });
      const user = { id, displayName, officialTitle: office?.title ?? null };
      return { id, user, until: toIso(until) };
    },

    async lift(tx: Tx, editorId: string, id: string) {
      found((await profiles.me(tx, id)).suspendedUntil);
      await notify(tx, [id], messages.lifted(id));
      await setEnd(tx, id, null);
      await logEditorAction(tx, { editorId, action: 'user.lift', targetId: id, createdAt: now() });
    },

    async endServed(tx: Tx) {
      for (const { id } of await listServedSuspensions(tx, now())) await setEnd(tx, id, null);
    },
  };
}
