// For the refusals' Turkish, which is needed even where no text is asked for.
import './texts';

export { Author, HiddenNote, nameOf, OfficialBadge } from './Author';
export { safetyActions, userSafetyActions } from './safetyActions';
export { signOut, useFreshAccount } from './session';
export { accountText } from './texts';
