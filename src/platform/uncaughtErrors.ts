import type { ErrorUtils } from 'react-native';

import type { Services } from '../core/Services';

/** Each call of the returned function replaces the handler of the previous call. */
export function createUncaughtErrorHook(
  errorUtils: ErrorUtils,
): Services['setUncaughtErrorHandler'] {
  const defaultHandler = errorUtils.getGlobalHandler();
  return (handler) => {
    errorUtils.setGlobalHandler((error, isFatal) => {
      // The default handler ends the app, so it runs last, whether or not `handler` succeeded.
      const runDefaultHandler = (): void => defaultHandler(error, isFatal);
      handler(error).then(runDefaultHandler, runDefaultHandler);
    });
  };
}
