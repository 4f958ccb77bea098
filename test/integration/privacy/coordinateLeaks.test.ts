import { CaptureSession } from '../../../src/core/capture/CaptureSession';
import { saveProfile } from '../../../src/core/profiles/saveProfile';
import { Recorder } from '../../../src/core/recording/Recorder';
import { setUpHttpsServer } from '../../support/httpsServer';
import {
  createProfileInput,
  createQueryResponder,
  PROVIDER_RESPONDERS,
} from '../../support/localization/providerResponders';
import { RECORD_OPTIONS } from '../../support/recording/openRecorder';
import { findOutputsWithText, ObservedApp } from './ObservedApp';

const LOCATION = { lat: 47.376912, lng: 108.541734 };
/** Shortened, so that a rounded coordinate matches too. */
const COORDINATE_PREFIXES = ['47.3769', '108.5417'];

const server = setUpHttpsServer();

async function verifyNewProfile(app, provider) {
  const profile = await saveProfile(app.toolkit, createProfileInput(provider, server.url));
  await app.verifyMap(profile.maps[0].id);
}

/** The location permission is granted throughout. */
async function runAllTools({ locationTagging }) {
  const app = await ObservedApp.open();
  const { toolkit } = app;
  const getLocation = jest.spyOn(toolkit.locationProvider, 'getLocation');
  getLocation.mockResolvedValue(LOCATION);
  if (locationTagging) await toolkit.settings.setValue('locationTagging', true);

  const recorder = new Recorder(toolkit);
  await app.runTool({
    start: () => recorder.start(RECORD_OPTIONS),
    stop: () => recorder.stop(),
    waitForFrame: () => recorder.waitForWrites(),
  });
  const capture = new CaptureSession(toolkit);
  await app.runTool({
    start: () => capture.start(),
    stop: () => capture.stop(),
    waitForFrame: () => capture.recorder.waitForWrites(),
  });
  server.respond = PROVIDER_RESPONDERS.multiset;
  await verifyNewProfile(app, 'multiset');

  const providerRequests = Buffer.concat(server.requests.map((request) => request.body));
  return { getLocation, outputs: { ...(await app.collectOutputs()), providerRequests } };
}

function findOutputsWithCoordinates(outputs) {
  const names = COORDINATE_PREFIXES.flatMap((prefix) => findOutputsWithText(outputs, prefix));
  return [...new Set(names)];
}

test('by default, the phone is never asked for its position', async () => {
  const { getLocation } = await runAllTools({ locationTagging: false });
  expect(getLocation).not.toHaveBeenCalled();
});

test('by default, no output holds a coordinate', async () => {
  const { outputs } = await runAllTools({ locationTagging: false });
  expect(findOutputsWithCoordinates(outputs)).toEqual([]);
});

test('with tagging on, only the library holds the coordinates', async () => {
  const { outputs } = await runAllTools({ locationTagging: true });
  expect(findOutputsWithCoordinates(outputs)).toEqual(['database', 'files', 'archives', 'dumps']);
});

test('the origin of a georeferenced map stays in the database', async () => {
  const position = { lat: LOCATION.lat, lon: LOCATION.lng, h: 400 };
  const geopose = { position, quaternion: { x: 0, y: 0, z: 0, w: 1 } };
  server.respond = createQueryResponder('geopose', { body: { geopose } });
  const app = await ObservedApp.open();
  await verifyNewProfile(app, 'geopose');
  expect(findOutputsWithCoordinates(await app.collectOutputs())).toEqual(['database']);
});
