import type { Vector3 } from '../../src/core/geometry/pose';
import {
  createPanelTexture,
  sampleBookcase,
  samplePainting,
  sampleSitePlan,
  sampleWall,
  sampleWindow,
  type Texture,
} from './textures';

/** An axis-aligned box in world coordinates. */
export interface Box {
  min: Vector3;
  max: Vector3;
  texture: Texture;
}

/** The world origin is the camera's first position. */
export const FLOOR_Y_M = -1.4;

type Range = [minM: number, maxM: number];

function createBox(x: Range, height: Range, z: Range, texture: Texture): Box {
  return {
    min: [x[0], FLOOR_Y_M + height[0], z[0]],
    max: [x[1], FLOOR_Y_M + height[1], z[1]],
    texture,
  };
}

const OAK = createPanelTexture([0.78, 0.6, 0.38], 3, 0.2);
const STEEL = createPanelTexture([0.17, 0.18, 0.2], 3, 3);
const UPHOLSTERY = createPanelTexture([0.76, 0.4, 0.24], 0.8, 1);

/** A top on four legs. */
function createTable(x: Range, heightM: number, z: Range, texture: Texture): Box[] {
  const legs = [x[0], x[1] - 0.04].flatMap((legX) =>
    [z[0], z[1] - 0.04].map((legZ) =>
      createBox([legX, legX + 0.04], [0, heightM - 0.05], [legZ, legZ + 0.04], STEEL),
    ),
  );
  return [createBox(x, [heightM - 0.05, heightM], z, texture), ...legs];
}

const SHELL = {
  floor: createBox(
    [-2, 5.6],
    [-0.1, 0],
    [-6, 2.5],
    createPanelTexture([0.68, 0.54, 0.39], 1.4, 0.22, 0.37),
  ),
  ceiling: createBox(
    [-2, 5.6],
    [2.8, 2.9],
    [-6, 2.5],
    createPanelTexture([0.93, 0.93, 0.92], 1.2, 1.2),
  ),
  northWall: createBox([-2, 5.6], [0, 2.8], [-6.1, -6], sampleWall),
  southWall: createBox([-2, 5.6], [0, 2.8], [2.5, 2.6], sampleWall),
  westWall: createBox([-2.1, -2], [0, 2.8], [-6, 2.5], sampleWall),
  eastWall: createBox([5.6, 5.7], [0, 2.8], [-6, 2.5], sampleWall),
  rug: createBox(
    [0.3, 3.3],
    [0, 0.01],
    [-3.1, -0.5],
    createPanelTexture([0.36, 0.43, 0.52], 0.5, 0.52),
  ),
  sitePlan: createBox([-0.9, 0.9], [1.15, 2.25], [-6, -5.97], sampleSitePlan),
  eastPainting: createBox([5.56, 5.6], [1.3, 2.1], [-2.3, -0.7], samplePainting),
  southPainting: createBox([-0.4, 0.8], [1.1, 2.3], [2.46, 2.5], samplePainting),
  window: createBox([-2, -1.97], [1.05, 2.44], [-4.8, -2.41], sampleWindow),
  door: createBox(
    [2.9, 3.9],
    [0, 2.1],
    [2.45, 2.5],
    createPanelTexture([0.25, 0.4, 0.5], 0.5, 0.7),
  ),
  doorHandle: createBox([2.98, 3.12], [1, 1.04], [2.39, 2.45], STEEL),
};

const FURNITURE_BY_NAME = {
  table: createTable([1, 2.6], 0.75, [-2.25, -1.35], OAK),
  northChair: [
    ...createTable([1.2, 1.65], 0.46, [-2.8, -2.35], UPHOLSTERY),
    createBox([1.2, 1.65], [0.46, 0.9], [-2.8, -2.75], UPHOLSTERY),
  ],
  southChair: [
    ...createTable([1.9, 2.35], 0.46, [-1.25, -0.8], UPHOLSTERY),
    createBox([1.9, 2.35], [0.46, 0.9], [-0.85, -0.8], UPHOLSTERY),
  ],
  drawing: createBox([1.3, 2.05], [0.75, 0.755], [-2.05, -1.55], sampleSitePlan),
  bookcase: createBox([2, 4.38], [0, 2.14], [-6, -5.62], sampleBookcase),
  cabinet: createBox(
    [-2, -1.55],
    [0, 0.9],
    [-1.8, 0.2],
    createPanelTexture([0.85, 0.72, 0.52], 0.5, 0.45),
  ),
  sofa: [
    createBox([4.8, 5.6], [0.08, 0.45], [-2.7, -0.3], UPHOLSTERY),
    createBox([5.35, 5.6], [0.45, 0.88], [-2.7, -0.3], UPHOLSTERY),
    createBox([4.8, 5.6], [0, 0.64], [-2.9, -2.7], UPHOLSTERY),
    createBox([4.8, 5.6], [0, 0.64], [-0.3, -0.1], UPHOLSTERY),
  ],
};

/** The boxes that cast a shadow on the floor. */
export const FURNITURE: Box[] = Object.values(FURNITURE_BY_NAME).flat();
export const ROOM: Box[] = [...Object.values(SHELL), ...FURNITURE];
