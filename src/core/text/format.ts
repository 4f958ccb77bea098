import dayjs from 'dayjs';

/** `m:ss`, or `h:mm:ss` from one hour. */
export function formatDuration(durationS: number): string {
  const totalS = Math.round(durationS);
  const hours = Math.floor(totalS / 3600);
  const minutes = Math.floor(totalS / 60) % 60;
  const seconds = String(totalS % 60).padStart(2, '0');
  if (hours === 0) return `${minutes}:${seconds}`;
  return `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`;
}

/** Decimal units, as the phone's storage settings show them. */
export function formatBytes(sizeBytes: number): string {
  if (sizeBytes >= 1e9) return `${(sizeBytes / 1e9).toFixed(2)} GB`;
  if (sizeBytes >= 1e6) return `${(sizeBytes / 1e6).toFixed(1)} MB`;
  return `${Math.ceil(sizeBytes / 1e3)} kB`;
}

/** In the phone's time zone. */
export function formatDateTime(isoDateTime: string): string {
  return dayjs(isoDateTime).format('D MMM YYYY, HH:mm');
}

/** For nouns whose plural ends in "s". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}
