import type { Rgb } from '../geometry/mesh';
import type { ArSession } from '../tracking/ArSession';

/** Coordinates: 320 triangles. */
const MAX_CHUNK_LENGTH = 2880;
const MAX_CHUNK_COUNT = 40;

export type MeshTarget = Pick<ArSession, 'setMesh' | 'removeMesh'>;

/**
 * Growing geometry of a bounded size. Only the last chunk is sent again when triangles are added,
 * and a new chunk replaces the oldest once `MAX_CHUNK_COUNT` exist.
 */
export class ChunkedMesh {
  private readonly meshIds = new Set<string>();
  private chunkIndex = 0;
  private positions: number[] = [];

  constructor(
    private readonly target: MeshTarget,
    private readonly name: string,
    private readonly color: Rgb,
  ) {}

  addTriangles(positions: number[]): void {
    if (this.positions.length + positions.length > MAX_CHUNK_LENGTH) {
      this.chunkIndex = (this.chunkIndex + 1) % MAX_CHUNK_COUNT;
      this.positions = [];
    }
    this.positions = this.positions.concat(positions);
    const meshId = `${this.name}-${this.chunkIndex}`;
    this.meshIds.add(meshId);
    this.target.setMesh(meshId, { positions: this.positions, color: this.color });
  }

  removeMeshes(): void {
    for (const meshId of this.meshIds) this.target.removeMesh(meshId);
  }
}
