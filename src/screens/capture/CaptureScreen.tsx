import { router } from 'expo-router';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CaptureSession } from '../../core/capture/CaptureSession';
import { useToolkit } from '../../ui/AppRuntime';
import { Banner, ErrorBanner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { CameraScreen } from '../../ui/camera/CameraScreen';
import { RecordingLeaveGuard } from '../../ui/camera/RecordingLeaveGuard';
import { ShutterButton } from '../../ui/camera/ShutterButton';
import { TRACKING_FIGURES } from '../../ui/camera/StatusStrip';
import { useRecorderResult } from '../../ui/camera/useRecorderResult';
import { useAction } from '../../ui/data/useAction';
import { useLiveState } from '../../ui/data/useLiveState';
import { SPACING } from '../../ui/theme';
import { QUALITY_FIGURES } from './captureFigures';
import { HintBanner } from './HintBanner';
import { LiveFigures } from './LiveFigures';
import { PlanPanel } from './PlanPanel';
import { PlanThumbnail } from './PlanThumbnail';

export function CaptureScreen(): ReactNode {
  const toolkit = useToolkit();
  const [session] = useState(() => new CaptureSession(toolkit));
  const snapshot = useLiveState(session);
  const { status, trackingState, quality, frameCount, hint } = snapshot;
  const isPaused = status === 'paused';
  const isCapturing = status === 'recording' || isPaused;
  const [isPlanExpanded, setIsPlanExpanded] = useState(false);
  const start = useAction(
    () => session.start(),
    () => setIsPlanExpanded(false),
  );
  const saveError = useRecorderResult(session.recorder, (item) =>
    router.push(`/capture/${item.id}`),
  );

  function togglePause(): void {
    if (isPaused) session.resume();
    else session.pause();
    setIsPlanExpanded(!isPaused);
  }

  const controls = (
    <>
      {status === 'idle' ? (
        <Banner
          tone="primary"
          title="Walk slowly and end where you start"
          message="Walk every corridor in both directions, and open areas in lanes 3 m apart."
        />
      ) : (
        <LiveFigures snapshot={snapshot} />
      )}
      <View style={styles.buttons}>
        <View style={styles.sideButton}>
          {isCapturing && (
            <Button
              variant={isPaused ? 'primary' : 'secondary'}
              label={isPaused ? 'Resume' : 'Pause'}
              icon={isPaused ? Play : Pause}
              onPress={togglePause}
            />
          )}
        </View>
        <ShutterButton
          isRecording={isCapturing}
          isBusy={start.isPending || status === 'saving'}
          onPress={isCapturing ? () => void session.stop() : start.run}
        />
        <View style={styles.sideButton}>
          {isCapturing && (
            <Button
              variant="secondary"
              label={isPlanExpanded ? 'Camera' : 'Plan'}
              icon={isPlanExpanded ? Minimize2 : Maximize2}
              onPress={() => setIsPlanExpanded(!isPlanExpanded)}
            />
          )}
        </View>
      </View>
    </>
  );

  return (
    <>
      <CameraScreen
        statuses={[
          TRACKING_FIGURES[trackingState],
          ...(frameCount > 0 ? [QUALITY_FIGURES[quality]] : []),
        ]}
        controls={controls}
      >
        <ErrorBanner error={start.error ?? saveError} />
        {hint && <HintBanner hint={hint} />}
        {isCapturing && isPlanExpanded && <PlanPanel snapshot={snapshot} />}
        {isCapturing && !isPlanExpanded && (
          <PlanThumbnail snapshot={snapshot} onPress={() => setIsPlanExpanded(true)} />
        )}
      </CameraScreen>
      <RecordingLeaveGuard recorder={session.recorder} />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  sideButton: { flex: 1 },
});
