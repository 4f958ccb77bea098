import { useState, type ReactNode } from 'react';

import { getUserMessage } from '../../core/errors';
import type { VerifySnapshot } from '../../core/verify/VerifySnapshot';
import { Banner } from '../../ui/Banner';
import { Dialog } from '../../ui/Dialog';

interface Props {
  snapshot: VerifySnapshot;
  onRetryAnnotations: () => void;
}

export function ProblemBanners({ snapshot, onRetryAnnotations }: Props): ReactNode {
  const { isOnline, areCredentialsRejected, requestErrorMessage, annotationFetchError } = snapshot;
  if (areCredentialsRejected) {
    return (
      <Banner
        tone="danger"
        title="Credentials rejected"
        message="No more requests are sent. End this session, then correct the profile in Setup."
      />
    );
  }
  if (!isOnline) return <Banner tone="danger" title="No connection – localization unavailable" />;
  return (
    <>
      {requestErrorMessage !== null && (
        <Banner tone="warning" title="Request failed – retrying" message={requestErrorMessage} />
      )}
      {annotationFetchError && (
        <AnnotationFetchBanner error={annotationFetchError} onRetry={onRetryAnnotations} />
      )}
    </>
  );
}

/** It can be dismissed, because Verify works without annotations and the banner covers the image. */
function AnnotationFetchBanner({
  error,
  onRetry,
}: {
  error: Error;
  onRetry: () => void;
}): ReactNode {
  const [view, setView] = useState<'banner' | 'details' | 'dismissed'>('banner');
  const title = 'Annotations not updated';
  if (view === 'dismissed') return null;
  if (view === 'banner') {
    return (
      <Banner
        tone="warning"
        title={title}
        action={{ label: 'Details', onPress: () => setView('details') }}
      />
    );
  }
  return (
    <Dialog
      title={title}
      message={`${getUserMessage(error)} Verify shows the annotations stored on this phone. Localization is not affected.`}
      cancelLabel="Dismiss"
      confirmLabel="Retry"
      onCancel={() => setView('dismissed')}
      onConfirm={() => {
        setView('banner');
        onRetry();
      }}
    />
  );
}
