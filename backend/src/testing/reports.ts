import { reportRoutes, REPORTS_TO_HIDE } from '@citylife/contract/reports';
import type { Client } from './client';

export const report = (reporter: Client, targetType: string, targetId: string, reason = 'spam') =>
  reporter.call(reportRoutes.report, { body: { targetType, targetId, reason } });

/** Has new residents report a target: by default, just enough of them to hide it. */
export async function reportByMany(
  town: { resident(): Promise<Client> },
  targetType: string,
  targetId: string,
  count = REPORTS_TO_HIDE,
) {
  const reporters = await Promise.all(Array.from({ length: count }, () => town.resident()));
  await Promise.all(reporters.map((reporter) => report(reporter, targetType, targetId)));
  return reporters;
}

export const decide = (
  editor: Client,
  targetType: string,
  id: string,
  decision: 'restore' | 'remove',
  note?: string,
) => editor.call(reportRoutes.decide, { params: { targetType, id }, body: { decision, note } });
