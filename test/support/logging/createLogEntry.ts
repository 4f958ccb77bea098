import { randomUUID } from 'node:crypto';

import type { LogEntry } from '../../../src/core/logging/LogEntry';

export function createLogEntry(overrides = {}): LogEntry {
  return {
    id: randomUUID(),
    loggedAt: '2027-01-07T14:05:09.000Z',
    level: 'info',
    eventName: 'localization_request',
    appVersion: '1.2.3',
    deviceModel: 'iPhone 15',
    os: 'iOS 27.1',
    fields: { provider: 'multiset', result: 'error', errorCode: 'timeout' },
    ...overrides,
  };
}
