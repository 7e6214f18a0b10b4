export type FailureCode = 'Interrupted' | 'Cancelled' | 'Unsupported' | 'NoSpace' | 'NoAccess';

export const standardMessages: Record<FailureCode, string> = {
  Interrupted: 'Interrupted. Keep Snug open while it compresses.',
  Cancelled: 'Cancelled.',
  Unsupported: 'This file could not be read. It may be damaged.',
  NoSpace: 'Not enough storage. Free up some space and try again.',
  NoAccess: 'Snug is not allowed to add to your photo library.',
};

/** A failure whose message is fit to show: it says what happened and what to do next. */
export class Failure extends Error {
  readonly code: FailureCode;

  constructor(code: FailureCode, message = standardMessages[code], options?: ErrorOptions) {
    super(message, options);
    this.name = code;
    this.code = code;
  }
}

export function isFailure(error: unknown, code?: FailureCode): error is Failure {
  return error instanceof Failure && (code === undefined || error.code === code);
}

/** For `catch`, where a step has a fallback: every other failure goes through. */
export function nullIfUnsupported(error: unknown): null {
  if (isFailure(error, 'Unsupported')) return null;
  throw error;
}

export const fileIsGone = (): Failure =>
  new Failure('Unsupported', 'This file has changed or is no longer here. Choose it again.');

/** What to tell the user. A library's own message is never shown. */
export function reasonFor(error: unknown, otherwise = 'Something went wrong. Try again.'): string {
  return isFailure(error) ? error.message : otherwise;
}

/** React Native's AbortSignal has neither `reason` nor `throwIfAborted`. */
export function stopIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Failure('Cancelled');
}
