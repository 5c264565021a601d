import { PAGE_SIZE, type PageQuery } from '@citylife/contract/fields';
import { REPORT_REASONS, usualReason, type ReportCase } from '@citylife/contract/reports';
import { toIso } from '@citylife/contract/time';
import type { Platform, Tx } from '../../platform';
import { findUser, toPublicUser } from '../accounts';
import { closeCase, listCases, listOpenReports } from './reports.repository';
import type { CaseRow } from './tables';
import type { Targets } from './targets';

const NOTES_SHOWN = 5;

function summarise(reports: { reason: string; note: string }[]) {
  const reasons = REPORT_REASONS.map((reason) => ({
    reason,
    count: reports.filter((report) => usualReason(report.reason) === reason).length,
  }));
  const ownWords = reports.flatMap(({ reason, note }) =>
    usualReason(reason) === reason.toLowerCase() ? [note] : [reason, note],
  );
  return {
    reportCount: reports.length,
    reasons: reasons.filter(({ count }) => count > 0).sort((a, b) => b.count - a.count),
    notes: [...new Set(ownWords.filter(Boolean))].slice(0, NOTES_SHOWN),
  };
}

export function createQueue({ db, now }: Platform, targets: Targets) {
  async function toCase(row: CaseRow): Promise<ReportCase[]> {
    const described = await targets.describe(db, row);
    if (!described) return [];
    const { authorId, ...content } = described;
    const author = authorId ? await findUser(db, authorId) : undefined;
    const suspendedUntil = author?.suspendedUntil ?? 0;
    return [
      {
        ...content,
        ...summarise(await listOpenReports(db, row)),
        id: String(row.seq),
        targetType: row.targetType,
        targetId: row.targetId,
        author: toPublicUser({
          publicId: author?.id ?? null,
          publicName: author?.displayName ?? null,
          publicTitle: author?.officialTitle ?? null,
        }),
        authorSuspendedUntil: suspendedUntil > now() ? toIso(suspendedUntil) : null,
        openedAt: toIso(row.openedAt),
      },
    ];
  }

  let sweptTo: string | undefined;

  return {
    async read(query: PageQuery) {
      const { items, nextCursor } = await listCases(db, query);
      return { items: (await Promise.all(items.map(toCase))).flat(), nextCursor };
    },

    /** Closes the cases whose target was deleted or has expired: a page of the queue each run. */
    async sweep(tx: Tx) {
      const { items, nextCursor } = await listCases(tx, {
        cursor: sweptTo,
        limit: PAGE_SIZE.usual,
      });
      for (const row of items) {
        if (!(await targets.describe(tx, row))) await closeCase(tx, row, now());
      }
      sweptTo = nextCursor ?? undefined;
    },
  };
}
