import { useState, type ReactNode } from 'react';

import { getUserMessage } from '../../core/errors';
import type { TrackingStatus } from '../../core/tracking/trackingState';
import type { VerifySnapshot } from '../../core/verify/VerifySnapshot';
import { Banner, type BannerProps } from '../../ui/Banner';
import { HINT_TEXTS } from '../../ui/camera/hintTexts';
import { Dialog } from '../../ui/Dialog';

const ANNOTATION_ERROR_TITLE = 'Annotations not updated';

const TRACKING_HINTS: Record<Exclude<TrackingStatus, 'normal'>, string> = {
  ...HINT_TEXTS,
  relocalizing: HINT_TEXTS.tracking_lost,
  unavailable: HINT_TEXTS.tracking_lost,
};

interface Props {
  snapshot: VerifySnapshot;
  onRetryAnnotations: () => void;
}

/** Shows only the most important problem, because each banner covers a part of the camera image. */
export function ProblemBanner({ snapshot, onRetryAnnotations }: Props): ReactNode {
  const [dismissedError, setDismissedError] = useState<Error | null>(null);
  const [detailedError, setDetailedError] = useState<Error | null>(null);
  const problem = describeLocalizationProblem(snapshot);
  const fetchError = snapshot.annotationFetchError;
  return (
    <>
      {problem && <Banner {...problem} />}
      {!problem && fetchError && fetchError !== dismissedError && (
        <Banner
          tone="warning"
          title={ANNOTATION_ERROR_TITLE}
          action={{ label: 'Details', onPress: () => setDetailedError(fetchError) }}
        />
      )}
      {detailedError && (
        <Dialog
          title={ANNOTATION_ERROR_TITLE}
          message={`${getUserMessage(detailedError)}\n\nVerify shows the annotations stored on this phone. Localization is not affected.`}
          cancelLabel="Dismiss"
          confirmLabel="Retry"
          onCancel={() => {
            setDismissedError(detailedError);
            setDetailedError(null);
          }}
          onConfirm={() => {
            setDetailedError(null);
            onRetryAnnotations();
          }}
        />
      )}
    </>
  );
}

function describeLocalizationProblem(snapshot: VerifySnapshot): BannerProps | null {
  const { trackingStatus, requestErrorMessage } = snapshot;
  if (snapshot.areCredentialsRejected) {
    const message = 'End this session, then correct the profile in Setup.';
    return { tone: 'danger', title: 'Credentials rejected', message };
  }
  if (!snapshot.isOnline) {
    return { tone: 'danger', title: 'No connection – localization unavailable' };
  }
  if (requestErrorMessage !== null) {
    return { tone: 'warning', title: 'Request failed – retrying', message: requestErrorMessage };
  }
  const isLocalized = snapshot.localizationState === 'localized';
  if (!isLocalized && trackingStatus !== 'normal') {
    return { tone: 'warning', title: TRACKING_HINTS[trackingStatus] };
  }
  // During a checkpoint, the last result may be from before its start.
  if (snapshot.requests.at(0)?.result === 'not_found' && !snapshot.runningCheckpoint) {
    const title = isLocalized ? 'Not found – using the last fix' : 'Not found – look around slowly';
    return { tone: 'warning', title };
  }
  return null;
}
