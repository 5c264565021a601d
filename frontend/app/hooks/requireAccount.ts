import { goTo } from '../services/navigation';
import { store } from '../store';
import { createSignal } from '../utils/signal';
import { selectMe } from './useStore';

/** The sign-in screen has closed, finished or not. */
export const signInClosed = createSignal();

const isSignedIn = () => selectMe(store.getState()) !== null;

/** Asks a guest to sign in. Resolves, back on the same screen, with whether they now are. */
export async function requireAccount(): Promise<boolean> {
  if (isSignedIn()) return true;
  goTo('SignIn', { then: 'back' });
  await new Promise<void>((resolve) => {
    const stop = signInClosed.on(() => {
      stop();
      resolve();
    });
  });
  return isSignedIn();
}
