import {
  importAnnotations,
  listAnnotations,
} from '../../../src/core/annotations/annotationStorage';
import { Verifier } from '../../../src/core/verify/Verifier';
import {
  createAnnotationEntry,
  createPickedFile,
} from '../../support/localization/annotationFiles';
import { TEST_MAP_ORIGIN } from '../../support/localization/providerResponders';
import { startVerifier } from '../../support/sessions/startVerifier';

/** Runs Verify until the first fix has set the origin. The map's URL serves "Exit door". */
async function localizeOnGeoreferencedMap(importedEntries = []) {
  const session = await startVerifier();
  const { verifier, toolkit, service, advanceTo } = session;
  const localize = service.localize.bind(service);
  service.localize = async (...args) => ({
    ...(await localize(...args)),
    mapOrigin: TEST_MAP_ORIGIN,
  });
  await importAnnotations(toolkit, verifier.target.map.id, createPickedFile(importedEntries));
  await advanceTo(1);
  return session;
}

describe('an imported or downloaded annotation without a geoOrigin', () => {
  test('is not drawn', async () => {
    const { services } = await localizeOnGeoreferencedMap([createAnnotationEntry('door')]);
    expect([...services.arDevice.meshes.keys()]).toEqual([
      'map-axis-x',
      'map-axis-y',
      'map-axis-z',
    ]);
  });

  test('is counted in a notice', async () => {
    const { verifier } = await localizeOnGeoreferencedMap([createAnnotationEntry('door')]);
    expect(verifier.getSnapshot().notice).toEqual({ type: 'annotations_hidden', count: 2 });
  });

  test('stays stored', async () => {
    const { verifier, toolkit } = await localizeOnGeoreferencedMap();
    expect(await listAnnotations(toolkit, verifier.target.map.id)).toHaveLength(1);
  });

  test('is hidden from the start of a later session', async () => {
    const { verifier, toolkit } = await localizeOnGeoreferencedMap();
    const laterVerifier = await Verifier.create(toolkit, verifier.target.map.id);
    expect(laterVerifier.annotations.items).toEqual([]);
  });
});

test('an annotation that is placed on this phone is shown', async () => {
  const { verifier } = await localizeOnGeoreferencedMap();
  await verifier.annotations.add('Valve', verifier.computeAnnotationPose());
  expect(verifier.annotations.items).toMatchObject([{ label: 'Valve' }]);
});

test('an annotation with a geoOrigin is moved to the origin of this phone', async () => {
  // At 47° N and 400 m, 0.0001° is 11.118 m to the north and 7.606 m to the east.
  const entry = createAnnotationEntry('door', {
    geoOrigin: { lat: 47.0001, lon: 8.0001, h: 402 },
    position: { x: 1, y: 0.5, z: -3 },
  });
  const { verifier } = await localizeOnGeoreferencedMap([entry]);
  expect(verifier.annotations.items.map(({ position }) => position)).toEqual([
    { x: expect.closeTo(8.606), y: expect.closeTo(2.5), z: expect.closeTo(-14.118) },
  ]);
});
