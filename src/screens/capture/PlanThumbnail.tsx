import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import type { CaptureSnapshot } from '../../core/capture/CaptureSession';
import { createCapturePlan } from '../../core/capture/createCapturePlan';
import { PlanView } from '../../ui/plan/PlanView';
import { PRESSED_OPACITY } from '../../ui/theme';

const SIZE = 136;
const RADIUS_M = 7;

/** The operator's surroundings. While tracking is lost it shows the last tracked position. */
export function PlanThumbnail(props: {
  snapshot: CaptureSnapshot;
  onPress: () => void;
}): ReactNode {
  const { coverage, defectLocations, worldFromCamera } = props.snapshot;
  const plan = createCapturePlan(coverage, {
    floorIndex: coverage.floorIndex,
    defectLocations,
    worldFromCamera: worldFromCamera ?? coverage.latestPose,
  });
  return (
    <Pressable
      accessible={false}
      onPress={props.onPress}
      style={({ pressed }) => [styles.thumbnail, pressed && { opacity: PRESSED_OPACITY }]}
    >
      <PlanView
        plan={plan}
        height={SIZE}
        followRadiusM={RADIUS_M}
        accessibilityLabel="Plan of your surroundings"
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: SIZE, marginTop: 'auto', alignSelf: 'flex-end' },
});
