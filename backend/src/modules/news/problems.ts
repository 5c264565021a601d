import {
  canSetProblemStatus,
  NEWS_LIMITS,
  newsRefusals,
  type ProblemStatus,
} from '@citylife/contract/news';
import { HOUR } from '@citylife/contract/time';
import {
  allowIf,
  found,
  isEditor,
  refused,
  type Limit,
  type Store,
  type Tx,
  type Viewer,
} from '../../platform';
import { logEditorAction } from '../editorLog';
import type { NewsContext } from './context';
import { insertStep, listSteps } from './history.repository';
import { findPublishedCard, reviseCard } from './items.repository';
import { addMark, removeMark } from './marks.repository';

const BACKINGS: Limit = { name: 'me-toos', most: 200, per: HOUR };

async function loadProblem(store: Store, id: string) {
  const card = found(await findPublishedCard(store, id));
  if (!card.problem) throw refused(newsRefusals.wrong_kind);
  return { card, problem: card.problem };
}

export async function setMeToo(
  { limits, broadcasts }: NewsContext,
  tx: Tx,
  viewer: Viewer,
  id: string,
  backs: boolean,
) {
  const { card: before, problem } = await loadProblem(tx, id);
  if (before.authorId === viewer.id) throw refused(newsRefusals.own_report);
  if (problem.status === 'resolved') throw refused(newsRefusals.report_resolved);
  if (!(await (backs ? addMark : removeMark)(tx, viewer.id, before.seq, 'meToo'))) return before;
  await limits.take(tx, BACKINGS, viewer.id);
  const card = await reviseCard(tx, before, {
    problem: { ...problem, meTooCount: problem.meTooCount + (backs ? 1 : -1) },
  });
  await broadcasts.counted(tx, card);
  return card;
}

export async function setProblemStatus(
  { now, alerts, broadcasts }: NewsContext,
  tx: Tx,
  viewer: Viewer,
  id: string,
  { status, note }: { status: ProblemStatus; note: string },
) {
  const { card: before, problem } = await loadProblem(tx, id);
  allowIf(canSetProblemStatus(before, viewer));
  if ((await listSteps(tx, before.seq)).length >= NEWS_LIMITS.statusSteps) {
    throw refused(newsRefusals.too_many_changes, null, { limit: NEWS_LIMITS.statusSteps });
  }
  const card = await reviseCard(tx, before, { problem: { ...problem, status } });
  await insertStep(tx, {
    seq: card.seq,
    revision: card.revision,
    status,
    note,
    userId: viewer.id,
    createdAt: now(),
  });
  await broadcasts.edited(tx, card);
  if (status !== problem.status) await alerts.statusChanged(tx, card, status, viewer.id);
  if (isEditor(viewer) && card.authorId !== viewer.id) {
    await logEditorAction(tx, {
      editorId: viewer.id,
      action: 'news.setStatus',
      targetId: id,
      note,
      createdAt: now(),
    });
  }
}
