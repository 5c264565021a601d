import { newsRefusals, type NewsCard } from '@citylife/contract/news';
import { isPollOpen, type Poll } from '@citylife/contract/polls';
import { commonRefusals } from '@citylife/contract/refusals';
import { toIso, toMillis } from '@citylife/contract/time';
import {
  allowIf,
  found,
  inBatches,
  refused,
  Refused,
  type Outcome,
  type Tx,
  type Viewer,
} from '../../platform';
import type { NewsContext } from './context';
import { findPublishedCard, listDue, reviseCard } from './items.repository';
import { addMark } from './marks.repository';

interface Ballot {
  newsId: string;
  userId: string;
  optionId: string;
}

export function createPolls({ db, now, alerts, broadcasts }: NewsContext) {
  /** Counts a ballot into `poll`, or says why not. */
  async function count(tx: Tx, seq: number, poll: Poll, { userId, optionId }: Ballot) {
    if (!isPollOpen(poll, now())) return refused(newsRefusals.poll_closed);
    const option = poll.options.find(({ id }) => id === optionId);
    if (!option) return refused(commonRefusals.invalid, 'optionId');
    if (!(await addMark(tx, userId, seq, 'vote', optionId)))
      return refused(newsRefusals.already_voted, 'optionId');
    option.votes += 1;
    return undefined;
  }

  async function countAll(
    tx: Tx,
    newsId: string,
    ballots: Ballot[],
  ): Promise<(NewsCard | Refused)[]> {
    const before = await findPublishedCard(tx, newsId);
    if (!before?.poll) return ballots.map(() => refused(commonRefusals.not_found));
    const refusals: (Refused | undefined)[] = [];
    for (const ballot of ballots) refusals.push(await count(tx, before.seq, before.poll, ballot));
    if (!refusals.includes(undefined)) return refusals as Refused[];
    const card = await reviseCard(tx, before, { poll: before.poll });
    await broadcasts.polled(tx, card);
    return refusals.map((refusal) => refusal ?? card);
  }

  // Ballots that arrive together rewrite each poll's card once, in one synced commit.
  const vote = inBatches<Ballot, NewsCard>((ballots) =>
    db.write(async (tx) => {
      const outcomes: Outcome<NewsCard>[] = [];
      for (const newsId of new Set(ballots.map((ballot) => ballot.newsId))) {
        const group = ballots.filter((ballot) => ballot.newsId === newsId);
        const results = await countAll(tx, newsId, group);
        results.forEach((result, index) => {
          outcomes[ballots.indexOf(group[index] as Ballot)] =
            result instanceof Refused ? { error: result } : { value: result };
        });
      }
      return outcomes;
    }),
  );

  async function close(tx: Tx, before: NewsCard) {
    const poll = found(before.poll);
    if (poll.closed) return before;
    const closesAt = toIso(Math.min(now(), toMillis(poll.closesAt)));
    const card = await reviseCard(tx, before, { poll: { ...poll, closed: true, closesAt } });
    await broadcasts.polled(tx, card);
    await alerts.pollClosed(tx, card);
    return card;
  }

  return {
    vote,

    closeEarly: (viewer: Viewer, id: string) =>
      db.write(async (tx) => {
        const card = found(await findPublishedCard(tx, id));
        allowIf(card.authorId === viewer.id);
        return close(tx, card);
      }),

    async closeDue(tx: Tx) {
      for (const card of await listDue(tx, 'pollClosesAt', now())) await close(tx, card);
    },
  };
}
