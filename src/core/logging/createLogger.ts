import { logger as reactNativeLogs } from 'react-native-logs';
import { v4 as createUuid } from 'uuid';
import * as v from 'valibot';

import type { Services } from '../Services';
import { describeError } from './describeError';
import { LogFieldsSchema, type LogEntry } from './LogEntry';
import type { Logger } from './Logger';

/** Returns a logger that passes each entry to `writeLine` as one line of JSON. */
export function createLogger(
  { appInfo, deviceInfo }: Pick<Services, 'appInfo' | 'deviceInfo'>,
  writeLine: (entryJson: string) => void,
): Logger {
  const log = reactNativeLogs.createLogger({
    levels: { info: 0, error: 1 },
    severity: 'info',
    transport: ({ msg }) => writeLine(msg),
    formatFunc(level, _extension, [eventName, fields]: [string, object]) {
      const entry: LogEntry = {
        id: createUuid(),
        loggedAt: new Date().toISOString(),
        level: level as LogEntry['level'],
        eventName,
        appVersion: appInfo.version,
        deviceModel: deviceInfo.model,
        os: deviceInfo.os,
        fields: v.parse(LogFieldsSchema, fields),
      };
      return JSON.stringify(entry);
    },
  });
  return {
    logEvent: (eventName, fields = {}) => log.info(eventName, fields),
    logError: (eventName, error, fields) =>
      log.error(eventName, { ...describeError(error), ...fields }),
  };
}
