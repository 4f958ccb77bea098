import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import type { Pose } from '../../core/geometry/pose';
import { CHECKPOINT_TIMEOUT_MS } from '../../core/sessions/VerifySession';
import type { Verifier } from '../../core/verify/Verifier';
import { ErrorBanner } from '../../ui/Banner';
import { CameraScreen } from '../../ui/camera/CameraScreen';
import { TRACKING_FIGURES } from '../../ui/camera/StatusStrip';
import { useRecorderResult } from '../../ui/camera/useRecorderResult';
import { useAction } from '../../ui/data/useAction';
import { useLiveState } from '../../ui/data/useLiveState';
import { CAMERA_COLORS, ColorsContext } from '../../ui/theme';
import { SavedItemBanner } from '../save/SavedItemBanner';
import { AnnotationsDrawer } from './AnnotationsDrawer';
import { CheckpointProgress } from './CheckpointProgress';
import { EndVerifyGuard } from './EndVerifyGuard';
import { FixAge } from './FixAge';
import { InfoDrawer } from './InfoDrawer';
import { LabelLayer } from './LabelLayer';
import { LOCALIZATION_FIGURES } from './localizationFigures';
import { MainActions } from './MainActions';
import { NameDialog } from './NameDialog';
import { NoticeBanner } from './NoticeBanner';
import { ProblemBanner } from './ProblemBanner';
import { Toolbar, type DrawerName } from './Toolbar';

export function VerifyCamera({ verifier }: { verifier: Verifier }): ReactNode {
  const snapshot = useLiveState(verifier);
  const { runningCheckpoint, notice } = snapshot;
  const [openDrawer, setOpenDrawer] = useState<DrawerName | null>(null);
  const [isNamingCheckpoint, setIsNamingCheckpoint] = useState(false);
  const [mapFromNewAnnotation, setMapFromNewAnnotation] = useState<Pose | null>(null);
  const [isEnding, setIsEnding] = useState(false);
  const [savedItemId, setSavedItemId] = useState<string | null>(null);
  const recordAction = useAction(
    () => verifier.startRecording(),
    () => setSavedItemId(null),
  );
  const saveError = useRecorderResult(verifier.recorder, (item) => {
    setSavedItemId(item.id);
    if (!isEnding) router.navigate(`/save/${item.id}`);
  });

  const onRecord = snapshot.recordingStatus === 'idle' ? recordAction.run : null;
  const noticePanel = runningCheckpoint ? (
    <CheckpointProgress checkpoint={runningCheckpoint} />
  ) : (
    notice && <NoticeBanner notice={notice} onRecord={onRecord} />
  );

  // To keep the center of the image clear, a drawer replaces the main actions and moves a notice
  // to the top. A running recording keeps its Stop button.
  const controls = (
    <>
      {openDrawer === null && noticePanel}
      {openDrawer === 'info' && <InfoDrawer target={verifier.target} snapshot={snapshot} />}
      {openDrawer === 'annotations' && (
        <AnnotationsDrawer
          mapAnnotations={verifier.annotations}
          snapshot={snapshot}
          onAdd={() => setMapFromNewAnnotation(verifier.computeAnnotationPose())}
        />
      )}
      {(openDrawer === null || snapshot.recordingStatus !== 'idle') && (
        <MainActions
          snapshot={snapshot}
          onStartRecording={recordAction.run}
          onStopRecording={() => void verifier.recorder.stop()}
          onTest={() => setIsNamingCheckpoint(true)}
        />
      )}
      <Toolbar
        verifier={verifier}
        openDrawer={openDrawer}
        onDrawerChange={setOpenDrawer}
        onEnd={() => setIsEnding(true)}
      />
    </>
  );

  return (
    <ColorsContext value={CAMERA_COLORS}>
      <CameraScreen
        statuses={[
          TRACKING_FIGURES[snapshot.trackingState],
          LOCALIZATION_FIGURES[snapshot.localizationState],
        ]}
        overlay={
          <LabelLayer overlay={verifier.overlay} hasCrosshair={openDrawer === 'annotations'} />
        }
        controls={controls}
      >
        {snapshot.fixAgeS !== null && <FixAge ageS={snapshot.fixAgeS} />}
        <ErrorBanner error={recordAction.error ?? saveError} />
        {savedItemId !== null && <SavedItemBanner itemId={savedItemId} />}
        {openDrawer !== null && noticePanel}
        <ProblemBanner
          snapshot={snapshot}
          onRetryAnnotations={() => void verifier.annotations.refresh()}
        />
      </CameraScreen>
      {isNamingCheckpoint && (
        <NameDialog
          title="Test here"
          message={`Stand still and point the camera as a visitor would. The checkpoint passes if a new fix arrives within ${CHECKPOINT_TIMEOUT_MS / 1000} s.`}
          initialName={`Checkpoint ${snapshot.checkpointCount + 1}`}
          confirmLabel="Start test"
          isConfirmDisabled={!snapshot.canStartCheckpoint}
          onSubmit={async (name) => verifier.startCheckpoint(name)}
          onClose={() => setIsNamingCheckpoint(false)}
        />
      )}
      {mapFromNewAnnotation && (
        <NameDialog
          title="Add annotation"
          message="Its position is set, so you can lower the phone to type."
          initialName=""
          confirmLabel="Add"
          onSubmit={(name) => verifier.annotations.add(name, mapFromNewAnnotation)}
          onClose={() => setMapFromNewAnnotation(null)}
        />
      )}
      <EndVerifyGuard
        verifier={verifier}
        snapshot={snapshot}
        isOpen={isEnding}
        onOpenChange={setIsEnding}
      />
    </ColorsContext>
  );
}
