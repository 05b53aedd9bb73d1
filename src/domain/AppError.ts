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
