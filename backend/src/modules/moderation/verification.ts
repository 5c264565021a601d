import type { Application, verdictSchema } from '@citylife/contract/desk';
import { PAGE_SIZE } from '@citylife/contract/fields';
import { toIso } from '@citylife/contract/time';
import type { z } from 'zod';
import { found, type Module } from '../../platform';
import { findPublicUser } from '../accounts';
import { logEditorAction } from '../editorLog';
import type { ModerationContext } from './context';
import { messages } from './messages';

/** One queue over every module's applications. */
export function createVerification({ db, now, notify }: ModerationContext, modules: Module[]) {
  const kinds = modules.flatMap((module) => module.verifiable ?? []);

  async function pending() {
    const lists = kinds.map(async (kind) =>
      (await kind.pending(db, PAGE_SIZE.most)).map((one) => ({
        ...one,
        subjectType: kind.subjectType,
      })),
    );
    return (await Promise.all(lists)).flat().sort((a, b) => a.createdAt - b.createdAt);
  }

  return {
    count: async () => (await pending()).length,

    async list() {
      const items: Application[] = [];
      for (const { ownerId, createdAt, ...application } of await pending()) {
        const owner = await findPublicUser(db, ownerId);
        if (owner) items.push({ ...application, owner, createdAt: toIso(createdAt) });
      }
      return { items, nextCursor: null };
    },

    decide: (
      editorId: string,
      { subjectType, id }: { subjectType: string; id: string },
      { approved, note }: z.output<typeof verdictSchema>,
    ) =>
      db.write(async (tx) => {
        const kind = found(kinds.find((known) => known.subjectType === subjectType));
        const { ownerId, name, link } = await kind.decide(tx, id, approved);
        const message = approved ? messages.approved : messages.declined;
        await notify(tx, [ownerId], message(id, link, note ? `${name}: ${note}` : name));
        await logEditorAction(tx, {
          editorId,
          action: `${subjectType}.${approved ? 'approve' : 'decline'}`,
          // The applicant, whom the log can name for as long as they have an account.
          targetId: ownerId,
          note,
          createdAt: now(),
        });
        return { id, ownerId, name, verified: approved };
      }),
  };
}
