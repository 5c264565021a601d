import { customAlphabet } from 'nanoid';

const LETTERS_AND_DIGITS = '0123456789abcdefghijklmnopqrstuvwxyz';

export const newId = customAlphabet(LETTERS_AND_DIGITS, 14);

/** Long enough that nobody can guess one: media keys, tokens and signing secrets. */
export const newSecret = customAlphabet(LETTERS_AND_DIGITS, 32);
