import { UserFacingError } from '../errors';

/**
 * A failed request. `code` and `message` reach logs and shared reports, so neither may contain a
 * URL or text from a response: both can hold a secret.
 */
export class RequestError extends UserFacingError {
  override readonly name: string = 'RequestError';

  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** Throws a `RequestError` with a code such as `http_503` unless `status` is 2xx. */
export function assertSuccessStatus(status: number): void {
  if (status >= 200 && status < 300) return;
  throw new RequestError(`http_${status}`, `${describeStatus(status)} (HTTP ${status})`);
}

function describeStatus(status: number): string {
  if (status === 401 || status === 403) return 'The server refused access.';
  if (status === 404) return 'The server found nothing at this address.';
  if (status === 429) return 'Too many requests, or the quota is used up.';
  if (status >= 500) return 'The server has a problem. Try again later.';
  return 'The server did not accept the request.';
}
