import type { Annotation } from '../../src/core/annotations/Annotation';
import {
  composePoses,
  createPose,
  createRotation,
  transformPoint,
  type Pose,
  type Vector3,
} from '../../src/core/geometry/pose';
import {
  createUnauthorizedError,
  type AccessToken,
  type LocalizationQuery,
  type LocalizationResponse,
  type LocalizationService,
  type ServiceConnection,
} from '../../src/core/localization/LocalizationService';

/** The only secret that the fake service accepts. */
export const FAKE_APP_SECRET = 'demo-secret';

export const FAKE_MAP_FROM_WORLD = createPose([-0.5, 1.4, 3], createRotation([0, 1, 0], 30));

/** Queries from this part of the sample room, in world coordinates, give `not_found`. */
const NOT_FOUND_AREA = { minX: 2.6, maxX: 6, minZ: -6, maxZ: 1 };

const LANDMARKS_IN_WORLD: Record<string, Vector3> = {
  'Site plan': [0, 0.2, -5.9],
  Bookcase: [3.2, 0.3, -5.5],
  'Meeting table': [1.8, -0.6, -1.8],
  Sofa: [5, -0.6, -1.5],
  'Exit door': [3.4, 0.2, 2.4],
  Cabinet: [-1.6, -0.3, -1],
};

const MAX_POSITION_NOISE_M = 0.02;
const MAX_ROTATION_NOISE_DEG = 0.3;

/** Localizes from the device pose, not from the image. */
export class FakeLocalizationService implements LocalizationService {
  readonly imageFormat = 'jpeg';
  private queryCount = 0;

  constructor(
    private readonly connection: ServiceConnection,
    private readonly meanLatencyMs = 400,
  ) {}

  async getToken(): Promise<AccessToken> {
    await this.simulateLatency(0.25);
    const { provider, appSecret } = this.connection;
    if (provider !== 'geopose' && appSecret !== FAKE_APP_SECRET) {
      throw createUnauthorizedError();
    }
    return { value: 'fake-access-token', expiresAtMs: null };
  }

  async localize(_token: AccessToken, query: LocalizationQuery): Promise<LocalizationResponse> {
    this.queryCount++;
    await this.simulateLatency(1 + 0.4 * this.sampleNoise(0));
    if (isInNotFoundArea(query.worldFromCamera)) return { status: 'not_found' };
    const [x, y, z] = [1, 2, 3].map((channel) => MAX_POSITION_NOISE_M * this.sampleNoise(channel));
    const rotationNoise = createRotation([0, 1, 0], MAX_ROTATION_NOISE_DEG * this.sampleNoise(4));
    const mapFromCamera = composePoses(FAKE_MAP_FROM_WORLD, query.worldFromCamera);
    return {
      status: 'localized',
      mapFromCamera: composePoses(mapFromCamera, createPose([x, y, z], rotationNoise)),
    };
  }

  async fetchAnnotations(): Promise<Annotation[]> {
    await this.simulateLatency(0.5);
    return Object.entries(LANDMARKS_IN_WORLD).map(([label, positionInWorld], index) => {
      const [x, y, z] = transformPoint(FAKE_MAP_FROM_WORLD, positionInWorld);
      return {
        id: `landmark-${index}`,
        label,
        position: { x, y, z },
        rotation: { x: 0, y: 0, z: 0, w: 1 },
      };
    });
  }

  /** From -1 to 1, and the same for each `channel` and query count in every run. */
  private sampleNoise(channel: number): number {
    return Math.sin(this.queryCount * 12.9898 + channel * 78.233);
  }

  private simulateLatency(factor: number): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve, this.meanLatencyMs * factor));
  }
}

function isInNotFoundArea([x, , z]: Pose): boolean {
  const { minX, maxX, minZ, maxZ } = NOT_FOUND_AREA;
  return x >= minX && x <= maxX && z >= minZ && z <= maxZ;
}
