/**
 * An expected failure. The message is for developers; screens choose the
 * user's wording from the code.
 */
export class AppError<Code extends string = string> extends Error {
  readonly code: Code;

  constructor(code: Code, message: string) {
    super(message);
    this.name = 'AppError';
    this.code = code;
  }
}

/** Reads the code of an AppError, a native rejection or a serialised error. */
export function getErrorCode(error: unknown): string {
  const hasCode =
    typeof error === 'object' && error !== null && 'code' in error;
  return hasCode ? String(error.code) : 'unknown';
}
