import { commonRefusals } from '@citylife/contract/refusals';
import { USER_TARGET } from '@citylife/contract/reports';
import { refused, type Module, type Store } from '../../platform';
import { findPublicUser } from '../accounts';
import type { Target } from './tables';

async function describeUser(store: Store, id: string) {
  const user = await findPublicUser(store, id);
  return user && { authorId: id, title: '', text: '', photoKeys: [], link: null, hidden: false };
}

/** Everything that can be reported: each module's content, and users. */
export function createTargets(modules: Module[]) {
  const kinds = new Map(
    modules.flatMap((module) => module.reportable ?? []).map((kind) => [kind.targetType, kind]),
  );

  function contentKind(targetType: string) {
    const kind = kinds.get(targetType);
    if (!kind) throw refused(commonRefusals.invalid, 'targetType');
    return kind;
  }

  return {
    contentKind,
    isContent: (targetType: string) => kinds.has(targetType),
    /** Undefined once the target is gone for good. */
    describe: (store: Store, { targetType, targetId }: Target) =>
      targetType === USER_TARGET
        ? describeUser(store, targetId)
        : contentKind(targetType).describe(store, targetId),
  };
}

export type Targets = ReturnType<typeof createTargets>;
