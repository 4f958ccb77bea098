import * as v from 'valibot';

const MAX_URL_LENGTH = 4096;

/** An address that the app may send a request to. The messages are for users. */
export const HttpsUrlSchema = v.config(
  v.pipe(
    v.string(),
    v.trim(),
    v.maxLength(MAX_URL_LENGTH, 'This address is too long.'),
    v.regex(/^https:\/\//i, 'Enter an address that starts with https://'),
    v.regex(/^\S+$/, 'Remove the spaces from the address.'),
    v.url('This is not a valid address.'),
    v.check((url) => !hasCredentials(url), 'Remove the user name and password from the address.'),
  ),
  // hasCredentials throws for a string that v.url has rejected.
  { abortPipeEarly: true },
);

/** `path` starts with a slash. `baseUrl` may end with one, and may have a query. */
export function appendUrlPath(baseUrl: string, path: string): string {
  const url = new URL(baseUrl);
  url.pathname = url.pathname.replace(/\/$/, '') + path;
  return url.href;
}

function hasCredentials(url: string): boolean {
  const { username, password } = new URL(url);
  return username !== '' || password !== '';
}
