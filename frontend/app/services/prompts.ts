import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { createSignal } from '../utils/signal';

export interface SheetAction {
  label: string;
  icon?: IconDefinition;
  destructive?: boolean;
  onPress(): unknown;
}

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  destructive?: boolean;
}

export const actionsRequested = createSignal<SheetAction[]>();
export const questionAsked = createSignal<Question & { answer(confirmed: boolean): void }>();

/** Shows an action sheet. Entries that are false are left out. */
export const showActions = (actions: (SheetAction | false | null | undefined)[]) =>
  actionsRequested.emit(actions.flatMap((action) => action || []));

/** Asks in a dialog. `Alert.alert` would do nothing on the web. */
export const confirm = (question: Question) =>
  new Promise<boolean>((answer) => questionAsked.emit({ ...question, answer }));
