export const TRACKING_STATUSES = [
  'normal',
  'initializing',
  'relocalizing',
  'excessive_motion',
  'insufficient_features',
  'insufficient_light',
  'unavailable',
] as const;

/** What the tracker reports for a frame. */
export type TrackingStatus = (typeof TRACKING_STATUSES)[number];

/** The three levels that users see. */
export type TrackingState = 'not_tracking' | 'limited' | 'normal';

const STATE_BY_STATUS: Record<TrackingStatus, TrackingState> = {
  normal: 'normal',
  excessive_motion: 'limited',
  insufficient_features: 'limited',
  insufficient_light: 'limited',
  initializing: 'not_tracking',
  relocalizing: 'not_tracking',
  unavailable: 'not_tracking',
};

export function getTrackingState(status: TrackingStatus): TrackingState {
  return STATE_BY_STATUS[status];
}
