import { memo, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import type { Player } from '../../core/playback/Player';
import { getTrackedPose } from '../../core/tracking/frameTracking';
import { Banner } from '../../ui/Banner';
import { PlanView } from '../../ui/plan/PlanView';
import { CAMERA_COLORS } from '../../ui/theme';
import { UprightImage } from './UprightImage';

/** Leaves room for the name and the controls on a small phone. */
const WINDOW_HEIGHT_FRACTION = 0.4;
/** The image's share of the width in portrait, and of the height in landscape. */
const MAX_IMAGE_FRACTION = 0.62;
/** Redrawing the plan for every image would slow the playback down. */
const PLAN_UPDATE_INTERVAL_US = 250_000;

export function usePlayerHeight(): number {
  return Math.round(useWindowDimensions().height * WINDOW_HEIGHT_FRACTION);
}

/** The image, with the plan beside a portrait recording and below a landscape one. */
export function PlayerView({ player }: { player: Player }): ReactNode {
  const image = useStore(player.store, (state) => state.image);
  const error = useStore(player.store, (state) => state.error);
  const height = usePlayerHeight();
  const [width, setWidth] = useState(height);
  const aspectRatio = player.playback.computeUprightAspectRatio();
  const isPortrait = aspectRatio < 1;
  const imageBounds = isPortrait
    ? {
        width: Math.min(height * aspectRatio, width * MAX_IMAGE_FRACTION),
        height,
      }
    : { width, height: Math.min(width / aspectRatio, height * MAX_IMAGE_FRACTION) };
  return (
    <>
      <View
        style={isPortrait && styles.row}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <View style={[styles.imageArea, imageBounds]}>
          {image && <UprightImage playback={player.playback} image={image} bounds={imageBounds} />}
        </View>
        <View style={isPortrait && styles.fill}>
          <PositionPlan
            player={player}
            height={isPortrait ? height : height - imageBounds.height}
          />
        </View>
      </View>
      {error && <Banner tone="danger" title="This image can’t be shown" message={error.message} />}
    </>
  );
}

const PositionPlan = memo(function PositionPlan({
  player,
  height,
}: {
  player: Player;
  height: number;
}): ReactNode {
  const { playback } = player;
  const worldFromCamera = useStore(player.store, ({ imageIndex, isPlaying }) => {
    const { timestampUs } = playback.imageFrames[imageIndex];
    const planTimestampUs = timestampUs - (isPlaying ? timestampUs % PLAN_UPDATE_INTERVAL_US : 0);
    return getTrackedPose(playback.imageFrames[playback.findImageIndex(planTimestampUs)]);
  });
  const plan = useMemo(
    () => ({ ...playback.timeline.plan, worldFromCamera }),
    [playback, worldFromCamera],
  );
  // The plan's two borders are outside its height.
  return (
    <PlanView
      plan={plan}
      height={height - 2}
      accessibilityLabel="Plan with the position of this image"
    />
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  imageArea: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: CAMERA_COLORS.background,
  },
});
