/**
 * An expected failure that the user can act on. `message` is technical; `userMessage` is displayed, below the
 * form field `fieldName` when there is one.
 */
export class UserError extends Error {
  readonly userMessage: string;
  readonly fieldName: string | null;

  constructor(message: string, options: { userMessage: string; fieldName?: string; cause?: unknown }) {
    super(message, { cause: options.cause });
    this.name = 'UserError';
    this.userMessage = options.userMessage;
    this.fieldName = options.fieldName ?? null;
  }
}

export class DiskFullError extends UserError {
  constructor(target: string, cause?: unknown) {
    super(`No space left on device while writing ${target}`, {
      userMessage: 'Your phone’s storage is full. Free up some space and try again.',
      cause,
    });
    this.name = 'DiskFullError';
  }
}

export function getUserMessage(error: unknown, defaultMessage = 'That didn’t work. Please try again.'): string {
  return error instanceof UserError ? error.userMessage : defaultMessage;
}
