/** A refusal of the user's input. `userMessage` gives the reason in the user's words. */
export class InputError extends Error {
  constructor(
    message: string,
    readonly userMessage: string,
  ) {
    super(message);
    this.name = 'InputError';
  }
}

// SQLITE_FULL, ENOSPC on Android, and NSFileWriteOutOfSpaceError on iOS.
const DISK_FULL_PATTERN = /disk is full|ENOSPC|no space left|enough space|out of space/i;

/** The message for the user: a refusal's reason, else `failureMessage` and what to do next. */
export const describeError = (error: unknown, failureMessage: string): string => {
  if (error instanceof InputError) return error.userMessage;
  if (DISK_FULL_PATTERN.test(String(error))) {
    return `${failureMessage} The phone’s storage is full. Free some space and try again.`;
  }
  return `${failureMessage} Try again.`;
};
