import { formatDuration } from '../../text/format';

export const NO_DATA = '–';

/** Only none is 0% and only all is 100%, so that rounding hides no failure. */
export function formatPercentage(fraction: number | null): string {
  if (fraction === null) return NO_DATA;
  if (fraction === 0 || fraction === 1) return `${fraction * 100}%`;
  return `${Math.min(99, Math.max(1, Math.round(fraction * 100)))}%`;
}

export function formatSeconds(durationMs: number | null): string {
  return durationMs === null ? NO_DATA : `${(durationMs / 1000).toFixed(1)} s`;
}

export function formatMilliseconds(durationMs: number | null): string {
  return durationMs === null ? NO_DATA : `${Math.round(durationMs)} ms`;
}

export function formatElapsedTime(elapsedMs: number): string {
  return formatDuration(elapsedMs / 1000);
}

/** `requests` are in time order, and there is at least one. */
export function formatTimeRange(requests: { elapsedMs: number }[]): string {
  const start = formatElapsedTime(requests[0].elapsedMs);
  const end = formatElapsedTime(requests[requests.length - 1].elapsedMs);
  return start === end ? `At ${start}` : `From ${start} to ${end}`;
}
