import { CaptureExtension } from '../../../src/core/capture/CaptureExtension';
import { CaptureOverlay } from '../../../src/core/capture/CaptureOverlay';
import { createCapturePlan } from '../../../src/core/capture/createCapturePlan';
import { drawPlan } from '../../../src/core/plan/drawPlan';
import { createFrame, createPortraitPose } from '../../support/createWalk';

/** What accumulates depends on time and distance, so a low frame rate only shortens the test. */
const FRAMES_PER_MINUTE = 4 * 60;

/** Each minute walks a new lane of 36 m, loses tracking three times and ends with blur. */
function createRow(frameIndex: number) {
  const timeS = (60 * frameIndex) / FRAMES_PER_MINUTE;
  const frame = createFrame(timeS, {
    worldFromCamera: createPortraitPose([timeS / 20, 0, 18 * Math.cos((Math.PI * timeS) / 60)]),
    trackingStatus: timeS % 20 === 10 ? 'relocalizing' : 'normal',
    exposureUs: timeS % 60 > 35 ? 100_000 : 8000,
  });
  return { ...frame, segmentIndex: Math.ceil((timeS - 10) / 20) };
}

function measureMinutes(minuteCount: number) {
  const meshLengths = new Map<string, number>();
  let sentCoordinateCount = 0;
  const extension = new CaptureExtension();
  const overlay = new CaptureOverlay({
    setMesh(meshId, { positions }) {
      meshLengths.set(meshId, positions.length);
      sentCoordinateCount += positions.length;
    },
    removeMesh: (meshId) => void meshLengths.delete(meshId),
  });
  const addMinute = (minuteIndex: number) => {
    for (let index = 0; index < FRAMES_PER_MINUTE; index++) {
      const row = createRow(minuteIndex * FRAMES_PER_MINUTE + index);
      extension.addFrame(row);
      overlay.extendTrajectory(row.worldFromCamera);
      if (index % 2 === 0) continue;
      extension.addImage(row);
      overlay.addFrustum(row);
    }
  };
  // Every comparison of two positions or rotations calls Math.hypot, so its calls measure work.
  const measureMinute = (minuteIndex: number) => {
    const hypot = jest.spyOn(Math, 'hypot');
    sentCoordinateCount = 0;
    addMinute(minuteIndex);
    const comparisonCount = hypot.mock.calls.length;
    hypot.mockRestore();
    return { comparisonCount, sentCoordinateCount };
  };

  const first = measureMinute(0);
  for (let minuteIndex = 1; minuteIndex < minuteCount - 1; minuteIndex++) addMinute(minuteIndex);
  const last = measureMinute(minuteCount - 1);
  return { first, last, extension, meshLengths: [...meshLengths.values()] };
}

describe('a capture of 60 minutes', () => {
  let result: ReturnType<typeof measureMinutes>;
  beforeAll(() => {
    result = measureMinutes(60);
  });

  function drawWholeFloor() {
    const { extension } = result;
    const plan = createCapturePlan(extension.route.coverage, {
      floorIndex: 0,
      findings: extension.computeStats().findings,
      defectLocations: extension.listDefectLocations(),
    });
    return drawPlan(plan, { width: 360, height: 300 });
  }

  test.each(['comparisonCount', 'sentCoordinateCount'])(
    'has no growth in %s per minute',
    (name) => {
      expect(result.last[name] / result.first[name]).toBeLessThanOrEqual(1.2);
    },
  );

  test('draws at most 25,600 triangles', () => {
    const coordinateCount = result.meshLengths.reduce((total, length) => total + length);
    expect(coordinateCount / 9).toBeLessThanOrEqual(25_600);
  });

  test('has a plan with at most 60 SVG nodes', () => {
    const { shapes, labels } = drawWholeFloor();
    expect(shapes.length + labels.length).toBeLessThanOrEqual(60);
  });

  test('has a plan with at most 60 kB of path data', () => {
    const pathData = drawWholeFloor()
      .shapes.map((shape) => shape.pathData)
      .join('');
    expect(pathData.length).toBeLessThanOrEqual(60_000);
  });

  test('stores at most ten locations of a finding, and counts all', () => {
    const [trackingLoss] = result.extension.computeStats().findings;
    expect(trackingLoss.locations).toHaveLength(10);
    expect(trackingLoss.locationCount).toBeGreaterThan(60);
  });
});
