import type { ReactNode } from 'react';

import type { StopReason } from '../../core/recording/manifest';
import { Banner } from '../Banner';

const TITLE_BY_REASON: Record<Exclude<StopReason, 'user'>, string> = {
  background: 'Stopped when the app went to the background',
  interruption: 'Stopped when the camera was interrupted',
  low_storage: 'Stopped because storage was almost full',
  duration_limit: 'Stopped at the 2-hour limit',
  error: 'Stopped by an error',
  recovered: 'Recovered after the app closed unexpectedly',
};

/** Explains a stop that the user did not request. */
export function StopNotice({ stopReason }: { stopReason: StopReason | null }): ReactNode {
  if (stopReason === null || stopReason === 'user') return null;
  return (
    <Banner
      tone="warning"
      title={TITLE_BY_REASON[stopReason]}
      message="What was recorded until then is saved."
    />
  );
}
