import { chunk } from 'simple-statistics';

import { FAKE_MAP_FROM_WORLD } from '../../../dev/fakes/FakeLocalizationService';
import { transformPoint } from '../../../src/core/geometry/pose';
import { createDriftingWalk, createWalkWithStatus } from '../../support/faultyWalks';
import { expectNumbersClose } from '../../support/geometry/expectGeometry';
import {
  createAnnotationInWorld,
  respondNotFound,
} from '../../support/localization/ScriptedLocalizationService';
import { startVerifier } from '../../support/sessions/startVerifier';

const MARKER_MESH_ID = 'annotation-markers';
const COORDINATES_PER_MARKER = 8 * 3 * 3;

async function startOverlay(options = {}) {
  const session = await startVerifier(options);
  const { overlay, annotations } = session.verifier;
  overlay.setViewSize({ width: 360, height: 640 });
  return {
    ...session,
    meshes: session.services.arDevice.meshes,
    listLabelTexts: () => overlay.labelStore.getState().map((label) => label.text),
    serveAnnotations: (servedAnnotations) => {
      session.service.annotations = servedAnnotations;
      return annotations.refresh();
    },
  };
}

function computeCentroid({ positions }) {
  const sums = [0, 0, 0];
  positions.forEach((coordinate, index) => (sums[index % 3] += coordinate));
  return sums.map((sum) => sum / (positions.length / 3));
}

/** One annotation every meter along the walk, named after its distance from the start. */
function createAnnotationRow(count) {
  return Array.from({ length: count }, (_, index) =>
    createAnnotationInWorld(`${index + 1} m`, [0, 0, -index - 1]),
  );
}

test('draws nothing before the first fix', async () => {
  const { meshes, advanceTo } = await startOverlay({ script: respondNotFound });
  await advanceTo(1);
  expect(meshes.size).toBe(0);
});

test.each([
  ['map-axis-x', [0.5, 0, 0]],
  ['map-axis-y', [0, 0.5, 0]],
  ['map-axis-z', [0, 0, 0.5]],
])('draws %s from the origin of a map without annotations', async (meshId, expectedCenterInMap) => {
  const { meshes, advanceTo, serveAnnotations } = await startOverlay();
  await serveAnnotations([]);
  await advanceTo(1);
  const centerInWorld = computeCentroid(meshes.get(meshId));
  expectNumbersClose(transformPoint(FAKE_MAP_FROM_WORLD, centerInWorld), expectedCenterInMap);
});

test('draws a marker at the map position of an annotation', async () => {
  const { meshes, advanceTo, serveAnnotations } = await startOverlay();
  await serveAnnotations([createAnnotationInWorld('Valve', [1, 2, 3])]);
  await advanceTo(1);
  expectNumbersClose(computeCentroid(meshes.get(MARKER_MESH_ID)), [1, 2, 3]);
});

test('a marker has eight distinct triangles', async () => {
  const { meshes, advanceTo, serveAnnotations } = await startOverlay();
  await serveAnnotations([createAnnotationInWorld('Valve', [1, 2, 3])]);
  await advanceTo(1);
  const triangles = chunk(meshes.get(MARKER_MESH_ID).positions, 9);
  expect(new Set(triangles.map(String)).size).toBe(8);
});

test('moves the markers with each fix', async () => {
  const { meshes, advanceTo, serveAnnotations } = await startOverlay({
    source: createDriftingWalk(0.3),
  });
  await serveAnnotations([createAnnotationInWorld('Valve', [1, 2, 3])]);
  await advanceTo(11);
  expectNumbersClose(computeCentroid(meshes.get(MARKER_MESH_ID)), [1.3, 2, 3]);
});

test('sends no mesh between fixes', async () => {
  const { services, advanceTo } = await startOverlay();
  await advanceTo(1);
  const setMesh = jest.spyOn(services.arDevice, 'setMesh');
  await advanceTo(9);
  expect(setMesh).not.toHaveBeenCalled();
});

test('hides the meshes and the labels while not tracking', async () => {
  const { meshes, advanceTo, listLabelTexts } = await startOverlay({
    source: createWalkWithStatus('relocalizing', 2, 4),
  });
  await advanceTo(3);
  expect([...meshes.keys(), ...listLabelTexts()]).toEqual([]);
});

test('shows the labels again after a camera restart', async () => {
  const { advanceTo, restartCamera, listLabelTexts } = await startOverlay();
  await advanceTo(5);
  restartCamera();
  await advanceTo(6);
  expect(listLabelTexts()).toEqual(['Exit door']);
});

test('labels the nearest 30 of 5,000 annotations as the camera moves', async () => {
  const { advanceTo, serveAnnotations, listLabelTexts } = await startOverlay();
  const annotations = createAnnotationRow(5000);
  await serveAnnotations([...annotations].reverse());
  await advanceTo(9.5);
  const expectedTexts = annotations.slice(4, 34).map(({ label }) => label);
  expect(listLabelTexts()).toEqual(expectedTexts.reverse());
});

test('draws markers only for the labeled annotations of a large map', async () => {
  const { meshes, advanceTo, serveAnnotations } = await startOverlay();
  await serveAnnotations(createAnnotationRow(101));
  await advanceTo(1);
  expect(meshes.get(MARKER_MESH_ID).positions).toHaveLength(30 * COORDINATES_PER_MARKER);
});

test('keeps the cached annotations if a download fails', async () => {
  const { verifier, service, advanceTo, listLabelTexts } = await startOverlay();
  await advanceTo(1);
  service.annotationError = new Error('HTTP 404');
  await verifier.annotations.refresh();
  await advanceTo(2);
  expect(listLabelTexts()).toEqual(['Exit door']);
});

test('downloads the annotations when the phone goes online', async () => {
  const { services, advanceTo, listLabelTexts } = await startOverlay({ isOnline: false });
  services.network.setValue(true);
  await advanceTo(1);
  expect(listLabelTexts()).toEqual(['Exit door']);
});

test('places a new annotation 1 m in front of the camera', async () => {
  const { verifier, meshes, advanceTo, serveAnnotations } = await startOverlay();
  await serveAnnotations([]);
  await advanceTo(4);
  await verifier.annotations.add('Valve', verifier.computeAnnotationPose());
  await advanceTo(5);
  expectNumbersClose(computeCentroid(meshes.get(MARKER_MESH_ID)), [0, 0, -3]);
});

test('offers no annotation pose while a drift is unconfirmed', async () => {
  const { verifier, advanceTo } = await startOverlay({ source: createDriftingWalk(0.8) });
  await advanceTo(11);
  expect(verifier.computeAnnotationPose()).toBeNull();
});

test('removes the marker of a deleted annotation', async () => {
  const { verifier, meshes, advanceTo } = await startOverlay();
  await advanceTo(1);
  await verifier.annotations.delete('Exit door');
  await advanceTo(2);
  expect(meshes.has(MARKER_MESH_ID)).toBe(false);
});
