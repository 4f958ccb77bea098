import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { CaptureSession } from '../../core/capture/CaptureSession';
import { useToolkit } from '../../ui/AppRuntime';
import { Banner, ErrorBanner } from '../../ui/Banner';
import { CameraScreen } from '../../ui/camera/CameraScreen';
import { RecordingLeaveGuard } from '../../ui/camera/RecordingLeaveGuard';
import { ShutterButton } from '../../ui/camera/ShutterButton';
import { TRACKING_FIGURES } from '../../ui/camera/StatusStrip';
import { isStorageLow } from '../../ui/camera/storageFigure';
import { useRecorderResult } from '../../ui/camera/useRecorderResult';
import { useAction } from '../../ui/data/useAction';
import { useLiveState } from '../../ui/data/useLiveState';
import type { Figure } from '../../ui/FigureGrid';
import { CaptureControls } from './CaptureControls';
import { QUALITY_FIGURES } from './captureFigures';
import { HintBanner } from './HintBanner';
import { LiveCaptureFigures } from './LiveCaptureFigures';
import { PlanPanel } from './PlanPanel';
import { PlanThumbnail } from './PlanThumbnail';

const UNKNOWN_QUALITY_FIGURE: Figure = { label: 'Quality', value: '–' };

export function CaptureScreen(): ReactNode {
  const toolkit = useToolkit();
  const [session] = useState(() => new CaptureSession(toolkit));
  const snapshot = useLiveState(session);
  const { status, trackingState, quality, frameCount, hint, remainingMinutes } = snapshot;
  const isCapturing = status === 'recording' || status === 'paused';
  const [isPlanExpanded, setIsPlanExpanded] = useState(false);
  const startAction = useAction(() => session.start());
  // Replacing this screen releases the camera, so the phone cools while the summary is read.
  const saveError = useRecorderResult(session.recorder, (item) =>
    router.replace(`/capture/${item.id}`),
  );

  function pauseCapture(): void {
    session.pause();
    setIsPlanExpanded(true);
  }

  function resumeCapture(): void {
    session.resume();
    setIsPlanExpanded(false);
  }

  const controls = (
    <>
      {status === 'idle' ? (
        <Banner
          tone="primary"
          title="Walk slowly and end where you start"
          message="Walk every stretch both ways, and open areas in lanes 3 m apart. Pause before you stop, to see what is missing."
        />
      ) : (
        <LiveCaptureFigures snapshot={snapshot} />
      )}
      {isCapturing ? (
        <CaptureControls
          isPaused={status === 'paused'}
          isPlanExpanded={isPlanExpanded}
          onPause={pauseCapture}
          onResume={resumeCapture}
          onStop={() => void session.stop()}
          onTogglePlan={() => setIsPlanExpanded(!isPlanExpanded)}
        />
      ) : (
        <ShutterButton
          isRecording={false}
          isBusy={startAction.isPending || status !== 'idle'}
          onPress={startAction.run}
        />
      )}
    </>
  );

  const qualityFigure = frameCount > 0 ? QUALITY_FIGURES[quality] : UNKNOWN_QUALITY_FIGURE;
  return (
    <>
      <CameraScreen statuses={[TRACKING_FIGURES[trackingState], qualityFigure]} controls={controls}>
        {isCapturing ? (
          <>
            {hint && <HintBanner hint={hint} />}
            {isStorageLow(remainingMinutes) && (
              <Banner tone="warning" title="Storage is almost full – return to the start" />
            )}
            {isPlanExpanded ? (
              <PlanPanel snapshot={snapshot} />
            ) : (
              <PlanThumbnail snapshot={snapshot} onPress={() => setIsPlanExpanded(true)} />
            )}
          </>
        ) : (
          <ErrorBanner error={startAction.error ?? saveError} />
        )}
      </CameraScreen>
      <RecordingLeaveGuard recorder={session.recorder} />
    </>
  );
}
