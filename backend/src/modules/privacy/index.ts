import type { Module, Platform } from '../../platform';
import type { SignIn } from '../accounts';

export const createPrivacy = (
  _platform: Platform,
  _uses: { signIn: SignIn; modules: Module[] },
): Module => ({ endpoints: [] });
