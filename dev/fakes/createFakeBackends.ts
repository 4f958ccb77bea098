import type { Services } from '../../src/core/Services';
import { FakeLocalizationService } from './FakeLocalizationService';
import { FakeLogSink } from './FakeLogSink';

/** Replaces everything that would use the network. */
export function createFakeBackends(): Pick<
  Services,
  'isSimulated' | 'createLocalizationService' | 'logSink'
> {
  return {
    isSimulated: true,
    createLocalizationService: (connection) => new FakeLocalizationService(connection),
    logSink: new FakeLogSink(),
  };
}
