import type { ReactNode } from 'react';

import type { Item } from '../../core/library/Item';
import { useToolkit } from '../../ui/AppRuntime';
import { Banner } from '../../ui/Banner';
import { QueryView } from '../../ui/data/QueryView';
import { useStoredData } from '../../ui/data/useStoredData';
import { StopNotice } from '../../ui/items/StopNotice';
import { StreamGapNotice } from '../../ui/items/StreamGapNotice';
import { usePlayback } from '../../ui/items/usePlayback';
import { CaptureReview } from '../capture/CaptureReview';
import { MapTestSection } from '../mapTest/MapTestSection';
import { PlaybackSection } from './PlaybackSection';

export function RecordingSections({ item }: { item: Item }): ReactNode {
  const { library } = useToolkit();
  const query = useStoredData(['needsFinalization', item.id], () =>
    library.needsFinalization(item.id),
  );
  return (
    <QueryView query={query}>
      {(needsFinalization) =>
        needsFinalization ? (
          <Banner
            tone="danger"
            title="This recording isn’t saved yet"
            message="Its files are kept. Free up some storage, then export it, which saves it first."
          />
        ) : (
          <SavedRecordingSections item={item} />
        )
      }
    </QueryView>
  );
}

function SavedRecordingSections({ item }: { item: Item }): ReactNode {
  const playbackResult = usePlayback(item.filePath);
  return (
    <>
      <StopNotice stopReason={item.stopReason} />
      <PlaybackSection {...playbackResult} />
      {item.type === 'map_capture' ? (
        <CaptureReview item={item} {...playbackResult} />
      ) : (
        <StreamGapNotice itemId={item.id} />
      )}
      {item.thumbnailRotationDeg !== null && <MapTestSection item={item} />}
    </>
  );
}
