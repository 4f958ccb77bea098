/** A failure whose message is written for the app's users and is shown to them unchanged. */
export class UserFacingError extends Error {
  override readonly name: string = 'UserFacingError';
}

/** The `code` that native modules, file systems and localization services attach to errors. */
export function getErrorCode(error: unknown): string | null {
  const code = (error as { code?: unknown } | null | undefined)?.code;
  return typeof code === 'string' ? code : null;
}

/** The text that a screen shows for `error`. */
export function getUserMessage(error: Error): string {
  if (error instanceof UserFacingError) return error.message;
  return `That didn’t work. Try again. (${error.message})`;
}
