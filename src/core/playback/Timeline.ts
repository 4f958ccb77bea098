import type { Pose } from '../geometry/pose';
import { computeMapFromWorld } from '../localization/drift';
import { getPlanPoint, type Plan, type PlanMarker, type PlanMarkerKind } from '../plan/Plan';
import { PlanPath } from '../plan/PlanPath';
import type { RecordingEvent } from '../recording/events';
import type { FrameRow } from '../recording/frameRows';
import { TimeSlice } from '../TimeSlice';
import { findLastIndexAtOrBefore } from './findLastIndexAtOrBefore';

/** What happened during a recording, and where. Every list is ordered by time. */
export interface Timeline {
  plan: Plan;
  fixes: { timestampUs: number; mapFromWorld: Pose }[];
  /** Omits a localization event that has the same result as the previous one. */
  notableEvents: RecordingEvent[];
}

export async function createTimeline(
  frames: FrameRow[],
  events: RecordingEvent[],
): Promise<Timeline> {
  const timeSlice = new TimeSlice();
  const path = new PlanPath();
  const markers: PlanMarker[] = [];
  for (const { worldFromCamera, trackingStatus, segmentIndex } of frames) {
    if (!worldFromCamera || trackingStatus !== 'normal') continue;
    if (markers.length === 0)
      markers.push({ kind: 'start', position: getPlanPoint(worldFromCamera) });
    path.addPosition(worldFromCamera, segmentIndex);
    await timeSlice.yieldIfExpired();
  }

  const orderedEvents = [...events].sort((first, second) => first.timestampUs - second.timestampUs);
  const fixes: Timeline['fixes'] = [];
  for (const event of orderedEvents) {
    const { timestampUs } = event;
    const worldFromCamera = frames[findLastIndexAtOrBefore(frames, timestampUs)]?.worldFromCamera;
    const kind = getMarkerKind(event);
    if (!worldFromCamera || !kind) continue;
    markers.push({ kind, position: getPlanPoint(worldFromCamera) });
    if (event.type === 'localization' && event.mapFromCamera) {
      const mapFromWorld = computeMapFromWorld({
        worldFromCamera,
        mapFromCamera: event.mapFromCamera,
      });
      fixes.push({ timestampUs, mapFromWorld });
    }
    await timeSlice.yieldIfExpired();
  }
  return {
    plan: { paths: path.getPaths(), markers },
    fixes,
    notableEvents: omitRepeatedResults(orderedEvents),
  };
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
