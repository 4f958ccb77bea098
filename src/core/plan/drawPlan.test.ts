import fc from 'fast-check';

import { createPortraitPose } from '../../../test/support/createWalk';
import { pointArbitrary } from '../../../test/support/geometry/arbitraries';
import { expectNumbersClose } from '../../../test/support/geometry/expectGeometry';
import { drawPlan } from './drawPlan';
import { computePlanDistanceM, type Plan, type PlanMarker, type PlanPoint } from './Plan';

const SIZE = { width: 300, height: 200 };
/** With `SIZE`, this gives 10 px per meter. */
const FOLLOW_RADIUS_M = 10;

const planPointArbitrary = pointArbitrary.map(([xM, , zM]): PlanPoint => [xM, zM]);
const pathArbitrary = fc.array(planPointArbitrary, { minLength: 2, maxLength: 20 });

const drawContent = (content: Partial<Plan>, followRadiusM?: number) =>
  drawPlan({ paths: [], markers: [], ...content }, SIZE, followRadiusM);
const getPathData = (drawing, role: string) =>
  drawing.shapes.find((shape) => shape.role === role)?.pathData ?? '';
const listMatchedNumbers = (pathData: string, pattern: RegExp) =>
  [...pathData.matchAll(pattern)].map((match) => match.slice(1).map(Number));
const listVertices = (drawing, role: string) =>
  listMatchedNumbers(getPathData(drawing, role), /[ML]([-\d.]+) ([-\d.]+)/g);

test('every point of a path is inside the drawing', () => {
  fc.assert(
    fc.property(pathArbitrary, (path) => {
      const vertices = listVertices(drawContent({ paths: [path] }), 'path');
      const isInside = ([x, y]) => x > 0 && x < SIZE.width && y > 0 && y < SIZE.height;
      expect(vertices.filter(isInside)).toHaveLength(path.length);
    }),
  );
});

test('the scale bar measures the distance between any two points', () => {
  fc.assert(
    fc.property(pathArbitrary, (path) => {
      const drawing = drawContent({ paths: [path] });
      const [[barLengthPx]] = listMatchedNumbers(getPathData(drawing, 'scale_bar'), /h([\d.]+)/g);
      const pixelsPerMeter = barLengthPx / parseFloat(drawing.labels[0].text);
      const [first, second] = listVertices(drawing, 'path');
      const distancePx = Math.hypot(first[0] - second[0], first[1] - second[1]);
      expect(distancePx).toBeCloseTo(computePlanDistanceM(path[0], path[1]) * pixelsPerMeter, 0);
    }),
  );
});

test('a drawing that follows the camera centers it, with +X right and +Z down', () => {
  const content = {
    paths: [
      [
        [40, 7],
        [41, 9],
      ],
    ],
    worldFromCamera: createPortraitPose([40, 0, 7]),
  };
  expect(getPathData(drawContent(content, FOLLOW_RADIUS_M), 'path')).toBe('M150 100L160 120');
});

test('the camera arrow points along the view direction', () => {
  fc.assert(
    fc.property(fc.integer({ min: -180, max: 180 }), (yawDeg) => {
      const drawing = drawContent({ worldFromCamera: createPortraitPose([0, 0, 0], yawDeg) });
      const [[tipX, tipY]] = listVertices(drawing, 'camera');
      const yawRad = (yawDeg * Math.PI) / 180;
      const direction = [(tipX - 150) / 9, (tipY - 100) / 9];
      expectNumbersClose(direction, [-Math.sin(yawRad), -Math.cos(yawRad)], 1);
    }),
  );
});

test('no line joins two paths', () => {
  fc.assert(
    fc.property(fc.array(pathArbitrary, { minLength: 1 }), (paths) => {
      expect(getPathData(drawContent({ paths }), 'path').match(/M/g)).toHaveLength(paths.length);
    }),
  );
});

test('the filled rectangles contain exactly the cells of their level', () => {
  const cellIndices = [-3, -2, -1, 0, 1, 2];
  const allCells = cellIndices.flatMap((row) => cellIndices.map((column) => [column, row]));
  const levelArbitrary = fc.constantFrom('one_direction', 'both_directions');
  fc.assert(
    fc.property(fc.subarray(allCells), levelArbitrary, (cells, level) => {
      const getLevel = (column, row) =>
        cells.some((cell) => cell[0] === column && cell[1] === row) ? level : 'none';
      const coverage = { cellSizeM: 1, radiusM: 0, getLevel };
      const drawing = drawContent(
        { coverage, worldFromCamera: createPortraitPose([0, 0, 0]) },
        FOLLOW_RADIUS_M,
      );
      const rectangles = listMatchedNumbers(
        getPathData(drawing, level),
        /M(\d+) (\d+)H(\d+)V(\d+)/g,
      );
      const filledCells = allCells.filter(([column, row]) => {
        const [x, y] = [155 + 10 * column, 105 + 10 * row];
        return rectangles.some(
          ([left, top, right, bottom]) => x > left && x < right && y > top && y < bottom,
        );
      });
      expect(filledCells).toEqual(cells);
    }),
  );
});

test('a site of 25 km² reads fewer than 13,000 cells', () => {
  const coverage = { cellSizeM: 0.5, radiusM: 1.5, getLevel: jest.fn(() => 'none') };
  drawContent({
    paths: [
      [
        [0, 0],
        [5000, 5000],
      ],
    ],
    coverage,
  });
  expect(coverage.getLevel.mock.calls.length).toBeLessThan(13_000);
});

test('an empty plan has only the scale bar', () => {
  expect(drawContent({})).toMatchObject({
    shapes: [{ role: 'scale_bar' }],
    labels: [{ text: '2 m' }],
  });
});

describe('markers at one position', () => {
  const createMarkers = (labels) =>
    labels.map((label): PlanMarker => ({ kind: 'finding', position: [0, 0], label }));

  test('are drawn once', () => {
    const drawing = drawContent({ markers: createMarkers(['1', '2', '3']) });
    expect(listVertices(drawing, 'finding')).toEqual([[150, 100]]);
  });

  test('have separate callouts', () => {
    const drawing = drawContent({ markers: createMarkers(['1', '2', '3']) });
    expect(new Set(listVertices(drawing, 'callout').map(String)).size).toBe(3);
  });
});

test('a callout does not cover the marker of another label', () => {
  const markers: PlanMarker[] = [
    { kind: 'checkpoint', position: [0, 0], label: 'Entrance' },
    { kind: 'finding', position: [1, -0.45], label: '1' },
  ];
  const drawing = drawContent({ markers });
  const [[findingX]] = listVertices(drawing, 'finding');
  const [[calloutX]] = listVertices(drawing, 'callout');
  const [[calloutWidth]] = listMatchedNumbers(getPathData(drawing, 'callout'), /h([\d.]+)/g);
  expect(calloutX + calloutWidth / 2).toBeLessThan(findingX);
});

test('a long label is truncated between code points', () => {
  const markers: PlanMarker[] = [{ kind: 'checkpoint', position: [0, 0], label: '𠮷'.repeat(20) }];
  expect(drawContent({ markers }).labels[1].text).toBe(`${'𠮷'.repeat(13)}…`);
});
