import {
  commonestReason,
  reportRefusals,
  REPORTS_TO_HIDE,
  USER_TARGET,
  type decisionSchema,
  type reportInputSchema,
} from '@citylife/contract/reports';
import { HOUR } from '@citylife/contract/time';
import type { z } from 'zod';
import { found, newId, refused, type Limit, type Tx } from '../../platform';
import { logEditorAction } from '../editorLog';
import { withdrawNotifications } from '../notifications';
import type { ModerationContext } from './context';
import { messages } from './messages';
import {
  closeCase,
  editors,
  insertReport,
  listOpenReports,
  markCaseHidden,
} from './reports.repository';
import type { Target } from './tables';
import type { Targets } from './targets';

const REPORTS: Limit = { name: 'reports', most: 30, per: HOUR };

export function createReports({ now, limits, notify }: ModerationContext, targets: Targets) {
  async function hideIfDue(tx: Tx, target: Target, authors: string[], link: string) {
    // Deleted accounts do not count, or one person could sign up five times over.
    const counted = (await listOpenReports(tx, target)).filter(({ reporterId }) => reporterId);
    if (counted.length < REPORTS_TO_HIDE) return;
    const { targetType, targetId } = target;
    const reason = commonestReason(counted.map((report) => report.reason));
    await targets.contentKind(targetType).setVisibility(tx, targetId, { to: 'hidden', reason });
    await markCaseHidden(tx, target);
    await notify(tx, authors, messages.hidden(targetId, link));
    await notify(tx, editors, messages.awaitsReview(targetId));
  }

  async function inspect(tx: Tx, target: Target) {
    const { authorId, hidden, link } = found(await targets.describe(tx, target));
    return { authors: authorId ? [authorId] : [], hidden, link };
  }

  return {
    async report(tx: Tx, reporterId: string, input: z.output<typeof reportInputSchema>) {
      const { authors, hidden, link } = await inspect(tx, input);
      if (authors.includes(reporterId)) throw refused(reportRefusals.cannot_report_own);
      found(!hidden);
      await limits.take(tx, REPORTS, reporterId);
      const report = { ...input, id: newId(), reporterId, createdAt: now(), resolvedAt: null };
      if (!(await insertReport(tx, report))) throw refused(reportRefusals.already_reported);
      if (link !== null) await hideIfDue(tx, input, authors, link);
      return report.id;
    },

    async decide(
      tx: Tx,
      editorId: string,
      target: Target,
      { decision, note }: z.output<typeof decisionSchema>,
    ) {
      const { targetType, targetId } = target;
      const { authors, hidden, link } = await inspect(tx, target);
      if (decision === 'remove') {
        if (targetType === USER_TARGET) throw refused(reportRefusals.cannot_remove_user);
        await withdrawNotifications(tx, targetId, 'account');
        await targets.contentKind(targetType).setVisibility(tx, targetId, { to: 'removed' });
        await notify(tx, authors, messages.removed(targetId, note));
      } else if (hidden && link !== null) {
        await withdrawNotifications(tx, targetId, 'account');
        await targets.contentKind(targetType).setVisibility(tx, targetId, { to: 'published' });
        await notify(tx, authors, messages.restored(targetId, link, note));
      }
      await closeCase(tx, target, now());
      const action = `${targetType}.${decision === 'restore' && !hidden ? 'keep' : decision}`;
      await logEditorAction(tx, { editorId, action, targetId, note, createdAt: now() });
    },
  };
}
