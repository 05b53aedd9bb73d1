// Hermes has no crypto.getRandomValues, and these ids need no secrecy.
import {customAlphabet, nanoid} from 'nanoid/non-secure';

export function createId(): string {
  return nanoid();
}

/** Returns 10 lower-case letters and digits, which are safe in a file name. */
export const createInstallationId: () => string = customAlphabet(
  '0123456789abcdefghijklmnopqrstuvwxyz',
  10,
);
