import { createNanoEvents } from 'nanoevents';

import type { ArchiveExtension, ExtensionResult } from '../recording/ArchiveExtension';
import type { FrameRow } from '../recording/frameRows';
import type { ImuBatch } from '../tracking/ArDevice';
import { CaptureRoute } from './CaptureRoute';
import type { CaptureStats } from './CaptureStats';
import { DefectDetector } from './DefectDetector';
import type { FindingLocation } from './Finding';
import { ImuPresence } from './ImuPresence';
import { listFindings } from './listFindings';
import { MappingEntries } from './MappingEntries';

/** Adds the mapping entries and the statistics to a capture's archive, live and in recovery. */
export class CaptureExtension implements ArchiveExtension {
  readonly events = createNanoEvents<{ keyframeStored(row: FrameRow): void }>();
  readonly route = new CaptureRoute();

  private readonly defectDetector = new DefectDetector();
  private readonly imuPresence = new ImuPresence();
  private readonly mappingEntries = new MappingEntries();

  addFrame(row: FrameRow): void {
    const classification = this.route.addFrame(row);
    this.defectDetector.addFrame(row, classification, this.route.coverage.floorIndex);
    this.imuPresence.addFrame(row);
    this.mappingEntries.addFrame(row);
  }

  addImage(row: FrameRow): void {
    this.mappingEntries.addKeyframe(row);
    this.defectDetector.addKeyframe(row);
    this.events.emit('keyframeStored', row);
  }

  addImuSamples(batch: ImuBatch): void {
    this.imuPresence.addImuSamples(batch);
  }

  listDefectLocations(): FindingLocation[] {
    return this.defectDetector.defects.listDefects();
  }

  computeStats(): CaptureStats {
    const { route } = this;
    const { keyframeCount } = this.mappingEntries;
    const findings = listFindings({
      route,
      keyframeCount,
      defects: this.defectDetector.defects,
      missingImuDurationS: this.imuPresence.computeMissingDurationS(),
    });
    return { ...route.getFigures(), keyframeCount, findings };
  }

  async finish(): Promise<ExtensionResult> {
    return { entries: this.mappingEntries.listEntries(), captureStats: this.computeStats() };
  }
}
