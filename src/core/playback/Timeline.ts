import type { Pose } from '../geometry/pose';
import { computeMapFromWorld } from '../localization/drift';
import { getPlanPoint, type Plan, type PlanMarker, type PlanMarkerKind } from '../plan/Plan';
import { PlanPath } from '../plan/PlanPath';
import type { RecordingEvent } from '../recording/events';
import type { FrameRow } from '../recording/frameRows';
import { getNormalPose } from '../tracking/frameTracking';

/** What happened during a recording, and where. Every list is ordered by time. */
export interface Timeline {
  plan: Plan;
  fixes: { timestampUs: number; mapFromWorld: Pose }[];
  /** Omits a localization event that has the same result as the previous one. */
  notableEvents: RecordingEvent[];
}

/** Builds a timeline in one pass over the frames. */
export class TimelineBuilder {
  private readonly events: RecordingEvent[];
  private readonly path = new PlanPath();
  private readonly markers: PlanMarker[] = [];
  private readonly fixes: Timeline['fixes'] = [];
  private startPose: Pose | null = null;
  private previousPose: Pose | null = null;
  private eventIndex = 0;

  constructor(events: RecordingEvent[]) {
    this.events = [...events].sort((first, second) => first.timestampUs - second.timestampUs);
  }

  addFrame(row: FrameRow): void {
    this.addEventsBefore(row.timestampUs);
    this.previousPose = row.worldFromCamera;
    const pose = getNormalPose(row);
    if (!pose) return;
    this.startPose ??= pose;
    this.path.addPosition(pose, row.segmentIndex);
  }

  finish(): Timeline {
    const { startPose, markers, fixes } = this;
    this.addEventsBefore(Infinity);
    if (startPose) markers.unshift({ kind: 'start', position: getPlanPoint(startPose) });
    return {
      plan: { paths: this.path.getPaths(), markers },
      fixes,
      notableEvents: omitRepeatedResults(this.events),
    };
  }

  /** An event has the pose of the last frame at or before it. */
  private addEventsBefore(timestampUs: number): void {
    for (; this.eventIndex < this.events.length; this.eventIndex++) {
      const event = this.events[this.eventIndex];
      if (event.timestampUs >= timestampUs) return;
      if (this.previousPose) this.addEvent(event, this.previousPose);
    }
  }

  private addEvent(event: RecordingEvent, worldFromCamera: Pose): void {
    const kind = getMarkerKind(event);
    if (kind) this.markers.push({ kind, position: getPlanPoint(worldFromCamera) });
    if (event.type !== 'localization' || !event.mapFromCamera) return;
    const { timestampUs, mapFromCamera } = event;
    const mapFromWorld = computeMapFromWorld({ worldFromCamera, mapFromCamera });
    this.fixes.push({ timestampUs, mapFromWorld });
  }
}

function getMarkerKind(event: RecordingEvent): PlanMarkerKind | null {
  if (event.type === 'localization') return event.result;
  return event.type === 'drift' || event.type === 'marker' ? event.type : null;
}

function omitRepeatedResults(events: RecordingEvent[]): RecordingEvent[] {
  let previousResult: string | null = null;
  return events.filter((event) => {
    if (event.type !== 'localization') return true;
    const hasChanged = event.result !== previousResult;
    previousResult = event.result;
    return hasChanged;
  });
}
