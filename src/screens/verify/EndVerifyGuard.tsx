import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactNode } from 'react';

import type { Verifier } from '../../core/verify/Verifier';
import type { VerifySnapshot } from '../../core/verify/VerifySnapshot';
import { useAction } from '../../ui/data/useAction';
import { Dialog } from '../../ui/Dialog';

interface Props {
  verifier: Verifier;
  snapshot: VerifySnapshot;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
}

/** Asks before the End button or back navigation ends the session, then opens its report. */
export function EndVerifyGuard({ verifier, snapshot, isOpen, onOpenChange }: Props): ReactNode {
  const [hasEnded, setHasEnded] = useState(false);
  const finishAction = useAction(
    () => verifier.finish(),
    () => setHasEnded(true),
  );
  const isRecording = snapshot.recordingStatus !== 'idle';
  // If the camera never ran, there is nothing to report and back navigation is not intercepted.
  const hasContent = snapshot.uptimeS > 0 || isRecording;
  usePreventRemove(hasContent && !hasEnded, () => onOpenChange(true));
  useEffect(() => {
    if (hasEnded) router.replace(`/sessions/${verifier.sessionId}`);
  }, [hasEnded, verifier]);

  if (!isOpen || hasEnded) return null;
  // A session does not resume after `finish`, also if that fails.
  if (finishAction.error) {
    return (
      <Dialog
        title="The end of this session isn’t saved"
        cancelLabel="Leave anyway"
        confirmLabel="Try again"
        onCancel={() => setHasEnded(true)}
        onConfirm={finishAction.run}
        action={finishAction}
      />
    );
  }
  return (
    <Dialog
      title="End this session?"
      message={
        isRecording ? 'The diagnostic recording stops and is saved in the Library.' : undefined
      }
      cancelLabel="Keep testing"
      confirmLabel="Show report"
      onCancel={() => {
        if (!finishAction.isPending) onOpenChange(false);
      }}
      onConfirm={finishAction.run}
      action={finishAction}
    />
  );
}
