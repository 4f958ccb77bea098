import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { RecordSession } from '../../core/recording/RecordSession';
import { formatDuration } from '../../core/text/format';
import { useToolkit } from '../../ui/AppRuntime';
import { ErrorBanner } from '../../ui/Banner';
import { CameraScreen } from '../../ui/camera/CameraScreen';
import { RecordingLeaveGuard } from '../../ui/camera/RecordingLeaveGuard';
import { ShutterButton } from '../../ui/camera/ShutterButton';
import { TRACKING_FIGURES } from '../../ui/camera/StatusStrip';
import { useRecorderResult } from '../../ui/camera/useRecorderResult';
import { useAction } from '../../ui/data/useAction';
import { useLiveState } from '../../ui/data/useLiveState';
import type { Figure } from '../../ui/FigureGrid';
import { SavedItemBanner } from '../save/SavedItemBanner';
import { IdleRecordFigures, LiveRecordFigures } from './RecordFigures';
import { RecordWarnings } from './RecordWarnings';

export function RecordScreen(): ReactNode {
  const toolkit = useToolkit();
  const [session] = useState(() => new RecordSession(toolkit));
  const snapshot = useLiveState(session);
  const { status, trackingState, durationS } = snapshot;
  const isRecording = status === 'recording';
  const [savedItemId, setSavedItemId] = useState<string | null>(null);
  const startAction = useAction(
    () => session.start(),
    () => setSavedItemId(null),
  );
  const saveError = useRecorderResult(session.recorder, (item) => {
    setSavedItemId(item.id);
    router.push(`/save/${item.id}`);
  });
  const timeFigure: Figure = isRecording
    ? { label: 'Recording', value: formatDuration(durationS), tone: 'danger' }
    : { label: 'Record', value: status === 'saving' ? 'Saving…' : 'Ready' };

  const controls = (
    <>
      {status === 'idle' ? <IdleRecordFigures /> : <LiveRecordFigures snapshot={snapshot} />}
      <ShutterButton
        isRecording={isRecording}
        isBusy={startAction.isPending || status === 'saving'}
        onPress={isRecording ? () => void session.stop() : startAction.run}
      />
    </>
  );

  return (
    <>
      <CameraScreen statuses={[TRACKING_FIGURES[trackingState], timeFigure]} controls={controls}>
        {isRecording ? (
          <RecordWarnings snapshot={snapshot} />
        ) : (
          <ErrorBanner error={startAction.error ?? saveError} />
        )}
        {savedItemId !== null && <SavedItemBanner itemId={savedItemId} />}
      </CameraScreen>
      <RecordingLeaveGuard recorder={session.recorder} />
    </>
  );
}
