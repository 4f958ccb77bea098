import type { ReactNode } from 'react';

import type { RecordSnapshot } from '../../core/recording/RecordSession';
import { isOverheating } from '../../core/tracking/ArDevice';
import { Banner } from '../../ui/Banner';
import { HINT_TEXTS } from '../../ui/camera/hintTexts';
import { isStorageLow } from '../../ui/camera/storageFigure';

export function RecordWarnings({ snapshot }: { snapshot: RecordSnapshot }): ReactNode {
  const { trackingState, remainingMinutes, thermalState } = snapshot;
  return (
    <>
      {trackingState === 'not_tracking' && (
        <Banner tone="danger" title="Not tracking – move slowly and aim at details" />
      )}
      {isStorageLow(remainingMinutes) && (
        <Banner
          tone="warning"
          title="Storage is almost full"
          message="The recording will stop and save by itself."
        />
      )}
      {isOverheating(thermalState) && <Banner tone="warning" title={HINT_TEXTS.overheating} />}
    </>
  );
}
