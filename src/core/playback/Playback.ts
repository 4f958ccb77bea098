import { ArchiveFormatError } from '../archive/ArchiveFormatError';
import { CaptureRoute } from '../capture/CaptureRoute';
import type { SiteCoverage } from '../capture/SiteCoverage';
import { FileCache } from '../files/FileCache';
import {
  computeUprightRotationDeg,
  rotateSize,
  type ImageRotationDeg,
} from '../geometry/imageRotation';
import type { Size } from '../geometry/intrinsics';
import { composePoses } from '../geometry/pose';
import { createViewCamera } from '../geometry/projection';
import type { FrameRow } from '../recording/frameRows';
import { RecordingReader } from '../recording/RecordingReader';
import type { Services } from '../Services';
import { getTrackedPose } from '../tracking/frameTracking';
import { AnnotationCluster } from '../verify/AnnotationCluster';
import { projectLabels, type PositionedLabel } from '../verify/annotationLabels';
import { selectLabeledAnnotations } from '../verify/LabelSearch';
import { findLastIndexAtOrBefore } from './findLastIndexAtOrBefore';
import { TimelineBuilder, type Timeline } from './Timeline';

const CACHE_DIRECTORY = 'playback';
const MAX_CACHED_IMAGE_COUNT = 16;

export interface PlaybackImage {
  /** The stored image, in sensor orientation. */
  uri: string;
  uprightRotationDeg: ImageRotationDeg;
  frame: FrameRow;
}

/** A saved recording or capture, opened for viewing. */
export class Playback {
  private constructor(
    private readonly reader: RecordingReader,
    private readonly imageCache: FileCache,
    private readonly annotationCluster: AnnotationCluster,
    /** The frames that have an image. */
    readonly imageFrames: FrameRow[],
    readonly timeline: Timeline,
    /** Null unless the item is a capture. */
    readonly coverage: SiteCoverage | null,
  ) {}

  static async open(
    services: Pick<Services, 'files' | 'cacheFiles' | 'computeCrc32'>,
    archivePath: string,
    signal?: AbortSignal,
  ): Promise<Playback> {
    const reader = await RecordingReader.open(services, archivePath);
    try {
      const timelineBuilder = new TimelineBuilder(await reader.readEvents());
      const route = reader.manifest.type === 'map_capture' ? new CaptureRoute() : null;
      const imageFrames: FrameRow[] = [];
      await reader.visitFrames((frame, hasImage) => {
        timelineBuilder.addFrame(frame);
        route?.addFrame(frame);
        if (hasImage) imageFrames.push(frame);
      }, signal);
      return new Playback(
        reader,
        new FileCache(services.cacheFiles, CACHE_DIRECTORY, MAX_CACHED_IMAGE_COUNT),
        new AnnotationCluster(await reader.readAnnotations()),
        imageFrames,
        timelineBuilder.finish(),
        route?.coverage ?? null,
      );
    } catch (error) {
      await reader.close();
      throw error;
    }
  }

  /** The last image at or before `timestampUs`, or else the first. */
  findImageIndex(timestampUs: number): number {
    return Math.max(0, findLastIndexAtOrBefore(this.imageFrames, timestampUs));
  }

  async loadImage(imageIndex: number): Promise<PlaybackImage> {
    const { id } = this.reader.manifest;
    const frame = this.imageFrames[imageIndex];
    // Image views cache by URI, so no two images may share a path.
    const path = `${CACHE_DIRECTORY}/${id}-${frame.timestampUs}.jpg`;
    const uri = await this.imageCache.getUri(path, async () => {
      const jpegBytes = await this.reader.readImage(frame.timestampUs);
      if (!jpegBytes) throw new ArchiveFormatError(`No image at timestampUs ${frame.timestampUs}`);
      return jpegBytes;
    });
    return { uri, uprightRotationDeg: this.computeRotationDeg(frame), frame };
  }

  /** Width over height, at the middle of the recording: the phone may be turned at either end. */
  computeUprightAspectRatio(): number {
    const frame = this.imageFrames[Math.floor(this.imageFrames.length / 2)];
    const { width, height } = rotateSize(frame.intrinsics, this.computeRotationDeg(frame));
    return width / height;
  }

  /** Positions the annotations over the upright image, by the latest fix before it. */
  listLabels({ frame, uprightRotationDeg }: PlaybackImage, viewSize: Size): PositionedLabel[] {
    const { fixes } = this.timeline;
    const fix = fixes[findLastIndexAtOrBefore(fixes, frame.timestampUs)];
    const worldFromCamera = getTrackedPose(frame);
    if (!fix || !worldFromCamera) return [];
    const mapFromCamera = composePoses(fix.mapFromWorld, worldFromCamera);
    const camera = createViewCamera(mapFromCamera, frame.intrinsics, uprightRotationDeg, viewSize);
    return projectLabels(selectLabeledAnnotations(this.annotationCluster, camera), camera);
  }

  async close(): Promise<void> {
    await this.imageCache.clear().finally(() => this.reader.close());
  }

  private computeRotationDeg({ worldFromCamera }: FrameRow): ImageRotationDeg {
    return computeUprightRotationDeg(worldFromCamera, this.reader.manifest.camera.imageRotationDeg);
  }
}
