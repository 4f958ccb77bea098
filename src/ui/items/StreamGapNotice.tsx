import type { ReactNode } from 'react';

import { MAX_GAPS_PER_STREAM, type StreamGap } from '../../core/recording/streamGaps';
import { formatDuration } from '../../core/text/format';
import { Banner } from '../Banner';
import { QueryView } from '../data/QueryView';
import { useItemStats } from './itemQueries';

const STREAM_LABELS: Record<StreamGap['stream'], string> = {
  frames: 'Frames',
  images: 'Images',
  accelerometer: 'Accelerometer',
  gyroscope: 'Gyroscope',
};

/** Tells whether a saved recording lacks data in any of its streams. */
export function StreamGapNotice({ itemId }: { itemId: string }): ReactNode {
  const query = useItemStats(itemId);
  return (
    <QueryView query={query}>
      {({ streamGaps }) =>
        streamGaps.length === 0 ? (
          <Banner tone="success" title="No gaps in frames, images or IMU data" />
        ) : (
          <Banner
            tone="warning"
            title="This recording has gaps"
            message={describeGapsByStream(streamGaps)}
          />
        )
      }
    </QueryView>
  );
}

function describeGapsByStream(allGaps: StreamGap[]): string {
  const lines = Object.entries(STREAM_LABELS).flatMap(([stream, label]) => {
    const gaps = allGaps.filter((gap) => gap.stream === stream);
    return gaps.length > 0 ? `${label}: ${summarizeGaps(gaps)}` : [];
  });
  return lines.join('\n');
}

function summarizeGaps(gaps: StreamGap[]): string {
  const [longest] = [...gaps].sort((first, second) => second.durationUs - first.durationUs);
  const longestText = `${(longest.durationUs / 1e6).toFixed(1)} s at ${formatDuration(longest.startUs / 1e6)}`;
  if (gaps.length === 1) return longestText;
  const countText = gaps.length === MAX_GAPS_PER_STREAM ? `${gaps.length} or more` : gaps.length;
  return `${countText} gaps, the longest ${longestText}`;
}
